import { timeoutManager } from '@tanstack/query-core';

// Each read that leaves the screen sets a five-minute timer to drop it, which Node would wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

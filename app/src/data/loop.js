const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

export const backoffMs = (failures) =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);

/**
 * Runs `pass` one at a time, and again with backoff until it reports `{done: true}`. A pass may
 * ask for a longer wait with `waitMs`.
 */
export function createLoop({ pass, timers, onError }) {
  let running = null;
  let wanted = null;
  let failures = 0;
  let timer;
  let stopped = false;

  async function drain() {
    let result;
    while (wanted && !stopped) {
      const options = wanted;
      wanted = null;
      result = await pass(options).catch((error) => {
        onError(error);
        return { done: false };
      });
    }
    running = null;
    if (stopped) return;
    failures = result.done ? 0 : failures + 1;
    if (result.done) return;
    timer = timers.setTimeout(run, Math.max(backoffMs(failures), result.waitMs ?? 0));
  }

  /** Resolves once a pass that began after this call has ended. */
  function run(options) {
    if (stopped) return Promise.resolve();
    timers.clearTimeout(timer);
    timer = undefined;
    wanted = { ...wanted, ...options };
    return (running ??= drain());
  }

  return {
    run,
    /** Starts trying, unless it already is. */
    wake: () => !running && timer === undefined && run(),
    idle: () => running,
    stop() {
      stopped = true;
      timers.clearTimeout(timer);
    },
  };
}

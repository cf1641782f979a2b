/** Whether a URL names this machine, where going without TLS gives nothing away. */
export const isLoopback = (url) =>
  ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);

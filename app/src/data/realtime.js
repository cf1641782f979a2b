import { CLOSE_CODES, SOCKET } from '@coffee-guide/domain/social/socket';
import { backoffMs } from './loop.js';

const SILENCE_MS = SOCKET.heartbeatMs * 2 + 5000;

/**
 * Keeps a socket to the server open and passes on its messages. `{type: 'missed'}` follows each
 * connection, the first too, since a screen may have read before it. `{type: 'account'}` follows a
 * refused token, which an ordinary request then confirms.
 */
export function openRealtime({
  baseURL,
  token,
  onMessage,
  WebSocket = globalThis.WebSocket,
  timers = globalThis,
}) {
  let socket = null;
  let timer;
  let failures = 0;

  function after(ms, next) {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(next, ms);
  }

  function hangUp() {
    timers.clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retry() {
    hangUp();
    // Spread out, so that a restarted server does not get every app at once.
    after(backoffMs(++failures) * (0.5 + Math.random() / 2), connect);
  }

  function receive({ data }) {
    after(SILENCE_MS, retry);
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failures = 0;
      onMessage({ type: 'missed' });
    } else if (message.type !== 'heartbeat') onMessage(message);
  }

  function connect() {
    socket = new WebSocket(
      new URL(baseURL + SOCKET.path, globalThis.location?.href).href.replace(/^http/, 'ws'),
    );
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: token() }));
    socket.onmessage = receive;
    // Every error is followed by a close.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      retry();
      if (code === CLOSE_CODES.signedOut) onMessage({ type: 'account' });
    };
    after(SOCKET.signInWithinMs, retry);
  }

  connect();
  return {
    /** Skips the wait, for when the network or the app has just come back. */
    wake: () => socket ?? connect(),
    close: hangUp,
  };
}

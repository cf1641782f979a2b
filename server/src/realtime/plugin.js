import websocket from '@fastify/websocket';
import { MAX_SOCKET_MESSAGE_BYTES } from '@coffee-guide/domain/limits';

const GOING_AWAY = 1001;
const CLOSE_TIMEOUT_MS = 2000;

/** Call on the root instance before any hook, so that a refused upgrade of any path is closed. */
export const acceptSockets = (app) =>
  app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
    // A malformed or oversized frame is the peer's fault, and `ws` has already sent the close code.
    errorHandler: (error, socket, request) => request.log.debug(error),
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY);
      app.websocketServer.close();
    },
  });

import * as z from 'zod';
import { CLOSE_CODES, SOCKET } from '@coffee-guide/domain/social/socket';
import { Connections, send } from './connections.js';
import { pushEvents, recheckSessions } from './pushes.js';

const greeting = z.object({ type: z.literal('auth'), token: z.string() });

function tokenIn(message) {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return null;
  }
}

/** Each connection has its own timer, so that thousands are not all checked in one moment. */
function keepWatch(app, connection) {
  const { socket } = connection;
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    // An app cannot see pings, so it gets a message as well.
    send([connection], { type: 'heartbeat' });
    recheckSessions(app, [connection]).catch((error) => app.log.error(error));
  }, SOCKET.heartbeatMs);
  socket.once('close', () => clearInterval(timer));
}

export default async function realtimeRoutes(app) {
  const connections = new Connections();
  pushEvents(app, connections);

  async function admit(socket, message) {
    const token = tokenIn(message);
    if (!token) return socket.close(CLOSE_CODES.brokeProtocol, 'Send {type: "auth", token} first');
    const session = await app.sessions.read(token);
    if (!session) return socket.close(CLOSE_CODES.signedOut, 'Sign in again');
    if (socket.readyState !== socket.OPEN) return;

    const connection = { socket, token, user: session.user };
    keepWatch(app, connection);
    connections.add(connection);
    send([connection], { type: 'ready' });
  }

  // The route is public because the token comes in the first message: a URL ends up in logs.
  app.get(SOCKET.path, { websocket: true, config: { public: true, rate: 'sockets' } }, (socket) => {
    const refuse = (reason) => () => socket.close(CLOSE_CODES.brokeProtocol, reason);
    const deadline = setTimeout(refuse('No token came'), SOCKET.signInWithinMs);
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      socket.once('message', refuse('Send one message only'));
      admit(socket, message).catch((error) => {
        app.log.error(error);
        socket.close(CLOSE_CODES.serverFault);
      });
    });
  });
}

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

export default async function realtimeRoutes(app) {
  const connections = new Connections();
  pushEvents(app, connections);

  async function admit(socket, message) {
    const token = tokenIn(message);
    if (!token) return socket.close(CLOSE_CODES.brokeProtocol, 'Send {type: "auth", token} first');
    const session = await app.sessions.read(token);
    if (!session) return socket.close(CLOSE_CODES.signedOut, 'Sign in again');
    if (socket.readyState !== socket.OPEN) return;

    const connection = { socket, token, user: session.user, answered: true };
    socket.on('pong', () => (connection.answered = true));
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

  // Pings tell the server of a dead peer. An app cannot see them, so it gets a message as well.
  const heartbeat = setInterval(() => {
    const all = connections.all();
    for (const connection of all) {
      if (connection.answered) connection.socket.ping();
      else connection.socket.terminate();
      connection.answered = false;
    }
    send(all, { type: 'heartbeat' });
    recheckSessions(app, all).catch((error) => app.log.error(error));
  }, SOCKET.heartbeatMs).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));
}

export const SOCKET = {
  path: '/socket',
  signInWithinMs: 10_000,
  heartbeatMs: 25_000,
  perAccount: 10,
};

export const CLOSE_CODES = { brokeProtocol: 1008, serverFault: 1011, signedOut: 4401 };

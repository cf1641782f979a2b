/**
 * Node's own close waits for connections that a browser keeps alive or has opened in advance. This
 * drops them all as soon as the last open request has been answered.
 */
export function closeWhenAnswered(app) {
  let openRequests = 0;
  let closing = false;
  function dropIfDone() {
    if (closing && openRequests === 0) app.server.closeAllConnections();
  }

  app.server.on('request', (request, response) => {
    openRequests += 1;
    response.once('close', () => {
      openRequests -= 1;
      dropIfDone();
    });
  });
  app.server.on('connection', dropIfDone);
  app.addHook('preClose', async () => {
    closing = true;
    dropIfDone();
  });
}

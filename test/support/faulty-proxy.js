import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST, TEST_PORTS } from '../../dev/emulator-project.mjs';

/**
 * Stands between one phone and the Firestore emulator. A test replaces
 * `handleRequest(request)`, which resolves with the result of
 * `request.forward()`, or with nothing to cut the connection.
 */
export async function startFaultyProxy() {
  const server = createServer(async (incoming, outgoing) => {
    const body = await text(incoming).catch(() => null);
    if (body === null) return;
    async function forward() {
      const { authorization } = incoming.headers;
      const response = await fetch(
        `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}${incoming.url}`,
        {
          method: 'POST',
          headers: authorization ? { authorization } : {},
          body,
        },
      );
      return { status: response.status, body: await response.text() };
    }
    const reply = await proxy.handleRequest({
      isWrite: incoming.url.includes(':commit'),
      body,
      forward,
    });
    if (reply) outgoing.writeHead(reply.status).end(reply.body);
    else outgoing.destroy();
  });
  server.keepAliveTimeout = 0;
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const proxy = {
    port: server.address().port,
    removeFaults() {
      proxy.handleRequest = request => request.forward();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  proxy.removeFaults();
  return proxy;
}

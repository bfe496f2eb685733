import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface TestHttpServer {
  origin: string;
  /** Every request but CORS preflights, oldest first. */
  requests: IncomingMessage[];
  close: () => Promise<void>;
}

/** Starts a loopback server on a free port. It allows CORS, which jsdom's XMLHttpRequest enforces. */
export async function startHttpServer(handleRequest: RequestListener): Promise<TestHttpServer> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method === 'OPTIONS') {
      const requestedHeaders = request.headers['access-control-request-headers'] ?? '';
      response.writeHead(204, { 'Access-Control-Allow-Headers': requestedHeaders }).end();
      return;
    }
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo, Server} from 'node:net';

export interface JsonResponse {
  status: number;
  /** Serialized JSON. */
  body: string;
}

export interface LoopbackServer {
  url: string;
  close: () => void;
}

export function createJsonResponse(status: number, value: unknown): JsonResponse {
  return {status, body: JSON.stringify(value)};
}

/** Resolves to the port that the system chose. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** When `handleRequest` rejects, the connection is closed with no response. */
export async function startLoopbackServer(
  handleRequest: (request: IncomingMessage) => Promise<JsonResponse>,
): Promise<LoopbackServer> {
  const server = createServer((request, response) => {
    handleRequest(request).then(
      ({status, body}) => response.writeHead(status, {'Content-Type': 'application/json'}).end(body),
      () => response.destroy(),
    );
  });
  const port = await listenOnLoopback(server);
  return {url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections()};
}

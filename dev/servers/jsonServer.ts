import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import {text} from 'node:stream/consumers';

export interface RunningServer {
  close(): Promise<void>;
}

interface JsonRequest {
  /** The method and path, such as `GET /messages`. */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: unknown;
}

export interface JsonResponse {
  status: number;
  body: unknown;
}

export const NOT_FOUND_RESPONSE: JsonResponse = {status: 404, body: {error: 'Unknown route'}};

/** Starts a loopback HTTP server whose request and response bodies are JSON. */
export async function startJsonServer(
  port: number,
  handleRequest: (request: JsonRequest) => JsonResponse,
): Promise<RunningServer> {
  const server = createServer(async (request, response) => {
    let result: JsonResponse;
    try {
      const url = new URL(request.url ?? '/', 'http://127.0.0.1');
      const bodyText = await text(request);
      result = handleRequest({
        route: `${request.method} ${url.pathname}`,
        query: url.searchParams,
        headers: request.headers,
        body: bodyText ? JSON.parse(bodyText) : null,
      });
    } catch (error) {
      result = {status: 400, body: {error: String(error)}};
    }
    response.writeHead(result.status, {'Content-Type': 'application/json', Connection: 'close'});
    response.end(JSON.stringify(result.body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

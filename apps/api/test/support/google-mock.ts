import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

interface RecordedRequest {
  method: string | undefined;
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
}

type ResponseHandler = (response: ServerResponse) => void;

/** A loopback server in place of Google. It responds with `{}` until a test sets a response. */
export class GoogleMock {
  readonly requests: RecordedRequest[] = [];

  private handleResponse: ResponseHandler = (response) => response.end('{}');

  private readonly server = createServer((request, response) => {
    void readText(request).then((body) => {
      const { method, url, headers } = request;
      this.requests.push({ method, url, headers, body: body ? JSON.parse(body) : undefined });
      this.handleResponse(response);
    });
  });

  /** Resolves to the origin of the server. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  setJsonResponse(body: object, status = 200): void {
    this.handleResponse = (response) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }

  setResponseHandler(handleResponse: ResponseHandler): void {
    this.handleResponse = handleResponse;
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const HEADERS = {
  // Isolation gives the page shared memory, which the models need for threads.
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  // The page's own policy does not reach its workers; this one does.
  'Content-Security-Policy':
    "default-src 'self' blob: data: 'unsafe-inline' 'wasm-unsafe-eval'; frame-ancestors 'none'",
  'Cache-Control': 'no-cache',
  'X-Content-Type-Options': 'nosniff',
};

export interface Site {
  url: string;
  close(): void;
}

/** Serves the files that the folder holds now, and nothing else. Port 0 picks a free one. */
export async function serve(folder: string, port: number): Promise<Site> {
  const files = sirv(folder, { etag: true });
  const server = createServer((request, response) => {
    for (const [name, value] of Object.entries(HEADERS)) response.setHeader(name, value);
    files(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

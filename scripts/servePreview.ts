import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import handleRequest from 'serve-handler';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../dev/dist');

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function servePreview(): Promise<{ url: string; server: Server }> {
  const server = createServer((request, response) =>
    handleRequest(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}

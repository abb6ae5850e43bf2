import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';

import serveStatic from 'serve-static';

import { LOOPBACK_HOST } from '../../dev/server/devServer';
import { PREVIEW_DIRECTORY } from './buildPreview';

const { servePreviewFiles } = createRequire(import.meta.url)('../../dev/web/previewFiles.cjs');

/** Serves the built preview on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(servePreviewFiles(serveStatic(PREVIEW_DIRECTORY))).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, close: () => server.close() };
}

import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpoCli } from './expoCli';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

function serveFile(request: IncomingMessage, response: ServerResponse): void {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  // The URL parser has resolved ".." segments. Only "@", as in scoped packages, needs decoding.
  const requestedPath = path.join(EXPORT_DIRECTORY, pathname.replaceAll('%40', '@'));
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  createReadStream(filePath).pipe(response);
}

/** Calls `run` with `url`, or without one with a fresh static export served on loopback. */
export async function withPreviewUrl<Result>(
  url: string | undefined,
  run: (url: string) => Promise<Result>,
): Promise<Result> {
  if (url !== undefined) return run(url);

  const exitCode = await runExpoCli(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await run(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
    server.closeAllConnections();
  }
}

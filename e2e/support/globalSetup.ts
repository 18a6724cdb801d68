import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_BINARY } from './devServer';

const PREVIEW_DIRECTORY = path.resolve('build/preview');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

const runCommand = promisify(execFile);

function createPreviewServer() {
  return createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const file = path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    try {
      const content = await readFile(file);
      const contentType = CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
}

/** Builds the development server, and serves an export of the preview unless one is running. */
export default async function setUpGlobally() {
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev']);
  if (process.env.E2E_PREVIEW_URL) {
    return undefined;
  }
  await runCommand('npm', ['run', 'export:preview']);
  const server = createPreviewServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}

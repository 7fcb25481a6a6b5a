import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import express from 'express';

import { LOOPBACK_ADDRESS } from '@dev/backend/ports';
import { startTestBackend } from '@dev/backend/startTestBackend';

async function serveDevEntry(): Promise<Server> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', 'dev']);
  const server = express().use(express.static('dev/dist')).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return server;
}

/**
 * Starts the real server and serves an export of the dev entry. To test a running `npm run dev`
 * instead, set E2E_APP_URL, E2E_API_URL and E2E_MAIL_FILE.
 */
export default async function startServices(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  const [backend, appServer] = await Promise.all([startTestBackend('e2e'), serveDevEntry()]);
  const { port } = appServer.address() as AddressInfo;
  process.env.E2E_APP_URL = `http://${LOOPBACK_ADDRESS}:${port}`;
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_MAIL_FILE = backend.mailFile;

  return async () => {
    appServer.close();
    await backend.stop();
  };
}

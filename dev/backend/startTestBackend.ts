import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from './ports';
import { getTestDatabaseUrl, REDIS_URL } from './serviceUrls';
import { type Backend, startBackend } from './startBackend';

/** Starts a backend on free ports, with an empty database whose name ends in `databaseSuffix`. */
export async function startTestBackend(
  databaseSuffix: string,
  apiProcessCount = 1,
): Promise<Backend> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'windfirm-'));
  const backend = await startBackend({
    databaseUrl: getTestDatabaseUrl(databaseSuffix),
    redisUrl: REDIS_URL,
    apiPort: await findFreePort(),
    smtpPort: await findFreePort(),
    dataDirectory,
    apiProcessCount,
    resetDatabase: true,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

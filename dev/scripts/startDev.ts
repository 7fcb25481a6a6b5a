/** Starts the backend and the app: `browser` for the dev entry, `device` for a development build. */
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { isPortFree } from '@dev/backend/ports';
import { startProcess } from '@dev/backend/processes';
import { DATABASE_URL, REDIS_URL } from '@dev/backend/serviceUrls';
import { startBackend } from '@dev/backend/startBackend';
import { DEMO_LOGIN, seedDemoAccount } from '@dev/demo/seedDemoAccount';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = Number(process.env.API_PORT ?? 8000);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);
const SMTP_PORT = Number(process.env.SMTP_PORT ?? 8025);

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new Error('No network address found: join the same network as the phone');
  return lanInterface.address;
}

function startExpo(args: string[], apiUrl: string): ChildProcess {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
  return startProcess(cliPath, ['start', ...args, '--port', String(APP_PORT)], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
}

async function prepareDemoAccount(apiUrl: string): Promise<void> {
  console.log('Preparing the demo account…');
  await seedDemoAccount(apiUrl);
  console.log(`Demo account: ${DEMO_LOGIN.email}, password ${DEMO_LOGIN.password}`);
}

async function startDev(target: string | undefined): Promise<void> {
  if (target !== 'browser' && target !== 'device') {
    throw new Error(`target must be browser or device, got ${target}`);
  }
  if (!(await isPortFree(APP_PORT))) throw new Error(`Port ${APP_PORT} is in use: set APP_PORT`);
  const backend = await startBackend({
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
    apiPort: API_PORT,
    smtpPort: SMTP_PORT,
    dataDirectory: path.join(ROOT_DIRECTORY, 'dev/.data'),
    apiHost: target === 'device' ? '0.0.0.0' : undefined,
    corsOrigins: [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`],
    printMail: true,
  });
  console.log(`API: ${backend.apiUrl}`);
  const expo =
    target === 'device'
      ? startExpo(['--dev-client'], `http://${findLanAddress()}:${API_PORT}`)
      : startExpo(['dev', '--web'], backend.apiUrl);
  await Promise.all([once(expo, 'exit'), prepareDemoAccount(backend.apiUrl)]);
  await backend.stop();
  process.exitCode = expo.exitCode ?? 0;
}

// A signal would otherwise end this process without the exit hook that stops its children.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

startDev(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

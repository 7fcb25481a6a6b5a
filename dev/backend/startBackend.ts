import { type ChildProcess, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { isPortFree, LOOPBACK_ADDRESS } from './ports';
import { isProcessRunning, startProcess, stopProcess } from './processes';
import { waitUntil } from './waitUntil';

export interface BackendOptions {
  databaseUrl: string;
  redisUrl: string;
  apiPort: number;
  smtpPort: number;
  /** Holds the uploaded files and the received mail. */
  dataDirectory: string;
  apiProcessCount?: number;
  /** Drops the database and the uploaded files first. */
  resetDatabase?: boolean;
  /** The address that the API listens on; by default only this machine can reach it. */
  apiHost?: string;
  /** The web origins that may call the API; by default all. */
  corsOrigins?: string[];
  printMail?: boolean;
}

export interface Backend {
  apiUrl: string;
  /** The mail sink's output, for `waitForResetCode`. */
  mailFile: string;
  stop(): Promise<void>;
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 90_000;

/** A photo set takes minutes, so it has a worker of its own and short jobs never wait for it. */
const QUEUES_BY_WORKER = [['resetMail', 'lazConversion'], ['photogrammetry']];

const DEV_SETTINGS = {
  SECRET_KEY: 'windfirm-development-key-not-for-production',
  MAIL_SERVER: LOOPBACK_ADDRESS,
  MAIL_SECURITY: 'none',
  MAIL_FROM: 'windfirm@example.com',
  // Tests register hundreds of accounts from one address.
  PASSWORD_HASH_ROUNDS: '4',
  MAX_ATTEMPTS_PER_ADDRESS: '100000',
  // Idle OpenBLAS threads spin, which nearly doubles the CPU time of a photo set.
  OPENBLAS_NUM_THREADS: '1',
};

function getFilesDirectory(options: BackendOptions): string {
  return path.resolve(options.dataDirectory, 'files');
}

function getMailFile(options: BackendOptions): string {
  return path.resolve(options.dataDirectory, 'mail.jsonl');
}

function createSpawnOptions(options: BackendOptions): { cwd: string; env: NodeJS.ProcessEnv } {
  const env = {
    ...process.env,
    ...DEV_SETTINGS,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    FILES_DIRECTORY: getFilesDirectory(options),
    MAIL_PORT: String(options.smtpPort),
    CORS_ORIGINS: JSON.stringify(options.corsOrigins ?? ['*']),
  };
  return { cwd: SERVER_DIRECTORY, env };
}

function runPython(args: string[], options: BackendOptions): void {
  const { status, stderr } = spawnSync(PYTHON_PATH, args, createSpawnOptions(options));
  if (status !== 0) throw new Error(String(stderr).trim());
}

function startPython(args: string[], options: BackendOptions): ChildProcess {
  return startProcess(PYTHON_PATH, args, createSpawnOptions(options));
}

async function checkPrerequisites({ apiPort, smtpPort }: BackendOptions): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are not installed: run `poetry -C server install`");
  }
  if (!(await isPortFree(apiPort))) throw new Error(`Port ${apiPort} is in use: set API_PORT`);
  if (!(await isPortFree(smtpPort))) throw new Error(`Port ${smtpPort} is in use: set SMTP_PORT`);
}

function prepareStorage(options: BackendOptions): void {
  const resetArgs = options.resetDatabase ? ['--reset'] : [];
  runPython([path.join(__dirname, 'prepare_services.py'), ...resetArgs], options);
  runPython(['-m', 'alembic', 'upgrade', 'head'], options);
  if (options.resetDatabase) rmSync(getFilesDirectory(options), { recursive: true, force: true });
  mkdirSync(getFilesDirectory(options), { recursive: true });
  writeFileSync(getMailFile(options), '');
}

function startApi(options: BackendOptions): ChildProcess {
  const flags = [
    `--host=${options.apiHost ?? LOOPBACK_ADDRESS}`,
    `--port=${options.apiPort}`,
    `--workers=${options.apiProcessCount ?? 1}`,
    '--timeout-keep-alive=75',
    '--timeout-graceful-shutdown=2',
    '--timeout-worker-healthcheck=60',
    '--ws-max-size=4096',
    '--log-level=warning',
  ];
  return startPython(['-m', 'uvicorn', '--factory', 'windfirm.app:create_app', ...flags], options);
}

function startWorker(options: BackendOptions, queues: string[]): ChildProcess {
  const args = ['-m', 'celery', '--app=windfirm.worker', '--quiet', 'worker', '--concurrency=2'];
  return startPython([...args, `--queues=${queues.join(',')}`], options);
}

function startMailSink(options: BackendOptions): ChildProcess {
  const args = [
    path.join(__dirname, 'mail_sink.py'),
    String(options.smtpPort),
    getMailFile(options),
  ];
  return startPython(options.printMail ? [...args, '--echo'] : args, options);
}

async function isApiReady(api: ChildProcess, apiUrl: string): Promise<boolean> {
  if (!isProcessRunning(api)) throw new Error(`The API exited with code ${api.exitCode}`);
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Creates and migrates the database, then starts the API, the Celery workers and a mail sink. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  await checkPrerequisites(options);
  prepareStorage(options);
  const api = startApi(options);
  const workers = QUEUES_BY_WORKER.map((queues) => startWorker(options, queues));
  const children = [api, ...workers, startMailSink(options)];
  const backend: Backend = {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${options.apiPort}`,
    mailFile: getMailFile(options),
    async stop() {
      await Promise.all(children.map(stopProcess));
    },
  };
  try {
    await waitUntil('the API answers', () => isApiReady(api, backend.apiUrl), STARTUP_TIMEOUT_MS);
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return backend;
}

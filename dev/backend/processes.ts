import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const STOP_TIMEOUT_MS = 5000;

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill()));

/** Starts a process that shares this one's output and does not outlive it. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

export function isProcessRunning(child: ChildProcess): boolean {
  return runningProcesses.has(child);
}

/** Sends SIGTERM, then SIGKILL if `child` has not exited after `STOP_TIMEOUT_MS`. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isProcessRunning(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill();
  await once(child, 'exit');
  clearTimeout(killTimer);
}

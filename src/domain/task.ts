/**
 * A long computation that yields its progress, from 0 to 1, after each few milliseconds of work.
 * Hermes has no workers, so the caller uses these pauses to keep the UI responsive.
 */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('signal was aborted before the task completed');
  }
}

const TIME_SLICE_MS = 40;

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  while (!signal?.aborted) {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadlineMs) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  throw new TaskCancelledError();
}

/** Runs `task` to completion without yielding to the event loop. */
export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `subtask` inside another task, mapping its progress to the range `start` to `end`. */
export function* scaleProgress<Result>(
  subtask: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = subtask.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = subtask.next();
  }
  return step.value;
}

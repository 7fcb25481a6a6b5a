import { runTask, runTaskSync, scaleProgress, TaskCancelledError } from './task';

function* countToTwo() {
  yield 0.5;
  yield 1;
  return 2;
}

function* loopForever() {
  for (;;) yield 0;
}

it('runTask resolves with the return value of the task', async () => {
  await expect(runTask(countToTwo())).resolves.toBe(2);
});

it('runTask rejects when the signal is aborted between time slices', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(runTask(loopForever(), options)).rejects.toThrow(TaskCancelledError);
});

it('runTaskSync returns the return value of the task', () => {
  expect(runTaskSync(countToTwo())).toBe(2);
});

it('scaleProgress maps progress to the given range', () => {
  expect([...scaleProgress(countToTwo(), 0.5, 1)]).toEqual([0.75, 1]);
});

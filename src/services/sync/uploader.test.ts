import { AxiosError, type AxiosProgressEvent } from 'axios';

import { getSyncStatus } from './syncStatus';
import { createTestScan, createUpsert } from './testing/records';
import { connectToStubServer, createErrorReply, createResult } from './testing/stubServer';
import { getUploadState } from './uploader';

const TEN_MINUTES_MS = 600_000;
const scan = createTestScan();
const serverError = createErrorReply(503, { code: 'serviceUnavailable' });

async function saveScanWithFile() {
  const context = await connectToStubServer({ files: { [scan.fileKey]: 'abc' } });
  context.server.answerPush.mockImplementation(async ([item]) => [
    createResult(item, { missingFileKeys: [scan.fileKey] }),
  ]);
  await context.store.saveScan(scan);
  return context;
}

async function exhaustAttempts() {
  const context = await saveScanWithFile();
  context.server.answerRequest.mockRejectedValue(serverError);
  context.sync.start();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('sends the size and the MD5 of the file (RFC 1321 test vector)', async () => {
  const { server, sync } = await saveScanWithFile();

  await sync.synchronise();

  expect(server.answerRequest.mock.calls[0][0].url).toBe(
    `https://api.test/scans/${scan.id}/file?sizeBytes=3&md5=900150983cd24fb0d6963f7d28e17f72`,
  );
});

it('reports the progress of the current upload', async () => {
  const { server, sync } = await saveScanWithFile();
  const listener = jest.fn();
  sync.uploader.activeUpload.subscribe((upload) => listener(upload));
  server.answerRequest.mockImplementation(async ({ onUploadProgress }) =>
    onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent),
  );

  await sync.synchronise();

  expect(listener).toHaveBeenCalledWith({ fileKey: scan.fileKey, progress: 0.4 });
});

it('is synced once the file is on the server', async () => {
  const { database, sync } = await saveScanWithFile();

  await sync.synchronise();

  expect(getSyncStatus(database, sync.state.getState()).kind).toBe('synced');
});

it('is not synced while only the record is on the server', async () => {
  const { database, server, sync } = await saveScanWithFile();
  server.answerRequest.mockRejectedValue(serverError);

  await sync.synchronise();

  expect(getSyncStatus(database, sync.state.getState()).description).toBe('Sending 1 file');
});

it('marks the scan as failed after the first attempt and 5 retries', async () => {
  const { database, server } = await exhaustAttempts();

  expect(server.answerRequest).toHaveBeenCalledTimes(6);
  expect(getUploadState(database, scan)).toBe('failed');
});

it('uploads a failed file on Retry', async () => {
  const { database, server, sync } = await exhaustAttempts();
  server.answerRequest.mockResolvedValue('');

  await sync.retryAll();

  expect(database.uploads.list()).toEqual([]);
});

it('uses no attempt when the device goes offline during the upload', async () => {
  const { database, server, sync } = await saveScanWithFile();
  server.answerRequest.mockImplementation(async () => {
    server.connectivity.setOnline(false);
    throw new AxiosError();
  });

  sync.start();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(database.uploads.list()).toMatchObject([{ failedAttemptCount: 0 }]);
});

it('uses one attempt however long the server stays down', async () => {
  const { database, server, sync } = await saveScanWithFile();
  server.answerRequest.mockRejectedValue(new AxiosError());
  server.addPullPage([]);
  server.answerPull.mockRejectedValue(new AxiosError());

  sync.start();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(database.uploads.list()).toMatchObject([{ failedAttemptCount: 1 }]);
});

it('uploads an unfinished file after a restart', async () => {
  const { server, sync, restartApp } = await saveScanWithFile();
  server.answerRequest.mockRejectedValueOnce(new AxiosError());
  await sync.synchronise();

  await (await restartApp()).sync.synchronise();

  expect(server.answerRequest).toHaveBeenCalledTimes(2);
});

it('uploads although a pulled record needs a later version of the app', async () => {
  const { database, server, sync } = await saveScanWithFile();
  server.addPullPage([createUpsert('scans', createTestScan({ method: 'drone' as never }))]);

  await sync.synchronise();

  expect(database.uploads.list()).toEqual([]);
});

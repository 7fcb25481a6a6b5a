import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createJobFields,
  createPhotoScan,
  createPhotoSet,
} from '@/domain/capture/testing/jobScans';
import { listScanSourceKeys } from '@/domain/fileKeys';
import type { Scan } from '@/domain/records';
import { GeometryScanScreen } from '@/screens/assessment/GeometryScanScreen';
import { pressButton } from '@/testing/controls';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

const DRAFT = createTestAssessment();
const INCOMPLETE_RING = createJobFields('failed', { failureReason: 'incompleteRing' });

async function renderJob(overrides: Partial<Scan>, { isOnline = true } = {}) {
  const scan = createPhotoScan(DRAFT.id, overrides);
  const rendered = await renderWithSession(<GeometryScanScreen />, { draft: DRAFT, scans: [scan] });
  const { store, sync } = rendered.session;
  await act(async () => sync.state.setState({ isOnline }));

  function queueUploads(fileCount: number, failedAttemptCount: number) {
    const uploads = listScanSourceKeys(scan)
      .slice(0, fileCount)
      .map((fileKey) => ({ fileKey, treeId: DRAFT.treeId, failedAttemptCount }));
    return act(() => store.database.uploads.write(uploads));
  }
  return { ...rendered, scan, store, queueUploads };
}

it.each([
  ['Queued', createJobFields('queued')],
  ['Model 45%', createJobFields('building', { progress: 0.45 })],
  ['The model is ready', createJobFields('ready')],
  ['The photos do not go right round', INCOMPLETE_RING],
  ['The photos do not join up', createJobFields('failed', { failureReason: 'photosDoNotMatch' })],
])('shows "%s" for its job state', async (expectedText, jobFields) => {
  await renderJob(jobFields);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('waits for signal while offline', async () => {
  await renderJob({}, { isOnline: false });

  expect(await screen.findByText('Waiting for signal')).toBeVisible();
});

it('shows the share of the photos that has been uploaded', async () => {
  const { queueUploads } = await renderJob({});

  await queueUploads(12, 0);

  expect(await screen.findByText('Upload 60%')).toBeVisible();
});

it('shows an upload that has used up its retries', async () => {
  const { queueUploads } = await renderJob({});

  await queueUploads(1, 6);

  expect(await screen.findByText('Upload failed')).toBeVisible();
});

it('explains the failure of a LAZ file in terms of the file', async () => {
  const jobFields = createJobFields('failed', { failureReason: 'unreadableFile' });

  await renderJob({ ...jobFields, photoSet: null, sourceFileKey: `${DRAFT.id}.laz` });

  expect(await screen.findByText('This file is damaged')).toBeVisible();
});

it('pushes the scan again to retry a job that timed out', async () => {
  const { store, scan } = await renderJob(createJobFields('failed', { failureReason: 'timeout' }));

  await pressButton('Try again');

  expect(await screen.findByText('Uploading')).toBeVisible();
  expect(store.database.queue.has(scan.id)).toBe(true);
});

it('continues an unfinished photo set', async () => {
  const { onNavigate, scan } = await renderJob({ photoSet: createPhotoSet(12, null) });

  await pressButton('Continue the photo set');

  expect(onNavigate).toHaveBeenCalledWith('PhotoCapture', { scanId: scan.id });
});

it('keeps the photos of an incomplete ring, to be continued', async () => {
  const { onNavigate, scan } = await renderJob(INCOMPLETE_RING);

  await pressButton('Continue the photo set');

  expect(onNavigate).toHaveBeenCalledWith('PhotoCapture', { scanId: scan.id });
});

it('offers a new set when an incomplete ring has the maximum photo count', async () => {
  await renderJob({ ...INCOMPLETE_RING, photoSet: createPhotoSet(48) });

  expect(await screen.findByRole('button', { name: 'Take the photos again' })).toBeVisible();
});

it('deletes a photo set that is discarded', async () => {
  const { store, scan } = await renderJob(createJobFields('building'));

  await pressButton('Discard the photos');
  await pressButton('Discard');

  await waitFor(() => expect(store.getScan(scan.id)).toBeNull());
});

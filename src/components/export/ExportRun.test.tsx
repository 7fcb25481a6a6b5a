import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { openArchive } from '@/testing/archives';
import { pressButton } from '@/testing/controls';
import { renderWithSession } from '@/testing/renderWithSession';

import { ExportRun } from './ExportRun';

async function startExport({ includesImages = true } = {}) {
  const { adapters } = await renderWithSession(
    <ExportRun
      header={null}
      request={{ scope: { kind: 'all' }, includesImages }}
      onClose={jest.fn()}
    />,
    { assessments: [createTestFinalAssessment()] },
  );
  return adapters;
}

async function layOutImage() {
  await fireEventAsync(
    await screen.findByTestId('offscreen-view', { includeHiddenElements: true }),
    'layout',
  );
}

async function failExport() {
  const adapters = await startExport();
  adapters.viewCapture.capturePng.mockRejectedValueOnce(new Error('disk full'));
  await layOutImage();
  await screen.findByText('The export did not finish');
  return adapters;
}

it('writes only the tables and the map layer when images are left out', async () => {
  const { sharing } = await startExport({ includesImages: false });
  await screen.findByText('Export ready');

  const [file] = sharing.files;
  const { paths } = await openArchive(file.chunks);
  expect(paths).toEqual(['assessments.csv', 'cross-sections.csv', 'trees.csv', 'trees.geojson']);
});

it('deletes the incomplete file on unmount', async () => {
  const { sharing } = await startExport();
  await waitFor(() => expect(sharing.files.size).toBe(1));

  await screen.unmountAsync();

  await waitFor(() => expect(sharing.files.size).toBe(0));
});

it('deletes the incomplete file after a failure', async () => {
  const { sharing } = await failExport();

  expect(sharing.files.size).toBe(0);
});

it('completes on a retry', async () => {
  await failExport();

  await pressButton('Try again');
  await layOutImage();

  expect(await screen.findByText('1 tree · 1 assessment · 1 image')).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import { createJobFields, createPhotoScan } from '@/domain/capture/testing/jobScans';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import type { Assessment } from '@/domain/records';
import { runTaskSync } from '@/domain/task';
import { listJobScans } from '@/services/capture/jobScans';
import { pressButton } from '@/testing/controls';
import { createTestAssessment, TEST_TIMESTAMP } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { CaptureReviewScreen } from './CaptureReviewScreen';

const TASK_TIMEOUT = { timeout: 30_000 };
const MODEL_BYTES = runTaskSync(
  writeStoredPly(
    createTrunkCloud(
      { radiusM: 0.2, taperPerM: 0 },
      { barkPointCount: 5000, groundPointCount: 1000 },
    ),
  ),
);

async function acceptModel(draft: Assessment) {
  const jobScan = createPhotoScan(draft.id, createJobFields('ready'));
  const { session, onNavigate } = await renderWithSession(
    <CaptureReviewScreen route={{ params: { jobScan } }} />,
    { draft, scans: [jobScan], files: { [jobScan.fileKey]: MODEL_BYTES } },
  );
  await screen.findByText('Use this scan', {}, TASK_TIMEOUT);
  await pressButton('Use this scan');
  await waitFor(() => expect(onNavigate).toHaveBeenCalled(), TASK_TIMEOUT);
  return {
    assessment: await session.store.readAssessment(draft.id),
    jobScans: listJobScans(session.store, draft.treeId),
  };
}

it('replaces the photo set with its model', async () => {
  const { assessment, jobScans } = await acceptModel(
    createTestAssessment({ dbhCm: null, measurements: [] }),
  );

  expect(assessment?.dbhCm).toBeCloseTo(40, 0);
  expect(jobScans).toEqual([]);
});

it('keeps an outline that was drawn while the model was being built', async () => {
  const draft = createTestComputedAssessment();
  const drawnSection = { ...draft.crossSections[0], outlineSource: 'drawn' as const };

  const { assessment } = await acceptModel({ ...draft, crossSections: [drawnSection] });

  expect(assessment?.crossSections.find(({ id }) => id === drawnSection.id)?.outline).toEqual(
    drawnSection.outline,
  );
});

it('changes nothing once the assessment is final', async () => {
  const final: Assessment = {
    ...createTestComputedAssessment(),
    state: 'final',
    finalisedAt: TEST_TIMESTAMP,
  };

  const { assessment, jobScans } = await acceptModel(final);

  expect(assessment).toEqual(final);
  expect(jobScans).toHaveLength(1);
});

it('waits for signal to download the model', async () => {
  const jobScan = createPhotoScan(randomUUID(), createJobFields('ready'));

  await renderWithSession(<CaptureReviewScreen route={{ params: { jobScan } }} />, {
    draft: createTestAssessment(),
  });

  expect(await screen.findByText('Can’t download the model')).toBeVisible();
});

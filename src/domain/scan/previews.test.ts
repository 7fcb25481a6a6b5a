import { DEFAULT_BASE_CHOICE } from '@/domain/pointCloud/normalise/normaliseScan';
import { surveyCloud } from '@/domain/pointCloud/testing/clouds';
import { runTaskSync } from '@/domain/task';
import { createTestAssessment } from '@/testing/records';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

import { applyScan } from './applyScan';
import { previewScan } from './previews';

it('previews exactly the height that the draft receives', () => {
  const crown = { heightM: 15, crownBaseM: 4, crownWidthXM: 10, crownWidthYM: 9 };
  const survey = surveyCloud(generateTree(createMatureTrunk(60), crown, 10_000));
  const { findings } = runTaskSync(previewScan(survey, DEFAULT_BASE_CHOICE));
  const scan = { id: 'scan', capturedAt: '2026-06-01T09:00:00.000Z' };

  const draft = applyScan(createTestAssessment({ heightM: null }), scan, findings, () => 'id');

  expect(draft.heightM).toBe(findings.crown?.heightM);
});

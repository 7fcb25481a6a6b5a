import type { ScanUnit } from '@/domain/pointCloud/normalise/orientation';
import type { OrientationCandidate } from '@/domain/pointCloud/normalise/tryUpAxis';

import { selectLikeliest } from './measureScanFile';

function createCandidate(
  unit: ScanUnit,
  heightM: number,
  diameterCm: number | null,
): OrientationCandidate {
  return { orientation: { upAxis: 'z', unit }, heightM, diameterCm };
}

it('does not select a height over 60 m for its typical diameter', () => {
  const candidates = [createCandidate('m', 75, 51), createCandidate('ft', 23, 15)];

  expect(selectLikeliest(candidates).orientation.unit).toBe('ft');
});

it('selects the more typical height when no trunk shows', () => {
  const candidates = [createCandidate('cm', 52, null), createCandidate('mm', 5.2, null)];

  expect(selectLikeliest(candidates).orientation.unit).toBe('mm');
});

import type { Coverage } from '@/domain/capture/coverage';
import { formatPercent } from '@/domain/numbers';

import type { CoverageRingProps } from './CoverageRing';

export function describeLidarRing(coverage: Coverage): CoverageRingProps {
  const value = formatPercent(coverage.fraction);
  return { coverage, value, label: `${value} of the trunk scanned` };
}

import type { ReactElement } from 'react';

import { StatCard, type Stat } from '@/components/ui/StatCard';
import { formatNumber } from '@/domain/numbers';
import { isCrownCropped, type CrownDimensions } from '@/domain/pointCloud/measureCrown';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

const NOT_SHOWN = '–';

function formatCrownWidth(crown: CrownDimensions, units: UnitFormatter): string {
  if (crown.crownWidthXM === null) return NOT_SHOWN;
  const width = units.formatQuantity('length', crown.crownWidthXM);
  return isCrownCropped(crown) ? `>${width}` : width;
}

function listStats({ crown, dbhCm, sections }: ScanFindings, units: UnitFormatter): Stat[] {
  const dbh = {
    label: 'DBH',
    value: dbhCm === null ? NOT_SHOWN : units.formatQuantity('diameter', dbhCm),
  };
  if (crown) {
    return [
      { label: 'Height', value: units.formatQuantity('length', crown.heightM) },
      { label: 'Crown width', value: formatCrownWidth(crown, units) },
      dbh,
    ];
  }
  const leanDeg = sections.filter(({ stems }) => stems.length > 0).at(-1)?.leanDeg;
  return [
    dbh,
    { label: 'Lean', value: leanDeg === undefined ? NOT_SHOWN : `${formatNumber(leanDeg)}°` },
  ];
}

export function ScanFigures({ findings }: { findings: ScanFindings }): ReactElement {
  return <StatCard stats={listStats(findings, useUnits())} />;
}

import type { ReactElement } from 'react';

import { StatCard, type Stat } from '@/components/ui/StatCard';
import { formatNumber } from '@/domain/numbers';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

const NOT_SHOWN = '–';

function listStats({ crown, dbhCm, sections }: ScanFindings, units: UnitFormatter): Stat[] {
  const formatLength = (lengthM: number | null): string =>
    lengthM === null ? NOT_SHOWN : units.formatQuantity('length', lengthM);
  const dbh = {
    label: 'DBH',
    value: dbhCm === null ? NOT_SHOWN : units.formatQuantity('diameter', dbhCm),
  };
  if (crown) {
    return [
      { label: 'Height', value: formatLength(crown.heightM) },
      { label: 'Crown width', value: formatLength(crown.crownWidthXM) },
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

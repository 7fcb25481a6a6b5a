import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatCard } from '@/components/ui/StatCard';
import { formatPosition } from '@/domain/inventory/coordinates';
import type { TreeFields } from '@/domain/inventory/createTree';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { abbreviateCell } from '@/domain/csv/cells';
import { formatNumber, inflectNoun } from '@/domain/numbers';
import type { ImportPreview, RefusedRow } from '@/services/trees/checkImportRows';

import { RowGroup } from './RowGroup';

function renderAcceptedTree(tree: TreeFields): ReactElement {
  const subtitle = [tree.siteName, formatPosition(tree)].filter(Boolean).join('\n');
  return <ListRow key={tree.tag} icon="tree" title={formatTreeTitle(tree)} subtitle={subtitle} />;
}

function renderRefusedRow({ rowNumber, tag, reason }: RefusedRow): ReactElement {
  const title = [`Row ${rowNumber}`, abbreviateCell(tag)].filter(Boolean).join(' · ');
  return <ListRow key={rowNumber} icon="close" tone="critical" title={title} subtitle={reason} />;
}

export function PreviewRows({ acceptedTrees, refusedRows }: ImportPreview): ReactElement {
  const rowCount = acceptedTrees.length + refusedRows.length;
  return (
    <>
      <StatCard
        stats={[
          { label: inflectNoun(rowCount, 'Row'), value: formatNumber(rowCount) },
          { label: 'Ready', value: formatNumber(acceptedTrees.length) },
          { label: 'Refused', value: formatNumber(refusedRows.length) },
        ]}
      />
      <RowGroup title="Refused rows" rows={refusedRows} renderRow={renderRefusedRow} />
      <RowGroup title="Ready to import" rows={acceptedTrees} renderRow={renderAcceptedTree} />
    </>
  );
}

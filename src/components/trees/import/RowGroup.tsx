import { type ReactElement, useState } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { formatNumber } from '@/domain/numbers';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

interface RowGroupProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

/** A titled card that shows its first rows, and more on request. */
export function RowGroup<Row>({ title, rows, renderRow }: RowGroupProps<Row>): ReactElement | null {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <GroupHeading title={title} />
      <ListCard>
        {rows.slice(0, shownCount).map(renderRow)}
        {rows.length > shownCount && (
          <TextButton
            label={`Show more (${formatNumber(rows.length - shownCount)} left)`}
            onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </>
  );
}

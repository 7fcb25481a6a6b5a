import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/forms/OptionRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { colors, tones } from '@/constants/theme';
import {
  assignColumn,
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  REQUIRED_IMPORT_FIELDS,
} from '@/domain/inventory/importColumns';
import { abbreviateCell } from '@/domain/csv/cells';
import type { TreeTable } from '@/domain/inventory/parseTreeTable';

const SAMPLE_ROW_COUNT = 3;

interface ColumnMatchesProps {
  table: TreeTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

function formatSample(table: TreeTable, columnIndex: number): string {
  return table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => abbreviateCell(row.cells[columnIndex] ?? ''))
    .filter(Boolean)
    .join(' · ');
}

function MatchIcon({ field, isMatched }: { field: ImportField; isMatched: boolean }): ReactElement {
  if (isMatched) return <Icon name="check-circle" color={tones.stable.text} />;
  if (REQUIRED_IMPORT_FIELDS.includes(field)) {
    return <Icon name="alert-circle" color={tones.monitor.text} />;
  }
  return <Icon name="minus-circle-outline" color={colors.iconMuted} />;
}

/** Shows the column that each field is read from, and lets the user choose another. */
export function ColumnMatches({ table, mapping, onChange }: ColumnMatchesProps): ReactElement {
  const [editedField, setEditedField] = useState<ImportField | null>(null);

  function chooseColumn(field: ImportField, columnIndex: number | undefined): void {
    setEditedField(null);
    onChange(assignColumn(mapping, field, columnIndex));
  }

  return (
    <>
      <GroupHeading title="Matched columns" />
      <ListCard>
        {IMPORT_FIELDS.map((field) => {
          const columnIndex = mapping[field];
          return (
            <ListRow
              key={field}
              leading={<MatchIcon field={field} isMatched={columnIndex !== undefined} />}
              title={IMPORT_FIELD_LABELS[field]}
              value={columnIndex === undefined ? 'No column' : table.headers[columnIndex]}
              onPress={() => setEditedField(field)}
            />
          );
        })}
      </ListCard>
      {editedField && (
        <Sheet
          title={`${IMPORT_FIELD_LABELS[editedField]} column`}
          isOpen
          onClose={() => setEditedField(null)}
        >
          <View role="radiogroup">
            {table.headers.map((header, columnIndex) => (
              <OptionRow
                key={columnIndex}
                label={header}
                description={formatSample(table, columnIndex)}
                isSelected={mapping[editedField] === columnIndex}
                onPress={() => chooseColumn(editedField, columnIndex)}
              />
            ))}
            <OptionRow
              label="No column"
              isSelected={mapping[editedField] === undefined}
              onPress={() => chooseColumn(editedField, undefined)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

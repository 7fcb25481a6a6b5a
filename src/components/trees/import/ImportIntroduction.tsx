import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, radii } from '@/constants/theme';
import { MAX_IMPORT_ROW_COUNT } from '@/domain/inventory/parseTreeTable';
import { formatNumber } from '@/domain/numbers';
import { CSV_FORMAT_NAME } from '@/services/trees/readTreeTable';

const EXAMPLE_COLUMNS = [
  ['Tag', 'T-001', 'T-002', 'T-003'],
  ['Species', 'English oak', 'Tilia sp.', 'Silver birch'],
  ['Lat', '52.6447', '52.6451', '52.6439'],
  ['Long', '-1.1339', '-1.1346', '-1.1328'],
];

function ExampleSpreadsheet(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="A spreadsheet with columns for tag, species, latitude and longitude"
      style={styles.sheet}
    >
      {EXAMPLE_COLUMNS.map(([header, ...cells]) => (
        <View key={header} style={styles.column}>
          <AppText variant="badge" color={colors.primary} numberOfLines={1} style={styles.header}>
            {header}
          </AppText>
          {cells.map((cell) => (
            <View key={cell} style={styles.cell}>
              <AppText variant="small" numberOfLines={1}>
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ImportIntroduction({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Import a tree list" />}
      footer={
        <Button label="Choose a CSV file" icon="folder-open-outline" onPress={onChooseFile} />
      }
    >
      <Card>
        <View>
          <AppText role="heading" variant="heading">
            Bring in a survey
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {`One row for each tree, up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows.`}
          </AppText>
        </View>
        <ExampleSpreadsheet />
      </Card>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title="A tag and a position for each tree"
          subtitle="Latitude and longitude in degrees. Species, site and notes are optional."
        />
        <ListRow
          icon="file-delimited-outline"
          title={`Saved as ${CSV_FORMAT_NAME}`}
          subtitle="From any spreadsheet, or the trees.csv of a Windfirm export."
        />
        <ListRow
          icon="table-check"
          title="You check it first"
          subtitle="Nothing is saved until you confirm. Your existing trees are kept."
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  column: { flexGrow: 1, flexShrink: 1 },
  header: { paddingVertical: 10, paddingLeft: 10, backgroundColor: colors.primaryTint },
  cell: { paddingVertical: 10, paddingLeft: 10, borderTopWidth: 1, borderTopColor: colors.border },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { NumberInput } from '@/components/forms/NumberInput';
import { QuantityInput } from '@/components/forms/QuantityInput';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes } from '@/constants/theme';
import type { WallEntry } from '@/domain/crossSection/wallEntries';

interface WallReadingRowProps {
  /** Counted from 1. */
  readingNumber: number;
  entry: WallEntry;
  error: string | undefined;
  onChange: (entry: WallEntry) => void;
  onRemove: () => void;
}

export function WallReadingHeader(): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {['Drilled from', 'Sound wall'].map((title) => (
        <AppText key={title} variant="label" color={colors.textMuted} style={styles.cell}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

export function WallReadingRow({
  readingNumber,
  entry,
  error,
  onChange,
  onRemove,
}: WallReadingRowProps): ReactElement {
  return (
    <View style={styles.reading}>
      <View style={styles.row}>
        <NumberInput
          label={`Bearing ${readingNumber}`}
          unitSymbol="°"
          value={entry.bearingDeg}
          hasError={Boolean(error)}
          boxStyle={styles.cell}
          onChange={(bearingDeg) => onChange({ ...entry, bearingDeg })}
        />
        <QuantityInput
          label={`Sound wall ${readingNumber}`}
          quantity="diameter"
          value={entry.thicknessCm}
          hasError={Boolean(error)}
          boxStyle={styles.cell}
          onChange={(thicknessCm) => onChange({ ...entry, thicknessCm })}
        />
        <IconButton
          icon="close"
          label={`Remove reading ${readingNumber}`}
          variant="plain"
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const GAP = 8;

const styles = StyleSheet.create({
  reading: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginRight: -GAP },
  header: { paddingRight: sizes.touchTarget + GAP, marginBottom: -6 },
  cell: { flex: 1 },
});

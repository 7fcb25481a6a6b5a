import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, radii } from '@/constants/theme';

interface StemPickerProps {
  stemCount: number;
  stemIndex: number;
  onSelect: (stemIndex: number) => void;
}

/** Floats above the panel, which would otherwise grow over the lowest planes. */
export function StemPicker({ stemCount, stemIndex, onSelect }: StemPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Stem"
        options={range(stemCount).map((value) => ({ value, label: `Stem ${value + 1}` }))}
        value={stemIndex}
        onChange={onSelect}
        isOnDark
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    marginBottom: 2,
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.control,
  },
});

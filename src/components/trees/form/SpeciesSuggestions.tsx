import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { TaxonName } from '@/domain/inventory/taxonIndex';

interface SpeciesSuggestionsProps {
  suggestions: readonly TaxonName[];
  typedText: string;
  onPick: (suggestion: TaxonName) => void;
  onKeepText: () => void;
}

export function SpeciesSuggestions({
  suggestions,
  typedText,
  onPick,
  onKeepText,
}: SpeciesSuggestionsProps): ReactElement {
  return (
    <View role="group" aria-label="Suggestions" style={styles.list}>
      {suggestions.map((suggestion) => {
        const { name, taxon, isScientific } = suggestion;
        const otherName = isScientific ? taxon.commonNames.at(0) : taxon.scientificName;
        return (
          <Touchable
            key={taxon.id}
            aria-label={otherName ? `${name}, ${otherName}` : name}
            onPress={() => onPick(suggestion)}
            style={[styles.row, styles.divided]}
          >
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant={isScientific ? 'caption' : 'scientificName'} color={colors.textMuted}>
              {otherName}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable onPress={onKeepText} style={styles.row}>
        <AppText variant="control" color={colors.primary} numberOfLines={1}>
          {`Keep “${typedText}” as typed`}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -6, borderRadius: radii.control, borderWidth: 1, borderColor: colors.border },
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 6,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
});

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/constants/theme';
import { searchSites } from '@/domain/inventory/overview';
import { useSites } from '@/hooks/useSites';
import type { TreeFormControl } from '@/hooks/useTreeForm';

const MAX_SUGGESTION_COUNT = 6;

/** Suggests existing sites, so that one site is not spelt in several ways. */
export function SiteField({ control }: { control: TreeFormControl }): ReactElement {
  const { value: siteName, onChange: setSiteName } = useController({
    control,
    name: 'siteName',
  }).field;
  const suggestions = searchSites(useSites(), siteName)
    .filter((site) => site.name !== siteName)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <FormTextField
        control={control}
        name="siteName"
        label="Site"
        icon="map-marker-radius-outline"
        placeholder="Park, street or estate"
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map(({ name }) => (
              <Chip key={name} role="button" label={name} onPress={() => setSiteName(name)} />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    marginHorizontal: -spacing.insideCard,
    marginVertical: -4,
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 4,
    overflow: 'hidden',
  },
});

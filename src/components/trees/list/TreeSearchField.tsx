import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InputBox } from '@/components/forms/InputBox';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

export function TreeSearchField(): ReactElement {
  const { filter, updateFilter } = useTreeListOptions();
  const setSearchText = (searchText: string): void => updateFilter({ searchText });
  return (
    <InputBox
      label="Search tag or species"
      placeholder="Tag or species"
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={filter.searchText}
      onChangeText={setSearchText}
      boxStyle={styles.box}
      trailing={
        filter.searchText !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="plain"
            onPress={() => setSearchText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, backgroundColor: colors.surface },
});

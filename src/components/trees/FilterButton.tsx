import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { colors, radii } from '@/constants/theme';
import { describeExtraCriteria } from '@/domain/inventory/treeFilter';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

/** An icon button with a count of the filters that are set inside its sheet. */
export function FilterButton({ label, ...buttonProps }: IconButtonProps): ReactElement {
  const criterionCount = useTreeListOptions(({ filter }) => describeExtraCriteria(filter).length);
  const hasCriteria = criterionCount > 0;
  return (
    <View>
      <IconButton
        {...buttonProps}
        label={hasCriteria ? `${label}, ${criterionCount} set` : label}
      />
      {hasCriteria && (
        <View aria-hidden style={styles.count}>
          <AppText variant="badge" color={colors.textOnPrimary}>
            {criterionCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});

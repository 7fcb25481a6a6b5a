import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, contentColumn, shadows, sizes } from '@/constants/theme';
import { useAdapters } from '@/hooks/useAdapters';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Trees: { selected: 'tree', unselected: 'tree-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Export: { selected: 'file-export', unselected: 'file-export-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { haptics } = useAdapters();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary : colors.textMuted;
          const icons = TAB_ICONS[name];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                haptics.playTick();
                navigation.navigate(name);
              }}
            >
              <Icon name={isSelected ? icons.selected : icons.unselected} size={25} color={color} />
              <AppText variant="badge" color={color}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, boxShadow: shadows.bottomBar },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 1 },
});

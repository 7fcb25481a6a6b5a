import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';

import { HeaderScrim, SceneBackdrop } from './SceneBackdrop';

interface ViewerFrameProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  subtitleSuffix?: string;
  action?: HeaderAction;
  /** Fills the screen, behind the header and the children. */
  scene?: ReactNode;
}

const SCRIM_HEIGHT = 120;

export function ViewerFrame({
  title = '3D view',
  subtitle,
  subtitleSuffix,
  action,
  scene,
  children,
}: ViewerFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <SceneBackdrop />
      {scene}
      <HeaderScrim height={insets.top + SCRIM_HEIGHT} />
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        subtitleSuffix={subtitleSuffix}
        action={action}
        variant="transparent"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.backgroundDark },
});

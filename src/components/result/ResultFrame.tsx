import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderSurface } from '@/components/ui/HeaderSurface';
import { Screen } from '@/components/ui/Screen';
import { type HeaderAction, ScreenHeader } from '@/components/ui/ScreenHeader';
import { contentColumn, sizes, spacing } from '@/constants/theme';

import { formatResultSubtitle, type ResultProps } from './resultProps';
import { ResultSummary } from './ResultSummary';

/** A flat ScreenHeader's buttons and bottom padding. */
const TITLE_BAR_HEIGHT = sizes.touchTarget + 10;

interface ResultFrameProps extends PropsWithChildren, ResultProps {
  title: string;
  action?: HeaderAction;
  footer?: ReactNode;
}

/** A screen whose gauge scrolls away under its title bar, which leaves room on a small phone. */
export function ResultFrame({
  tree,
  assessment,
  title,
  action,
  footer,
  children,
}: ResultFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.titleBar}>
      <ScreenHeader
        title={title}
        subtitle={formatResultSubtitle({ tree, assessment })}
        action={action}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer} layout="fill">
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <HeaderSurface>
          <View style={styles.summary}>
            <ResultSummary assessment={assessment} />
          </View>
        </HeaderSurface>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  summary: { marginTop: TITLE_BAR_HEIGHT },
  content: { ...contentColumn, gap: spacing.betweenCards, padding: spacing.screenEdge },
});

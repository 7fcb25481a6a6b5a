import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import type { StepProgress, WizardStep } from '@/domain/assessment/wizardProgress';

import { STEP_APPEARANCES } from './stepAppearance';

const STATE_BADGES: Record<StepProgress['state'], BadgeProps> = {
  optional: { label: 'Optional', tone: 'unassessed' },
  inProgress: { label: 'In progress', tone: 'monitor', icon: 'progress-clock' },
  needed: { label: 'Needed', tone: 'monitor', icon: 'pencil-outline' },
  invalid: { label: 'Check', tone: 'critical', icon: 'alert-circle' },
  carriedOver: { label: 'Carried over', tone: 'monitor', icon: 'history' },
  notComputed: { label: 'Not computed', tone: 'unassessed' },
  done: { label: 'Done', tone: 'stable', icon: 'check-circle' },
};

interface StepCardProps {
  step: WizardStep;
  progress: StepProgress;
  onPress: () => void;
}

export function StepCard({ step, progress, onPress }: StepCardProps): ReactElement {
  const { title, icon } = STEP_APPEARANCES[step];
  const badge = STATE_BADGES[progress.state];
  return (
    <Touchable
      aria-label={`${title}, ${progress.summary}, ${badge.label}`}
      onPress={onPress}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textMuted} numberOfLines={3}>
            {progress.summary}
          </AppText>
        </View>
        <View style={styles.stateRow}>
          <Badge {...badge} />
          <Icon name="chevron-right" size={20} color={colors.iconMuted} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, gap: 10 },
  texts: { flexGrow: 1 },
  stateRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

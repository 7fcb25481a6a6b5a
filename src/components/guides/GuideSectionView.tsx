import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { radii, tones } from '@/constants/theme';

import { type GuideSection, ILLUSTRATION_HEIGHT } from './guide';

export function GuideSectionView({ heading, illustration, points }: GuideSection): ReactElement {
  return (
    <>
      <GroupHeading title={heading} />
      {illustration && (
        <DiagramCard summary={illustration.summary} height={ILLUSTRATION_HEIGHT}>
          {(size) => <illustration.Drawing size={size} />}
        </DiagramCard>
      )}
      <Card>
        {points.map((point, index) => (
          <View key={point} style={styles.point}>
            <View style={styles.number}>
              <AppText variant="badge" color={tones.primary.text}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{point}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.primary.tint,
    borderRadius: radii.badge,
  },
  text: { flex: 1, marginTop: 1 },
});

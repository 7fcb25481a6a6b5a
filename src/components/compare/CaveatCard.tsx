import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

interface CaveatCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  sentences: string[];
}

/** Lists what limits the comparison. Renders nothing without `sentences`. */
export function CaveatCard({ sentences, ...rowProps }: CaveatCardProps): ReactElement | null {
  if (sentences.length === 0) return null;
  return (
    <ListCard>
      <ListRow {...rowProps} tone="monitor" />
      {sentences.map((sentence) => (
        <AppText key={sentence} variant="caption" style={styles.sentence}>
          {sentence}
        </AppText>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  sentence: { paddingVertical: 10 },
});

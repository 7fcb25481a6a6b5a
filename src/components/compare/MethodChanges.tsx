import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

export function MethodChanges({ sentences }: { sentences: string[] }): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="ruler"
        tone="monitor"
        title="Measured differently"
        subtitle="A change may come from the method and not from the tree."
      />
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

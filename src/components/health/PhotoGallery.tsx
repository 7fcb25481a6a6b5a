import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors } from '@/constants/theme';
import type { HealthPhoto } from '@/domain/records';

export function PhotoGallery({ photos }: { photos: HealthPhoto[] }): ReactElement {
  return (
    <View style={styles.gallery}>
      {photos.map(({ fileKey, caption }, index) => (
        <View key={fileKey} style={styles.cell}>
          <StoredImage fileKey={fileKey} description={`Photo ${index + 1}`} style={styles.photo} />
          {caption !== '' && (
            <AppText variant="caption" color={colors.textMuted}>
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 10,
    paddingVertical: 14,
  },
  cell: { width: '48.5%', gap: 4 },
  photo: { aspectRatio: 1 },
});

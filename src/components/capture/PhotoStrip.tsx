import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StoredImage } from '@/components/ui/StoredImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import type { ScanPhoto } from '@/domain/records';

interface PhotoStripProps {
  photos: ScanPhoto[];
  selectedIndex: number | null;
  onSelect: (photoIndex: number) => void;
}

/** Thumbnails that scroll to the newest. Pressing one selects it for a retake. */
export function PhotoStrip({ photos, selectedIndex, onSelect }: PhotoStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {photos.map(({ fileKey }, photoIndex) => (
        <Touchable
          key={fileKey}
          aria-label={`Retake photo ${photoIndex + 1}`}
          onPress={() => onSelect(photoIndex)}
          style={[styles.thumbnail, photoIndex === selectedIndex && styles.selected]}
        >
          <StoredImage
            fileKey={fileKey}
            description={`Photo ${photoIndex + 1}`}
            style={styles.image}
          />
          <View style={styles.number}>
            <AppText variant="badge" color={colors.textOnPrimary} maxFontSizeMultiplier={1}>
              {photoIndex + 1}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, paddingBottom: 4 },
  thumbnail: {
    width: sizes.touchTarget,
    height: 56,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.textOnPrimary },
  image: { flex: 1, borderRadius: radii.badge },
  number: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    paddingHorizontal: 4,
    backgroundColor: colors.backgroundDark,
    borderRadius: radii.badge,
  },
});

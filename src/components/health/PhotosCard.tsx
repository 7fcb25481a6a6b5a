import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputBox } from '@/components/forms/InputBox';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import { MAX_CAPTION_LENGTH, MAX_PHOTO_COUNT } from '@/domain/health';
import type { HealthPhoto } from '@/domain/records';
import { useAdapters } from '@/hooks/useAdapters';
import { useAddHealthPhoto } from '@/hooks/useAddHealthPhoto';
import { useFeedback } from '@/hooks/useFeedback';
import { useHealth } from '@/hooks/useHealth';

export function PhotosCard(): ReactElement {
  const { deviceSettings } = useAdapters();
  const { photos } = useHealth().health;
  const addition = useAddHealthPhoto();
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const isDisabled = isFull || addition.isPending;

  return (
    <Card>
      {photos.map((photo, index) => (
        <PhotoRow key={photo.fileKey} photo={photo} name={`photo ${index + 1}`} />
      ))}
      {isFull && (
        <Banner tone="unassessed" message={`An assessment holds ${MAX_PHOTO_COUNT} photos.`} />
      )}
      {addition.isError && (
        <Banner tone="critical" message="The photo could not be saved. Try again." />
      )}
      {addition.data === 'cameraDenied' && (
        <Banner
          icon="camera-off-outline"
          message="Camera access is turned off."
          action={{ label: 'Settings', onPress: deviceSettings.openSettings }}
        />
      )}
      <ButtonRow>
        <Button
          label="Camera"
          icon="camera-outline"
          variant="outline"
          isDisabled={isDisabled}
          onPress={() => addition.mutate('camera')}
        />
        <Button
          label="Library"
          icon="image-outline"
          variant="outline"
          isDisabled={isDisabled}
          onPress={() => addition.mutate('library')}
        />
      </ButtonRow>
    </Card>
  );
}

function PhotoRow({ photo, name }: { photo: HealthPhoto; name: string }): ReactElement {
  const { health, updateHealth } = useHealth();
  const { requestConfirmation } = useFeedback();
  const isOtherPhoto = ({ fileKey }: HealthPhoto): boolean => fileKey !== photo.fileKey;

  function changeCaption(caption: string): void {
    updateHealth({
      photos: health.photos.map((other) => (isOtherPhoto(other) ? other : { ...photo, caption })),
    });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'It will be deleted from this assessment.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) updateHealth({ photos: health.photos.filter(isOtherPhoto) });
  }

  return (
    <View style={styles.row}>
      <StoredImage fileKey={photo.fileKey} description={name} style={styles.thumbnail} />
      <InputBox
        label={`Caption of ${name}`}
        placeholder="Caption"
        maxLength={MAX_CAPTION_LENGTH}
        value={photo.caption}
        onChangeText={changeCaption}
        boxStyle={styles.caption}
      />
      <IconButton icon="trash-can-outline" label={`Remove ${name}`} onPress={confirmRemoval} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  thumbnail: { width: 64, height: 64 },
  caption: { flex: 1 },
});

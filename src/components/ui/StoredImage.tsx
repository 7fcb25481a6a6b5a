import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useFileUri } from '@/hooks/useFileUri';

import { IconButton } from './IconButton';

interface StoredImageProps {
  fileKey: string;
  description: string;
  style: StyleProp<ViewStyle>;
}

/** A photo from the file store. One that cannot be downloaded shows a retry button. */
export function StoredImage({ fileKey, description, style }: StoredImageProps): ReactElement {
  const { data: uri, isError, isFetching, refetch } = useFileUri(fileKey);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          // A copy in the disk cache would outlive the deletion of the photo or the account.
          cachePolicy="memory"
          accessibilityLabel={description}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isFetching && <ActivityIndicator aria-label="Loading the photo" color={colors.primary} />}
      {isError && !isFetching && (
        <IconButton
          icon="cloud-download-outline"
          label={`Not on this phone. Download ${description}`}
          variant="plain"
          onPress={refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
    borderRadius: radii.control,
  },
});

import * as ImagePicker from 'expo-image-picker';

import { readAsJpeg } from '@/adapters/readAsJpeg';

import type { PhotoPickerAdapter } from './photoPickerAdapter';

export const nativePhotoPicker: PhotoPickerAdapter = {
  async pickPhoto(source) {
    // The system photo library needs no permission on either platform.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { outcome: 'cameraDenied' };
    }
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync());
    if (result.canceled) return { outcome: 'cancelled' };
    const { jpegBytes } = await readAsJpeg(result.assets[0].uri);
    return { outcome: 'picked', jpegBytes };
  },
};

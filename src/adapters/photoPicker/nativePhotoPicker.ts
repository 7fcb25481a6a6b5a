import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickerAdapter } from './photoPickerAdapter';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding also converts HEIC to JPEG and removes the EXIF position. */
async function readAsJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const file = new File(savedImage.uri);
  const jpegBytes = await file.bytes();
  file.delete();
  return jpegBytes;
}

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
    return { outcome: 'picked', jpegBytes: await readAsJpeg(result.assets[0]) };
  },
};

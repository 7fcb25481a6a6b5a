import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from './cameraAdapter';
import { nativeCamera } from './nativeCamera';

const mockCacheFile = { bytes: async () => Uint8Array.of(0xff, 0xd8), delete: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCacheFile) }));

function takePhoto() {
  const picture = { uri: 'file:///cache/photo.jpg', width: 3024, height: 4032, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture as never);
  const ref = createRef<CameraHandle>();
  render(<nativeCamera.CameraPreview ref={ref} />);
  return ref.current?.takePhoto();
}

it('returns the bytes and size of the picture', async () => {
  expect(await takePhoto()).toEqual({
    jpegBytes: Uint8Array.of(0xff, 0xd8),
    widthPx: 3024,
    heightPx: 4032,
  });
});

it('deletes the picture from the cache directory', async () => {
  mockCacheFile.delete.mockClear();

  await takePhoto();

  expect(mockCacheFile.delete).toHaveBeenCalledTimes(1);
});

import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from './cameraAdapter';
import { nativeCamera } from './nativeCamera';

const mockCacheFile = { bytes: async () => Uint8Array.of(0xff, 0xd8), delete: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCacheFile) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockCreateContext(3024) },
}));

function mockCreateContext(width: number) {
  const size = { width, height: (width * 4) / 3 };
  return {
    resize: (newSize: { width: number }) => mockCreateContext(newSize.width),
    renderAsync: async () => ({ ...size, saveAsync: async () => size, release: jest.fn() }),
    release: jest.fn(),
  };
}

function takePhoto() {
  const picture = { uri: 'file:///cache/photo.jpg', width: 3024, height: 4032, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture as never);
  const ref = createRef<CameraHandle>();
  render(<nativeCamera.CameraPreview ref={ref} />);
  return ref.current?.takePhoto();
}

it('returns the picture reduced to 1600 px', async () => {
  expect(await takePhoto()).toEqual({
    jpegBytes: Uint8Array.of(0xff, 0xd8),
    widthPx: 1200,
    heightPx: 1600,
  });
});

it('deletes the picture and its reduced copy from the cache directory', async () => {
  mockCacheFile.delete.mockClear();

  await takePhoto();

  expect(mockCacheFile.delete).toHaveBeenCalledTimes(2);
});

import { render } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { Camera, CameraView } from 'expo-camera';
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

describe('a permission that the system reports as denied', () => {
  function createResponse(status: PermissionStatus, canAskAgain = true) {
    return { status, canAskAgain, granted: status === 'granted', expires: 'never' as const };
  }

  it.each([
    ['undetermined', 'a one-time grant has expired', PermissionStatus.GRANTED, true],
    ['denied', 'the user has just refused it', PermissionStatus.DENIED, true],
    ['denied', 'it was turned off in the device settings', PermissionStatus.GRANTED, false],
  ])('is %s if %s', async (expected, _, lastAnswer, canAskAgain) => {
    jest
      .spyOn(Camera, 'requestCameraPermissionsAsync')
      .mockResolvedValue(createResponse(lastAnswer));
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue(createResponse(PermissionStatus.DENIED, canAskAgain));

    await nativeCamera.requestPermission();

    expect(await nativeCamera.getPermission()).toBe(expected);
  });
});

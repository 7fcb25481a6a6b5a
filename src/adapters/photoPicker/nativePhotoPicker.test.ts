import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-picker');
jest.mock('@/adapters/readAsJpeg', () => ({
  readAsJpeg: async (uri: string) => ({ jpegBytes: `bytes of ${uri}` }),
}));

const picker = jest.mocked(ImagePicker);

function createResult(uri: string): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri, width: 4032, height: 3024 }] };
}

function setCameraPermission(granted: boolean) {
  const response = { granted } as ImagePicker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  picker.launchCameraAsync.mockResolvedValue(createResult('camera.jpg'));
  picker.launchImageLibraryAsync.mockResolvedValue(createResult('library.heic'));
});

it('returns a photo from the camera', async () => {
  setCameraPermission(true);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({
    outcome: 'picked',
    jpegBytes: 'bytes of camera.jpg',
  });
});

it('reports a denied camera permission', async () => {
  setCameraPermission(false);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ outcome: 'cameraDenied' });
});

it('opens the library without the camera permission', async () => {
  setCameraPermission(false);

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    outcome: 'picked',
    jpegBytes: 'bytes of library.heic',
  });
});

it('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({ outcome: 'cancelled' });
});

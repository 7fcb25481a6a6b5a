import { File, Paths } from 'expo-file-system';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from './nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_BYTES = Uint8Array.of(0x89, 0x50);
const file = new File(Paths.cache, 'capture.png');

function capturePng() {
  file.write(PNG_BYTES);
  const location = Platform.OS === 'ios' ? file.uri.replace('file://', '') : file.uri;
  jest.mocked(captureRef).mockResolvedValue(location);
  return nativeViewCapture.capturePng({} as View);
}

it("reads the image from the platform's form of its location", async () => {
  expect(await capturePng()).toEqual(PNG_BYTES);
});

it('deletes the temporary image', async () => {
  await capturePng();

  expect(file.exists).toBe(false);
});

import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { readAsJpeg } from '@/adapters/readAsJpeg';

import type { CameraAdapter, CameraPreviewProps, Photo } from './cameraAdapter';

async function takePhoto(cameraView: CameraView | null): Promise<Photo> {
  if (!cameraView) throw new Error('takePhoto was called after CameraPreview was unmounted');
  const { uri } = await cameraView.takePictureAsync();
  return readAsJpeg(uri);
}

function CameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraViewRef.current) }));
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      onCameraReady={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}

let wasRequestDenied = false;

export const nativeCamera: CameraAdapter = {
  CameraPreview,

  async getPermission() {
    const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
    // Android also reports a grant for "only this time" as denied once it has expired.
    return status === 'denied' && canAskAgain && !wasRequestDenied ? 'undetermined' : status;
  },

  async requestPermission() {
    const { status } = await Camera.requestCameraPermissionsAsync();
    wasRequestDenied = status === 'denied';
    return status;
  },
};

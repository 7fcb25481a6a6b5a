import { requireNativeView, requireOptionalNativeModule, type NativeModule } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { DepthFrame, TrackingState } from '@/domain/capture/depthFrame';

import type { DepthScannerAdapter, DepthSession, DepthSessionOptions } from './depthScannerAdapter';

type FrameEvent = Omit<DepthFrame, 'depthsM'> & { depthBytes: Uint8Array };

/** The definition in modules/lidar-scanner/ios/LidarScannerModule.swift. */
declare class LidarScannerModule extends NativeModule<{
  onDepthFrame(event: FrameEvent): void;
  onTrackingChange(event: { trackingState: TrackingState }): void;
}> {
  isSupported(): boolean;
  startSession(worldMap: Uint8Array | null): Promise<void>;
  stopSession(): Promise<void>;
  exportWorldMap(): Promise<Uint8Array>;
}

const MODULE_NAME = 'LidarScanner';

/** Null on Android, for which the module has no source. */
const scanner = requireOptionalNativeModule<LidarScannerModule>(MODULE_NAME);
const ScannerView = scanner && requireNativeView<ViewProps>(MODULE_NAME);

function decodeFrame({ depthBytes, ...frame }: FrameEvent): DepthFrame {
  // The copy starts at offset 0 of its buffer, which aligns it for a Float32Array.
  return { ...frame, depthsM: new Float32Array(depthBytes.slice().buffer) };
}

function startSession({ worldMap, onFrame, onTrackingChange }: DepthSessionOptions): DepthSession {
  if (!scanner) throw new Error(`startSession requires the native module ${MODULE_NAME}`);
  const subscriptions = [
    scanner.addListener('onDepthFrame', (event) => onFrame(decodeFrame(event))),
    scanner.addListener('onTrackingChange', (event) => onTrackingChange(event.trackingState)),
  ];
  scanner.startSession(worldMap).catch(() => onTrackingChange('failed'));
  return {
    exportWorldMap: () => scanner.exportWorldMap().catch(() => null),
    stop() {
      for (const subscription of subscriptions) subscription.remove();
      void scanner.stopSession();
    },
  };
}

function DepthPreview(): ReactElement | null {
  return ScannerView && <ScannerView style={StyleSheet.absoluteFill} />;
}

export const nativeDepthScanner: DepthScannerAdapter = {
  isSupported: () => scanner?.isSupported() ?? false,
  startSession,
  DepthPreview,
};

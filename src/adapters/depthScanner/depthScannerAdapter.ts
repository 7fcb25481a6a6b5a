import type { ComponentType } from 'react';

import type { DepthFrame, TrackingState } from '@/domain/capture/depthFrame';

export interface DepthSessionOptions {
  /** From `exportWorldMap`. Tracking is lost until the phone regains that session's coordinates. */
  worldMap: Uint8Array | null;
  /** Called a few times a second, and only while tracking is normal. */
  onFrame(frame: DepthFrame): void;
  onTrackingChange(trackingState: TrackingState): void;
}

export interface DepthSession {
  /** Resolves with null while too little of the surroundings has been mapped. */
  exportWorldMap(): Promise<Uint8Array | null>;
  stop(): void;
}

export interface DepthScannerAdapter {
  isSupported(): boolean;
  /** Requires support and the camera permission. Run at most one session at a time. */
  startSession(options: DepthSessionOptions): DepthSession;
  /** Fills its parent with the camera picture of the running session. */
  DepthPreview: ComponentType;
}

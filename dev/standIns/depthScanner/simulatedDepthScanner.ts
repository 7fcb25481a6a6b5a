import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  DepthScannerAdapter,
  DepthSession,
  DepthSessionOptions,
} from '@/adapters/depthScanner/depthScannerAdapter';
import { renderDepthFrame } from '@dev/generators/renderDepthFrame';

import { SCANNED_TRUNK } from './scannedTrunk';
import { TrunkCloseUp } from './TrunkCloseUp';

export const WALKS = {
  'Steady walk': { stepDeg: 15, barkDistanceM: 1.6 },
  'Stand still': { stepDeg: 0, barkDistanceM: 1.6 },
  'Too fast': { stepDeg: 30, barkDistanceM: 1.6 },
  'Too far': { stepDeg: 0, barkDistanceM: 3.2 },
};

interface ScannerConditions {
  walkName: keyof typeof WALKS;
  /** The walk stops on the far side of the trunk. */
  isHalfRing: boolean;
  isSensorMissing: boolean;
  isTrackingLost: boolean;
  hasSessionFailed: boolean;
}

export interface SimulatedDepthScanner extends DepthScannerAdapter {
  conditions: StoreApi<ScannerConditions>;
}

const DEFAULT_CONDITIONS: ScannerConditions = {
  walkName: 'Steady walk',
  isHalfRing: false,
  isSensorMissing: false,
  isTrackingLost: false,
  hasSessionFailed: false,
};

/** The walk is played faster than its timestamps, so that a ring takes about ten seconds. */
const TIMER_INTERVAL_MS = 300;
const FRAME_INTERVAL_S = 1;
const SWEEP = { meanHeightM: 0.9, amplitudeM: 0.35, periodS: 3 };
const WORLD_MAP = Uint8Array.of(1);

/** Simulates a person who walks round a generated trunk, sweeping the phone up and down. */
export function createSimulatedDepthScanner(
  overrides: Partial<ScannerConditions> = {},
): SimulatedDepthScanner {
  const conditions = createStore(() => ({ ...DEFAULT_CONDITIONS, ...overrides }));
  let angleDeg = 0;
  let timeS = 0;

  function emitFrame({ onFrame, onTrackingChange }: DepthSessionOptions): void {
    const { walkName, isHalfRing, isTrackingLost, hasSessionFailed } = conditions.getState();
    if (hasSessionFailed) return onTrackingChange('failed');
    if (isTrackingLost) return onTrackingChange('lost');
    onTrackingChange('normal');
    const { stepDeg, barkDistanceM } = WALKS[walkName];
    timeS += FRAME_INTERVAL_S;
    if (!isHalfRing || angleDeg % 360 < 180) angleDeg += stepDeg;
    const sweepPhaseRad = (2 * Math.PI * timeS) / SWEEP.periodS;
    const aimHeightM = SWEEP.meanHeightM + SWEEP.amplitudeM * Math.sin(sweepPhaseRad);
    onFrame(renderDepthFrame(SCANNED_TRUNK, { timeS, angleDeg, barkDistanceM, aimHeightM }));
  }

  function startSession(options: DepthSessionOptions): DepthSession {
    // Each delay starts after the frame is rendered, so a slow machine still has time for input.
    let timer = setTimeout(emitAndReschedule, TIMER_INTERVAL_MS);
    function emitAndReschedule(): void {
      emitFrame(options);
      timer = setTimeout(emitAndReschedule, TIMER_INTERVAL_MS);
    }
    return { exportWorldMap: async () => WORLD_MAP, stop: () => clearTimeout(timer) };
  }

  return {
    conditions,
    isSupported: () => !conditions.getState().isSensorMissing,
    startSession,
    DepthPreview: TrunkCloseUp,
  };
}

import { min } from 'd3-array';

import type { UnitFormatter } from '@/domain/units';

import { countSectorsBetween, SECTOR_COUNT, type Coverage } from './coverage';
import { LIDAR_RANGE_M, type TrackingState } from './depthFrame';
import type { FrameOutcome } from './depthFusion';

export type CapturePhase = 'ready' | 'scanning' | 'paused';

export interface LidarStatus {
  phase: CapturePhase;
  trackingState: TrackingState;
  frameOutcome: FrameOutcome;
  coverage: Coverage;
}

/** What to do next. */
export interface Guidance {
  title: string;
  message: string;
  /** Nothing is being captured until the user acts. */
  isWarning?: boolean;
}

/** The walk keeps to the right unless the way back to a gap is shorter by more than this. */
const RIGHTWARD_PREFERENCE_SECTOR_COUNT = 3;

const SLOW_DOWN: Guidance = {
  title: 'Slow down',
  message: 'Take small steps and turn the phone gently. Blurred points are left out.',
  isWarning: true,
};

const TRACKING_GUIDANCE: Record<Exclude<TrackingState, 'normal'>, Guidance> = {
  initialising: {
    title: 'Getting ready',
    message: 'Aim at the trunk and move the phone gently from side to side.',
  },
  excessiveMotion: SLOW_DOWN,
  lost: {
    title: 'Tracking lost',
    message: 'Your points are kept. Aim at bark that you have already scanned.',
    isWarning: true,
  },
  failed: {
    title: 'Scanner stopped',
    message: 'Nothing is lost. Check that location is allowed, then open the scan again.',
    isWarning: true,
  },
};

export function describeLidarRange(units: UnitFormatter): string {
  const range = units.formatQuantity('length', LIDAR_RANGE_M, 0);
  return `A phone’s LiDAR reaches about ${range}, so a tall crown needs the range finder.`;
}

function formatWorkingDistance(units: UnitFormatter): string {
  return `${units.formatValue('length', 1, 0)} to ${units.formatQuantity('length', 2, 0)}`;
}

function chooseDirection({ sectors }: Coverage, currentIndex: number): 'left' | 'right' {
  const gapIndices = sectors.flatMap((state, index) => (state === 'covered' ? [] : index));
  const rightCount = min(gapIndices, (index) => countSectorsBetween(currentIndex, index)) ?? 0;
  const leftCount =
    min(gapIndices, (index) => countSectorsBetween(index, currentIndex)) ?? SECTOR_COUNT;
  return leftCount + RIGHTWARD_PREFERENCE_SECTOR_COUNT < rightCount ? 'left' : 'right';
}

function getWalkingGuidance(coverage: Coverage, units: UnitFormatter): Guidance {
  const currentIndex = coverage.currentSectorIndex ?? 0;
  if (coverage.fraction === 1) {
    return {
      title: 'The ring is complete',
      message: 'Tilt up to take in the lower crown, or finish the scan.',
    };
  }
  if (coverage.sectors[currentIndex] === 'needsFoot') {
    return { title: 'Tilt down', message: 'Take in the ground at the foot of the trunk.' };
  }
  if (coverage.sectors[currentIndex] === 'needsBreastHeight') {
    return { title: 'Tilt up', message: 'Take in the bark up to head height.' };
  }
  return {
    title: `Keep walking ${chooseDirection(coverage, currentIndex)}`,
    message: `Stay ${formatWorkingDistance(units)} from the trunk and sweep from the ground to head height.`,
  };
}

function getFrameGuidance({ frameOutcome, coverage }: LidarStatus, units: UnitFormatter): Guidance {
  const distanceAdvice = `Stand ${formatWorkingDistance(units)} from the bark, with the trunk in the middle of the picture.`;
  switch (frameOutcome) {
    case 'fused':
      return getWalkingGuidance(coverage, units);
    case 'crown':
      return { title: 'Taking in the crown', message: describeLidarRange(units) };
    case 'noTrunk':
      return { title: 'Aim at the trunk', message: distanceAdvice, isWarning: true };
    case 'tooFar':
      return { title: 'Move closer', message: distanceAdvice, isWarning: true };
    case 'tooFast':
      return SLOW_DOWN;
    case 'full':
      return {
        title: 'The scan is full',
        message: 'Finish it if the ring is closed. If not, discard it and walk one steady circuit.',
        isWarning: true,
      };
  }
}

export function getLidarGuidance(status: LidarStatus, units: UnitFormatter): Guidance {
  if (status.trackingState !== 'normal') return TRACKING_GUIDANCE[status.trackingState];
  if (status.phase === 'paused') {
    return { title: 'Paused', message: 'Your points are kept. Aim at the trunk, then resume.' };
  }
  if (status.phase === 'ready') {
    return {
      title: 'Ready to scan',
      message: `Aim at the trunk from ${formatWorkingDistance(units)} away, then walk slowly right round it.`,
    };
  }
  return getFrameGuidance(status, units);
}

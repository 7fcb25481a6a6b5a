import { deviation, mean, range } from 'd3-array';

import type { GravityVector } from '@/domain/instruments/clinometer';
import { convertToRadians, formatCount } from '@/domain/numbers';
import type { UnitFormatter } from '@/domain/units';
import { normaliseVector, type Vector3 } from '@/domain/vector3';

import { SECTOR_COUNT, type Coverage } from './coverage';
import type { Guidance } from './lidarGuidance';

export interface PhoneAttitude {
  /** Unit vector pointing down, in the axes of a portrait photo: x right, y down, z forward. */
  gravity: Vector3;
  /** The server solves for one camera, so every photo must be in portrait. */
  isUpright: boolean;
  isSteady: boolean;
}

export const MIN_PHOTO_COUNT = 30;
export const TARGET_PHOTO_COUNT = SECTOR_COUNT;
/** The server's limit, which leaves room to close a ring of short steps. */
export const MAX_PHOTO_COUNT = 48;

const MIN_UPRIGHT_COSINE = Math.cos(convertToRadians(35));
/** In m/s². It equals a tilt that varies by about 1.5°. */
const MAX_STEADY_DEVIATION = 0.25;
const BARK_DISTANCE_M = 2;
const STEP_CM = 40;

/** Returns the mean attitude over `samples`, or null if there are none. */
export function computePhoneAttitude(samples: GravityVector[]): PhoneAttitude | null {
  if (samples.length === 0) return null;
  const axes = ['x', 'y', 'z'] as const;
  const [x, y, z] = axes.map((axis) => mean(samples, (sample) => sample[axis]) ?? 0);
  const deviations = axes.map((axis) => deviation(samples, (sample) => sample[axis]) ?? 0);
  const gravity = normaliseVector([x, -y, -z]);
  return {
    gravity,
    isUpright: gravity[1] >= MIN_UPRIGHT_COSINE,
    isSteady: Math.hypot(...deviations) <= MAX_STEADY_DEVIATION,
  };
}

/** Assumes even steps: only the server learns where each photo was really taken. */
export function getPhotoCoverage(photoCount: number, nextPhotoIndex: number): Coverage {
  return {
    sectors: range(TARGET_PHOTO_COUNT).map((index) => (index < photoCount ? 'covered' : 'unseen')),
    currentSectorIndex: nextPhotoIndex < TARGET_PHOTO_COUNT ? nextPhotoIndex : null,
    fraction: Math.min(1, photoCount / TARGET_PHOTO_COUNT),
  };
}

function getRingGuidance(photoCount: number, units: UnitFormatter): Guidance {
  if (photoCount === 0) {
    return {
      title: 'Start north of the trunk',
      message: `Stand ${units.formatQuantity('length', BARK_DISTANCE_M, 0)} from the bark. Frame it from the ground to head height.`,
    };
  }
  if (photoCount < MIN_PHOTO_COUNT) {
    return {
      title: 'Half a step to the right',
      message: `Move about ${units.formatQuantity('diameter', STEP_CM, 0)}, and keep the foot of the trunk in the picture.`,
    };
  }
  if (photoCount < MAX_PHOTO_COUNT) {
    return {
      title: 'Back where you started?',
      message: 'Then finish the set. If not, keep going until the ring is closed.',
    };
  }
  return {
    title: 'The set is full',
    message: `It holds ${formatCount(MAX_PHOTO_COUNT, 'photo')}. Finish it, or tap one to retake it.`,
  };
}

interface PhotoStatus {
  photoCount: number;
  /** Less than `photoCount` during a retake. */
  nextPhotoIndex: number;
  attitude: PhoneAttitude | null;
}

export function getPhotoGuidance(
  { photoCount, nextPhotoIndex, attitude }: PhotoStatus,
  units: UnitFormatter,
): Guidance {
  if (attitude && !attitude.isUpright) {
    const message = 'Every photo must be in portrait, from chest height.';
    return { title: 'Hold the phone upright', message, isWarning: true };
  }
  if (nextPhotoIndex < photoCount) {
    return {
      title: `Retake photo ${nextPhotoIndex + 1}`,
      message: 'Go back to where you took it, and frame the trunk as before.',
    };
  }
  return getRingGuidance(photoCount, units);
}

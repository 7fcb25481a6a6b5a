import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Rejection } from '@/domain/instruments/routines/checkReading';

const REJECTION_TEXTS: Record<Rejection, { message: string; detail: string }> = {
  noDistance: {
    message: 'That shot had no distance',
    detail: 'Aim at leaves or bark and fire again.',
  },
  noInclination: {
    message: 'That shot had no angle',
    detail: 'Switch on the instrument’s tilt display.',
  },
  noAzimuth: {
    message: 'That shot had no bearing',
    detail: 'Choose a method that needs no compass.',
  },
  tooSteep: {
    message: 'That angle is too steep',
    detail: 'Stand further back and redo each reading.',
  },
  tooClose: {
    message: 'You’re too close to the crown',
    detail: 'Step back a crown’s width from its edge and shoot both sides again.',
  },
  inconsistentVector: {
    message: 'That shot’s distance and angle don’t fit together',
    detail: 'Send a single shot, or choose Hypsometer for a height.',
  },
  unexpectedHeight: {
    message: 'That was a height, not a single shot',
    detail: 'Choose Hypsometer to use the instrument’s own heights.',
  },
  heightOfDiameter: {
    message: 'That was the height of a diameter reading',
    detail: 'Measure again without the diameter.',
  },
  differentSensor: {
    message: 'That reading came from a different sensor',
    detail: 'Two sensors can differ by several metres. Go back to the first, or redo its readings.',
  },
  tooManyReadings: {
    message: 'That’s as many readings as one target can keep',
    detail: 'Use the result, or redo the target.',
  },
};

interface RejectionBannerProps {
  rejection: Rejection;
  onBorrowPhoneAngle: (() => void) | null;
}

export function RejectionBanner({
  rejection,
  onBorrowPhoneAngle,
}: RejectionBannerProps): ReactElement {
  const canBorrow = rejection === 'noInclination' && onBorrowPhoneAngle !== null;
  return (
    <Banner
      {...REJECTION_TEXTS[rejection]}
      action={
        canBorrow
          ? {
              label: 'Use phone',
              accessibilityLabel: 'Use the phone’s angle',
              onPress: onBorrowPhoneAngle,
            }
          : undefined
      }
    />
  );
}

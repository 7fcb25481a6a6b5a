import { isValidAzimuth, isValidDistance, isValidInclination } from '@/domain/instruments/reading';

import type { ReadingKind } from './checkReading';

const DISTANCE_RULE = { isValid: isValidDistance, message: 'Enter the distance that you read' };

const RULES = {
  slopeDistanceM: DISTANCE_RULE,
  horizontalDistanceM: DISTANCE_RULE,
  inclinationDeg: { isValid: isValidInclination, message: 'Enter an angle from −90° to 90°' },
  azimuthDeg: { isValid: isValidAzimuth, message: 'Enter a bearing from 0° to 360°' },
  heightM: {
    isValid: (heightM: number) => heightM >= 0,
    message: 'Enter the height that you read',
  },
  diameterCm: { isValid: (sizeCm: number) => sizeCm > 0, message: 'Enter a size above zero' },
};

type TypedName = keyof typeof RULES;

export interface TypedField {
  name: TypedName;
  label: string;
  quantity: 'length' | 'diameter' | 'angle';
  hint?: string;
  initialValue?: number;
  /** The typed number divided by the reading's value. */
  factor?: number;
}

const DISTANCE: TypedField = {
  name: 'slopeDistanceM',
  label: 'Slope distance',
  quantity: 'length',
};
const ANGLE: TypedField = {
  name: 'inclinationDeg',
  label: 'Angle',
  quantity: 'angle',
  hint: 'In degrees, with a minus if you aimed downwards.',
};

/** The numbers to type for each kind of reading. Pressure comes only from a sensor. */
export const TYPED_FIELDS: Record<ReadingKind, TypedField[]> = {
  vector: [DISTANCE, ANGLE],
  compassVector: [DISTANCE, ANGLE, { name: 'azimuthDeg', label: 'Bearing', quantity: 'angle' }],
  horizontalDistance: [
    { ...DISTANCE, label: 'Distance' },
    { ...ANGLE, hint: 'Leave it at 0 if the distance is horizontal.', initialValue: 0 },
  ],
  distance: [{ name: 'horizontalDistanceM', label: 'Distance', quantity: 'length' }],
  angle: [ANGLE],
  height: [
    {
      name: 'heightM',
      label: 'Height',
      quantity: 'length',
      hint: 'From the trunk base, with your eye height included.',
    },
  ],
  girth: [{ name: 'diameterCm', label: 'Girth', quantity: 'diameter', factor: Math.PI }],
  diameter: [{ name: 'diameterCm', label: 'Diameter', quantity: 'diameter' }],
  pressure: [],
};

export function findTypedValueError(name: TypedName, value: number | null): string | undefined {
  const { isValid, message } = RULES[name];
  return value !== null && isValid(value) ? undefined : message;
}

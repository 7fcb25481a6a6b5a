import { METRES_PER_FOOT, METRES_PER_YARD } from '@/domain/units';

import {
  type InstrumentReading,
  isValidAzimuth,
  isValidDistance,
  isValidInclination,
} from './reading';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

/**
 * On TruPulse 200 and 360 models a second decimal of 1 flags a weak target and is not part of the
 * length. Where it is a real digit, dropping it costs 0.01 of a unit.
 */
const QUALITY_FLAG_PATTERN = /(\.\d)1$/;

const LENGTH_UNITS = new Map([
  ['M', 1],
  ['F', METRES_PER_FOOT],
  ['Y', METRES_PER_YARD],
]);
const ANGLE_UNITS = new Map([['D', 1]]);

/** The factor of each unit code that a quantity may carry. Any other code rejects the sentence. */
const UNIT_FACTORS = {
  horizontalDistanceM: LENGTH_UNITS,
  slopeDistanceM: LENGTH_UNITS,
  heightM: LENGTH_UNITS,
  azimuthDeg: ANGLE_UNITS,
  inclinationDeg: ANGLE_UNITS,
  diameterCm: new Map([['CM', 1]]),
};

type QuantityName = keyof typeof UNIT_FACTORS;

const VECTOR_LAYOUT: QuantityName[] = [
  'horizontalDistanceM',
  'azimuthDeg',
  'inclinationDeg',
  'slopeDistanceM',
];

/** After its header, a sentence has a value field and a unit field for each quantity. */
const SENTENCE_TYPES: { header: string; layout: QuantityName[] }[] = [
  { header: 'PLTIT,HV', layout: VECTOR_LAYOUT },
  { header: 'PLTIT,ML', layout: VECTOR_LAYOUT },
  { header: 'PLTIT,HT', layout: ['heightM'] },
  { header: 'PHGF,HVV', layout: [...VECTOR_LAYOUT, 'heightM'] },
  { header: 'PHGF,HVV', layout: [...VECTOR_LAYOUT, 'heightM', 'diameterCm'] },
];

function parseFields(fields: string[], layout: QuantityName[]): InstrumentReading | null {
  const reading: InstrumentReading = {};
  for (const [index, name] of layout.entries()) {
    const [text, unitCode] = fields.slice(index * 2);
    if (text === '') continue;
    const factor = UNIT_FACTORS[name].get(unitCode);
    if (factor === undefined || !NUMBER_PATTERN.test(text)) return null;
    const digits = LENGTH_UNITS.has(unitCode) ? text.replace(QUALITY_FLAG_PATTERN, '$1') : text;
    reading[name] = Number(digits) * factor;
  }
  return reading;
}

/** A shot has failed if it is empty, has an impossible angle or has only filler distances. */
function hasFailed(reading: InstrumentReading): boolean {
  const { horizontalDistanceM, slopeDistanceM, inclinationDeg = 0, azimuthDeg = 0 } = reading;
  const distancesM = [horizontalDistanceM, slopeDistanceM].filter((value) => value !== undefined);
  return (
    Object.keys(reading).length === 0 ||
    (distancesM.length > 0 && !distancesM.some(isValidDistance)) ||
    !isValidInclination(inclinationDeg) ||
    !isValidAzimuth(azimuthDeg)
  );
}

/** Parses the text between `$` and `*`. Returns null unless it is a valid measurement. */
export function parseNmeaSentence(body: string): InstrumentReading | null {
  const [talker, type, ...fields] = body.split(',');
  const hasTrailingComma = fields.length % 2 === 1 && body.endsWith(',');
  if (hasTrailingComma) fields.pop();

  const sentenceType = SENTENCE_TYPES.find(
    ({ header, layout }) => header === `${talker},${type}` && fields.length === layout.length * 2,
  );
  const reading = sentenceType && parseFields(fields, sentenceType.layout);
  if (!reading || hasFailed(reading)) return null;

  // A Haglöf sends 0.0 when no diameter was measured.
  if (reading.diameterCm === 0) delete reading.diameterCm;
  if (type === 'ML') reading.isMissingLine = true;
  return reading;
}

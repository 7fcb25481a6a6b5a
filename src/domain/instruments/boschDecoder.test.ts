import fc from 'fast-check';

import { computeBoschCrc, createBoschDecoder } from './boschDecoder';
import { decodeAtEveryChunkSize, flipEachBit, matchReading } from './testing/decoding';
import { BOSCH_DISTANCES, BOSCH_NON_DISTANCES } from './testing/deviceFrames';

const EVENT = Buffer.from('c0551006004c00a392f23f0000000000000000a0', 'hex');
const EVENT_READING = matchReading({ slopeDistanceM: 1.8951 });
const OTHER_EVENT = Buffer.from('c055100600dc01cccc3c3f0000000000000000d2', 'hex');

const decodeParts = (...parts: Uint8Array[]) =>
  createBoschDecoder().decodeChunk(Buffer.concat(parts));

function appendCrc(hex: string) {
  const bytes = Buffer.from(hex, 'hex');
  return Uint8Array.of(...bytes, computeBoschCrc(bytes));
}

it.each(BOSCH_DISTANCES)('decodes %s as %d m at every chunk size', (hex, slopeDistanceM) => {
  for (const readings of decodeAtEveryChunkSize(createBoschDecoder, Buffer.from(hex, 'hex'))) {
    expect(readings).toEqual([matchReading({ slopeDistanceM })]);
  }
});

it.each(BOSCH_NON_DISTANCES)('returns nothing for the %s %s', (_description, hex) => {
  expect(decodeAtEveryChunkSize(createBoschDecoder, Buffer.from(hex, 'hex')).flat()).toEqual([]);
});

it.each([
  ['an event in another mode', 'c055100a004c00a392f23f0000000000000000'],
  ['an event whose distance is NaN', 'c0551006004c000000c07f0000000000000000'],
  ['a sync reply that repeats the last distance', '001006004c00a392f23f0000000000000000'],
])('returns nothing for %s', (_description, hex) => {
  expect(decodeParts(appendCrc(hex))).toEqual([]);
});

it('drops an event whose counter it has seen', () => {
  expect(decodeParts(EVENT, OTHER_EVENT, EVENT)).toHaveLength(2);
});

it('keeps an equal distance with a new counter', () => {
  expect(decodeParts(EVENT, appendCrc('c0551006004d00a392f23f0000000000000000'))).toHaveLength(2);
});

it('keeps a distance whose counter a status event has used', () => {
  const statusEvent = appendCrc('c0551002004c00000000000000000000000000');

  expect(decodeParts(statusEvent, EVENT)).toEqual([EVENT_READING]);
});

it('returns nothing when any one bit of an event is inverted', () => {
  expect(flipEachBit(EVENT).flatMap((bytes) => decodeParts(bytes))).toEqual([]);
});

it('decodes only the event that follows a truncated one', () => {
  for (let length = 1; length < OTHER_EVENT.length; length += 1) {
    expect(decodeParts(OTHER_EVENT.subarray(0, length), EVENT)).toEqual([EVENT_READING]);
  }
});

it('decodes the event that follows arbitrary noise', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (noise) => {
    expect(decodeParts(noise, EVENT)).toEqual([EVENT_READING]);
  });

  fc.assert(property, { seed: 1 });
});

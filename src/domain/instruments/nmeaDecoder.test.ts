import fc from 'fast-check';

import { computeNmeaChecksum, createNmeaDecoder } from './nmeaDecoder';
import { decodeAtEveryChunkSize, flipEachBit, matchReading } from './testing/decoding';
import { NMEA_MEASUREMENTS, NMEA_MISPRINTS, NMEA_NON_MEASUREMENTS } from './testing/deviceFrames';

const HEIGHT_SENTENCE = '$PLTIT,HT,5.50,M*36';

const decodeText = (text: string) => createNmeaDecoder().decodeChunk(Buffer.from(text));
const decodeBody = (body: string) => decodeText(`$${body}*${computeNmeaChecksum(body)}`);

it.each(NMEA_MEASUREMENTS)('decodes %j at every chunk size', (sentence, expected) => {
  for (const readings of decodeAtEveryChunkSize(createNmeaDecoder, Buffer.from(sentence))) {
    expect(readings).toEqual([matchReading(expected)]);
  }
});

it.each([...NMEA_MISPRINTS, ...NMEA_NON_MEASUREMENTS])('returns nothing for %j', (sentence) => {
  expect(decodeAtEveryChunkSize(createNmeaDecoder, Buffer.from(sentence)).flat()).toEqual([]);
});

it('decodes several sentences in one chunk', () => {
  const stream = NMEA_MEASUREMENTS.map(([sentence]) => sentence).join('\r\n$OK\r\n');

  expect(decodeText(stream)).toHaveLength(NMEA_MEASUREMENTS.length);
});

it('accepts a comma before the checksum', () => {
  expect(decodeBody('PLTIT,HT,5.50,M,')).toEqual([{ heightM: 5.5 }]);
});

it('accepts a Haglöf sentence without the diameter fields', () => {
  expect(decodeBody('PHGF,HVV,2.2,M,257.4,D,0.6,D,2.2,M,1.4,M,')).toMatchObject([{ heightM: 1.4 }]);
});

it('keeps a second decimal that cannot be a quality flag', () => {
  expect(decodeBody('PLTIT,HT,24.67,M')).toEqual([{ heightM: 24.67 }]);
});

it.each([
  ['an angle in percent', 'PLTIT,HV,11.80,M,0.00,D,3.70,%,11.80,M'],
  ['an unknown length unit', 'PLTIT,HV,11.80,I,0.00,D,3.70,D,11.80,I'],
  ['a length without a unit', 'PLTIT,HT,5.50,'],
  ['zero distances', 'PLTIT,HV,0.00,M,0.00,D,3.70,D,0.00,M'],
  ['filler distances', 'PLTIT,HV,9999.99,M,0.00,D,3.70,D,9999.99,M'],
  ['an inclination over 90°', 'PLTIT,HV,11.80,M,0.00,D,93.70,D,11.80,M'],
  ['an error code for a number', 'PLTIT,HT,E01,M'],
  ['only empty fields', 'PLTIT,HV,,,,,,,,'],
  ['a missing field', 'PLTIT,HV,11.80,M,3.70,D,11.80,M'],
  ['another sentence type', 'PHGF,GPS,2.2,M,257.4,D,0.6,D,2.2,M,1.4,M,'],
])('returns nothing for a sentence with %s', (_description, body) => {
  expect(decodeBody(body)).toEqual([]);
});

it('returns nothing when any one bit of a sentence is inverted', () => {
  const corruptions = flipEachBit(Buffer.from('$PLTIT,HV,11.80,M,0.00,D,3.70,D,11.80,M*63'));

  expect(corruptions.flatMap((bytes) => createNmeaDecoder().decodeChunk(bytes))).toEqual([]);
});

it('decodes the sentence that follows a truncated one', () => {
  for (let length = 1; length < HEIGHT_SENTENCE.length; length += 1) {
    expect(decodeText(HEIGHT_SENTENCE.slice(0, length) + HEIGHT_SENTENCE)).toHaveLength(1);
  }
});

it('decodes the sentence that follows arbitrary noise', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (noise) => {
    const bytes = Buffer.concat([noise, Buffer.from(HEIGHT_SENTENCE)]);
    expect(createNmeaDecoder().decodeChunk(bytes)).toEqual([{ heightM: 5.5 }]);
  });

  fc.assert(property, { seed: 1 });
});

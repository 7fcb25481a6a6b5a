import { UNIT_FORMATTERS } from '@/domain/units';

import { computePhoneAttitude, getPhotoGuidance } from './photoSet';

const UPRIGHT = { x: 0, y: -9.8, z: 0 };

it.each([
  ['upright', UPRIGHT, [0, 1, 0]],
  ['aimed 30° down', { x: 0, y: -8.487, z: -4.9 }, [0, 0.866, 0.5]],
  ['rolled 30° clockwise', { x: 4.9, y: -8.487, z: 0 }, [0.5, 0.866, 0]],
])('gives gravity in image axes for a phone that is %s', (_, sample, expectedGravity) => {
  expect(computePhoneAttitude([sample])?.gravity).toEqual(
    expectedGravity.map((component) => expect.closeTo(component, 3)),
  );
});

it.each([
  ['in landscape', { x: 9.8, y: 0, z: 0 }],
  ['upside down', { x: 0, y: 9.8, z: 0 }],
  ['flat', { x: 0, y: 0, z: -9.8 }],
])('is not upright when the phone is %s', (_, sample) => {
  expect(computePhoneAttitude([sample])?.isUpright).toBe(false);
});

it('is not steady while the samples differ by 6°', () => {
  expect(computePhoneAttitude([UPRIGHT, { ...UPRIGHT, z: 1 }])?.isSteady).toBe(false);
});

it.each([
  ['Start north of the trunk', 0, 0],
  ['Half a step to the right', 29, 29],
  ['Retake photo 12', 29, 11],
  ['Back where you started?', 30, 30],
  ['The set is full', 48, 48],
])('says "%s" for photoCount %d and nextPhotoIndex %d', (expected, photoCount, nextPhotoIndex) => {
  const status = { photoCount, nextPhotoIndex, attitude: null };

  expect(getPhotoGuidance(status, UNIT_FORMATTERS.metric).title).toBe(expected);
});

import { createLas, readScanFile } from '@/domain/pointCloud/testing/scanFiles';
import { runTaskSync } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { parseLas } from './parseLas';

const UTM_POINTS: Vector3[] = [
  [626_481.123, 5_834_299.457, 61.001],
  [626_481.124, 5_834_299.458, 83.25],
];

it.each([2, 3, 4] as const)(
  'keeps the millimetres of map coordinates in LAS 1.%i',
  (minorVersion) => {
    expect(readScanFile(createLas(UTM_POINTS, { minorVersion })).points).toEqual(UTM_POINTS);
  },
);

it.each([
  ['16-bit', [65_535, 32_768, 0], [255, 128, 0]],
  ['8-bit', [255, 128, 0], [255, 128, 0]],
  ['unset', [0, 0, 0], null],
])('reads %s colours', (_, color, expected) => {
  expect(readScanFile(createLas([UTM_POINTS[0]], { color })).colors).toEqual(expected);
});

it.each([
  ['WKT in US survey feet', 'UNIT["US survey foot",0.3048006096]', true],
  ['a GeoTIFF key for feet', '\x04\x0c\x00\x00\x01\x00\x2a\x23', true],
  ['WKT in metres', 'UNIT["metre",1]', false],
])('reads the unit from %s', (_, metadata, expected) => {
  expect(runTaskSync(parseLas(createLas(UTM_POINTS, { metadata }))).isInFeet).toBe(expected);
});

it.each([
  ['compressedLas', 'a LAZ file', createLas([], { pointFormat: 130, declaredPointCount: 900 })],
  ['tooManyPoints', '5,000,001 points', createLas([], { declaredPointCount: 5_000_001 })],
  ['truncated', 'missing records', createLas(UTM_POINTS, { declaredPointCount: 3 })],
  ['truncated', 'half a header', createLas(UTM_POINTS).subarray(0, 100)],
])('throws %s for %s', (code, _, file) => {
  expect(() => readScanFile(file)).toThrow(expect.objectContaining({ code }));
});

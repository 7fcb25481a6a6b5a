import { createLas, readScanFile } from '@/domain/pointCloud/testing/scanFiles';
import type { Vector3 } from '@/domain/vector3';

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

const GEOGRAPHIC_WKT = 'GEOGCS["NAD83",UNIT["degree",0.0174532925]]';
const UTM_WKT = `PROJCS["UTM zone 10N",${GEOGRAPHIC_WKT},UNIT["metre",1]]`;
const METRE_GEO_KEY = '\x04\x0c\x00\x00\x01\x00\x29\x23';

it.each([
  ['WKT in metres', UTM_WKT, 'm'],
  ['WKT in feet', `PROJCS["Oregon",${GEOGRAPHIC_WKT},UNIT["US survey foot",0.3048006]]`, 'ft'],
  [
    'WKT 2 in feet',
    'PROJCRS["Oregon",ELLIPSOID["GRS 1980",LENGTHUNIT["metre",1]],LENGTHUNIT["foot",0.3048]]',
    'ft',
  ],
  ['a GeoTIFF key for metres', METRE_GEO_KEY, 'm'],
  ['a GeoTIFF key for feet', '\x04\x0c\x00\x00\x01\x00\x2a\x23', 'ft'],
  ['no coordinate system', '', undefined],
])('reads statedUnit from %s', (_, metadata, expected) => {
  expect(readScanFile(createLas(UTM_POINTS, { metadata })).statedUnit).toBe(expected);
});

it.each([
  ['WKT', `COMPD_CS["UTM + NAVD88",${UTM_WKT},VERT_CS["NAVD88",UNIT["foot",0.3048]]]`],
  ['GeoTIFF keys', `${METRE_GEO_KEY}\x03\x10\x00\x00\x01\x00\x2a\x23`],
])('with %s, converts heights in feet to the metres of x and y', (_, metadata) => {
  expect(readScanFile(createLas([[5, 5_800_007, 110]], { metadata })).points).toEqual([
    [5, 5_800_007, 33.528],
  ]);
});

it.each([
  ['compressedLas', 'a LAZ file', createLas([], { pointFormat: 130, declaredPointCount: 900 })],
  ['tooManyPoints', '5,000,001 points', createLas([], { declaredPointCount: 5_000_001 })],
  ['invalidHeader', 'points that start inside the header', createLas(UTM_POINTS).fill(0, 96, 100)],
  ['truncated', 'missing records', createLas(UTM_POINTS, { declaredPointCount: 3 })],
  ['truncated', 'half a header', createLas(UTM_POINTS).subarray(0, 100)],
])('throws %s for %s', (code, _, file) => {
  expect(() => readScanFile(file)).toThrow(expect.objectContaining({ code }));
});

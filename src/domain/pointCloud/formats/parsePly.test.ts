import {
  createBinaryPly,
  createPlyHeader,
  readScanFile,
} from '@/domain/pointCloud/testing/scanFiles';
import { runTaskSync } from '@/domain/task';

import type { ScalarType } from './binaryRecords';
import { writeStoredPly } from './writeStoredPly';

const XYZ = ['property float x', 'property float y', 'property float z'];
const FACES = ['element face 1', 'property list uchar int vertex_indices'];
const ONE_POINT = [1, 2, 3].map((value): [ScalarType, number] => ['Float32', value]);

it.each(['little', 'big'] as const)('reads %s-endian vertices', (byteOrder) => {
  const file = createBinaryPly(byteOrder, ['element vertex 1', ...XYZ], ONE_POINT);

  expect(readScanFile(file).points).toEqual([[1, 2, 3]]);
});

it('reads properties of any order and type', () => {
  const properties = [
    'uchar blue',
    'double z',
    'float nx',
    'short x',
    'uchar red',
    'int y',
    'uchar green',
  ];
  const file = createBinaryPly(
    'little',
    ['element vertex 1', ...properties.map((property) => `property ${property}`)],
    [
      ['Uint8', 30],
      ['Float64', 3.5],
      ['Float32', 0.7],
      ['Int16', -1],
      ['Uint8', 10],
      ['Int32', 2],
      ['Uint8', 20],
    ],
  );

  expect(readScanFile(file)).toEqual({ points: [[-1, 2, 3.5]], colors: [10, 20, 30] });
});

it('skips an element that precedes the vertices', () => {
  const lines = ['element camera 1', 'property double focal', 'element vertex 1', ...XYZ];
  const file = createBinaryPly('little', lines, [['Float64', 9], ...ONE_POINT]);

  expect(readScanFile(file).points).toEqual([[1, 2, 3]]);
});

it('ignores the faces of an ASCII mesh', () => {
  const file = `${createPlyHeader('ascii', ['element vertex 1', ...XYZ, ...FACES])}1 2 3\n3 0 0 0\n`;

  expect(readScanFile(file).points).toEqual([[1, 2, 3]]);
});

it('counts an ASCII vertex without a return toward the declared vertices', () => {
  const header = createPlyHeader('ascii', ['element vertex 2', ...XYZ, ...FACES]);

  expect(readScanFile(`${header}nan nan nan\n1 2 3\n3 0 0 0\n`).points).toEqual([[1, 2, 3]]);
});

it.each([
  ['comment Units: millimeters', 'mm'],
  ['comment voxel size 5 mm', undefined],
])('for "%s", sets statedUnit to %s', (comment, expected) => {
  const file = createBinaryPly('little', [comment, 'element vertex 1', ...XYZ], ONE_POINT);

  expect(readScanFile(file).statedUnit).toBe(expected);
});

it.each(['\r\n', '\r'])('reads an ASCII file with the line break %j', (lineBreak) => {
  const file = `${createPlyHeader('ascii', ['element vertex 1', ...XYZ])}1 2 3\n`;

  expect(readScanFile(file.replaceAll('\n', lineBreak)).points).toEqual([[1, 2, 3]]);
});

it('reads back what writeStoredPly wrote', () => {
  const cloud = {
    positions: new Float32Array([0.5, -1.25, 20]),
    colors: new Uint8Array([9, 8, 7]),
  };

  expect(readScanFile(runTaskSync(writeStoredPly(cloud)))).toEqual({
    points: [[0.5, -1.25, 20]],
    colors: [9, 8, 7],
    statedUnit: 'm',
  });
});

it.each([
  [
    'truncated',
    'a short binary body',
    createBinaryPly('little', ['element vertex 2', ...XYZ], ONE_POINT),
  ],
  [
    'truncated',
    'a short ASCII body',
    `${createPlyHeader('ascii', ['element vertex 2', ...XYZ])}1 2 3\n`,
  ],
  ['truncated', 'a header without its end', 'ply\nformat ascii 1.0\nelement ver'],
  [
    'tooManyPoints',
    '5,000,001 vertices',
    createPlyHeader('ascii', ['element vertex 5000001', ...XYZ]),
  ],
  [
    'invalidHeader',
    'vertices without z',
    createPlyHeader('ascii', ['element vertex 1', ...XYZ.slice(0, 2)]),
  ],
])('throws %s for %s', (code, _, file) => {
  expect(() => readScanFile(file)).toThrow(expect.objectContaining({ code }));
});

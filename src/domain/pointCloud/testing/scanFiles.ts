import { encodeAscii } from '@/domain/pointCloud/formats/ascii';
import { SCALAR_SIZES_BYTES, type ScalarType } from '@/domain/pointCloud/formats/binaryRecords';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTaskSync } from '@/domain/task';
import { addVectors, type Vector3 } from '@/domain/vector3';

import { listPositions } from './clouds';

/** Parses `content` and returns its points in the file's coordinates, to 0.1 mm. */
export function readScanFile(content: Uint8Array | string) {
  const bytes = typeof content === 'string' ? encodeAscii(content) : content;
  const { cloud, offset, statedUnit } = runTaskSync(parseScanFile(bytes));
  const points = listPositions(cloud).map((position) =>
    addVectors(position, offset).map((value) => Number(value.toFixed(4))),
  );
  return { points, colors: cloud.colors && Array.from(cloud.colors), statedUnit };
}

export function createPlyHeader(encoding: string, lines: string[]) {
  return ['ply', `format ${encoding} 1.0`, ...lines, 'end_header\n'].join('\n');
}

/** Returns a binary PLY that, like most, does not state its unit. */
export function createUnlabelledPly({ positions }: PointCloud) {
  const header = createPlyHeader('binary_little_endian', [
    `element vertex ${positions.length / 3}`,
    ...['x', 'y', 'z'].map((axis) => `property float ${axis}`),
  ]);
  const bytes = new Uint8Array(header.length + positions.byteLength);
  bytes.set(encodeAscii(header));
  bytes.set(new Uint8Array(positions.buffer), header.length);
  return bytes;
}

export function createBinaryPly(
  byteOrder: 'little' | 'big',
  headerLines: string[],
  values: [ScalarType, number][],
) {
  const body = values.flatMap(([type, value]) => {
    const view = new DataView(new ArrayBuffer(SCALAR_SIZES_BYTES[type]));
    view[`set${type}`](0, value, byteOrder === 'little');
    return [...new Uint8Array(view.buffer)];
  });
  return Uint8Array.from([
    ...encodeAscii(createPlyHeader(`binary_${byteOrder}_endian`, headerLines)),
    ...body,
  ]);
}

interface LasOptions {
  minorVersion?: 2 | 3 | 4;
  pointFormat?: number;
  declaredPointCount?: number;
  color?: number[];
  /** The content of the variable-length records. */
  metadata?: string;
}

/** Writes point format 2, or 7 for LAS 1.4, at millimetre scale and with offsets for y and z. */
export function createLas(points: Vector3[], options: LasOptions = {}) {
  const {
    minorVersion = 2,
    declaredPointCount = points.length,
    color = [0, 0, 0],
    metadata = '',
  } = options;
  const headerSize = { 2: 227, 3: 235, 4: 375 }[minorVersion] + metadata.length;
  const [pointFormat, recordSize, countOffset] = minorVersion === 4 ? [7, 36, 247] : [2, 26, 107];
  const offsets = [0, 5_800_000, 100];
  const bytes = new Uint8Array(headerSize + points.length * recordSize);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeAscii('LASF'));
  bytes.set(encodeAscii(metadata), headerSize - metadata.length);
  bytes.set([1, minorVersion], 24);
  view.setUint32(96, headerSize, true);
  view.setUint8(104, options.pointFormat ?? pointFormat);
  view.setUint16(105, recordSize, true);
  view.setUint32(countOffset, declaredPointCount, true);
  for (const axis of [0, 1, 2]) {
    view.setFloat64(131 + 8 * axis, 0.001, true);
    view.setFloat64(155 + 8 * axis, offsets[axis], true);
    for (const [index, point] of points.entries()) {
      const start = headerSize + index * recordSize;
      view.setInt32(start + 4 * axis, Math.round((point[axis] - offsets[axis]) * 1000), true);
      view.setUint16(start + recordSize - 6 + 2 * axis, color[axis], true);
    }
  }
  return bytes;
}

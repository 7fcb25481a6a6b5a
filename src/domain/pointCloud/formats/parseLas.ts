import { ScanError } from '@/domain/pointCloud/scanError';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import { addVectors, type Vector3 } from '@/domain/vector3';

import {
  checkRecordsFit,
  readBinaryRecords,
  sampleField,
  type RecordField,
  type RecordLayout,
} from './binaryRecords';
import { readCoordinateSystemUnits } from './lasCoordinateSystem';
import { checkPointCount } from './limits';
import type { StatedUnits } from './statedUnits';

/** Byte offsets in the public header block of ASPRS LAS 1.4, which extends that of 1.2. */
const HEADER_OFFSETS = {
  minorVersion: 25,
  pointDataOffset: 96,
  pointFormat: 104,
  recordSize: 105,
  legacyPointCount: 107,
  scale: 131,
  offset: 155,
  pointCount: 247,
};
const HEADER_SIZE_BYTES = 227;
const LAS_14_HEADER_SIZE_BYTES = 375;
const MIN_RECORD_SIZE_BYTES = 20;
/** LASzip sets the high bits of the point format. */
const COMPRESSION_BITS = 0b1100_0000;
const COLOR_OFFSETS_BY_POINT_FORMAT: Record<number, number | undefined> = {
  2: 20,
  3: 28,
  5: 28,
  7: 30,
  8: 30,
  10: 30,
};
const COLOR_SIZE_BYTES = 6;

function readVector(view: DataView, byteOffset: number): Vector3 {
  const [x, y, z] = [0, 8, 16].map((delta) => view.getFloat64(byteOffset + delta, true));
  return [x, y, z];
}

function checkHeaderFits(view: DataView, headerSizeBytes: number): void {
  if (view.byteLength >= headerSizeBytes) return;
  throw new ScanError(
    'truncated',
    `the LAS header needs ${headerSizeBytes} bytes, got ${view.byteLength}`,
  );
}

function readPointCount(view: DataView): number {
  const legacyPointCount = view.getUint32(HEADER_OFFSETS.legacyPointCount, true);
  if (legacyPointCount > 0 || view.getUint8(HEADER_OFFSETS.minorVersion) < 4) {
    return legacyPointCount;
  }
  checkHeaderFits(view, LAS_14_HEADER_SIZE_BYTES);
  const lowWord = view.getUint32(HEADER_OFFSETS.pointCount, true);
  return lowWord + view.getUint32(HEADER_OFFSETS.pointCount + 4, true) * 2 ** 32;
}

function readPositionLayout(view: DataView): RecordLayout {
  const recordSizeBytes = view.getUint16(HEADER_OFFSETS.recordSize, true);
  const scales = readVector(view, HEADER_OFFSETS.scale);
  const byteOffset = view.getUint32(HEADER_OFFSETS.pointDataOffset, true);
  const isValid =
    byteOffset >= HEADER_SIZE_BYTES &&
    recordSizeBytes >= MIN_RECORD_SIZE_BYTES &&
    scales.every((scale) => scale > 0);
  if (!isValid) {
    throw new ScanError(
      'invalidHeader',
      `LAS header has pointDataOffset ${byteOffset}, recordSizeBytes ${recordSizeBytes} and scales ${scales.join(', ')}`,
    );
  }
  return {
    byteOffset,
    recordSizeBytes,
    pointCount: readPointCount(view),
    isLittleEndian: true,
    positionFields: scales.map((scale, axis) => ({ type: 'Int32', byteOffset: axis * 4, scale })),
    colorFields: [],
  };
}

/** The format asks for 16-bit channels, but many writers store 8-bit values or only zeros. */
function findColorFields(view: DataView, layout: RecordLayout): RecordField[] {
  const colorOffset = COLOR_OFFSETS_BY_POINT_FORMAT[view.getUint8(HEADER_OFFSETS.pointFormat)];
  if (!colorOffset || colorOffset + COLOR_SIZE_BYTES > layout.recordSizeBytes) return [];
  const fields = [0, 2, 4].map((delta): RecordField => ({
    type: 'Uint16',
    byteOffset: colorOffset + delta,
    scale: 1,
  }));
  const maxValue = Math.max(...fields.flatMap((field) => sampleField(view, layout, field)));
  if (maxValue <= 0) return [];
  return maxValue > 255 ? fields.map((field) => ({ ...field, scale: 1 / 256 })) : fields;
}

/** Reads the units of a LAS or LAZ file whose header is complete. */
export function readLasUnits(bytes: Uint8Array): StatedUnits {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const pointDataOffset = view.getUint32(HEADER_OFFSETS.pointDataOffset, true);
  return readCoordinateSystemUnits(bytes.subarray(0, pointDataOffset));
}

export function* parseLas(bytes: Uint8Array): Task<ParsedScan> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  checkHeaderFits(view, HEADER_SIZE_BYTES);
  const layout = readPositionLayout(view);
  checkPointCount(layout.pointCount);
  const pointFormat = view.getUint8(HEADER_OFFSETS.pointFormat);
  if (pointFormat & COMPRESSION_BITS) {
    throw new ScanError('compressedLas', `pointFormat ${pointFormat} is LASzip-compressed`);
  }
  checkRecordsFit(view, layout);
  const colorFields = findColorFields(view, layout);
  const { cloud, offset } = yield* readBinaryRecords(view, { ...layout, colorFields });
  return { cloud, offset: addVectors(offset, readVector(view, HEADER_OFFSETS.offset)) };
}

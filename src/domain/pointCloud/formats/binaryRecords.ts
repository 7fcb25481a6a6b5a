import { forEachChunk } from '@/domain/pointCloud/chunks';
import { ScanError } from '@/domain/pointCloud/scanError';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { chooseCoordinateOffset, OFFSET_SAMPLE_COUNT } from './coordinateOffset';
import { checkPointCount } from './limits';

export const SCALAR_SIZES_BYTES = {
  Int8: 1,
  Uint8: 1,
  Int16: 2,
  Uint16: 2,
  Int32: 4,
  Uint32: 4,
  Float32: 4,
  Float64: 8,
};

export type ScalarType = keyof typeof SCALAR_SIZES_BYTES;

export interface RecordField {
  type: ScalarType;
  /** From the start of the record. */
  byteOffset: number;
  /** Converts the stored value to a coordinate, or to a colour channel from 0 to 255. */
  scale: number;
}

/** A table with one fixed-size record per point, as binary PLY and LAS files hold. */
export interface RecordLayout {
  byteOffset: number;
  recordSizeBytes: number;
  pointCount: number;
  isLittleEndian: boolean;
  /** x, y and z. */
  positionFields: RecordField[];
  /** Red, green and blue, or empty. */
  colorFields: RecordField[];
}

export function checkRecordsFit(view: DataView, layout: RecordLayout): void {
  const endOffset = layout.byteOffset + layout.pointCount * layout.recordSizeBytes;
  if (endOffset <= view.byteLength) return;
  throw new ScanError(
    'truncated',
    `${layout.pointCount} points need ${endOffset} bytes, got ${view.byteLength}`,
  );
}

/** Returns the values of `field` in a few records spread over the table. */
export function sampleField(view: DataView, layout: RecordLayout, field: RecordField): number[] {
  const sampleCount = Math.min(OFFSET_SAMPLE_COUNT, layout.pointCount);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const pointIndex = Math.floor((sampleIndex * layout.pointCount) / sampleCount);
    const byteOffset = layout.byteOffset + pointIndex * layout.recordSizeBytes + field.byteOffset;
    return view[`get${field.type}`](byteOffset, layout.isLittleEndian) * field.scale;
  });
}

export function* readBinaryRecords(view: DataView, layout: RecordLayout): Task<ParsedScan> {
  const { pointCount, positionFields, colorFields } = layout;
  checkPointCount(pointCount);
  checkRecordsFit(view, layout);
  const offset = chooseCoordinateOffset(
    positionFields.map((field) => sampleField(view, layout, field)),
  );
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const positions = new Float32Array(pointCount * 3);
  const colors = new Uint8Array(pointCount * colorFields.length);

  function copyFields(
    fields: RecordField[],
    fieldOffsets: number[],
    target: Float32Array | Uint8Array,
    start: number,
    end: number,
  ): void {
    const { recordSizeBytes, isLittleEndian } = layout;
    for (const [component, { type, byteOffset, scale }] of fields.entries()) {
      const readValue = view[`get${type}`].bind(view);
      const fieldOffset = fieldOffsets[component];
      const needsConversion = scale !== 1 || fieldOffset !== 0;
      const endIndex = end * 3;
      let cursor = layout.byteOffset + start * recordSizeBytes + byteOffset;
      for (let index = start * 3 + component; index < endIndex; index += 3) {
        const value = readValue(cursor, isLittleEndian);
        target[index] = needsConversion ? value * scale - fieldOffset : value;
        cursor += recordSizeBytes;
      }
    }
  }

  /** Most colours are stored as they are used, and indexing is faster than a `DataView` call. */
  function copyColorBytes(start: number, end: number): void {
    const { recordSizeBytes } = layout;
    const [red, green, blue] = colorFields.map(({ byteOffset }) => byteOffset);
    let cursor = layout.byteOffset + start * recordSizeBytes;
    for (let index = start * 3; index < end * 3; index += 3, cursor += recordSizeBytes) {
      colors[index] = bytes[cursor + red];
      colors[index + 1] = bytes[cursor + green];
      colors[index + 2] = bytes[cursor + blue];
    }
  }

  const hasByteColors =
    colorFields.length > 0 &&
    colorFields.every(({ type, scale }) => type === 'Uint8' && scale === 1);
  yield* forEachChunk(pointCount, (start, end) => {
    copyFields(positionFields, offset, positions, start, end);
    if (hasByteColors) copyColorBytes(start, end);
    else copyFields(colorFields, [0, 0, 0], colors, start, end);
  });
  return { cloud: { positions, colors: colorFields.length > 0 ? colors : null }, offset };
}

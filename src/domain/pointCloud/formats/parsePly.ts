import { sum } from 'd3-array';

import { ScanError } from '@/domain/pointCloud/scanError';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import {
  readBinaryRecords,
  SCALAR_SIZES_BYTES,
  type RecordField,
  type ScalarType,
} from './binaryRecords';
import { checkPointCount } from './limits';
import { parsePlyHeader, type PlyElement, type PlyHeader } from './plyHeader';
import { findNamedColumns, readTextRecords, type PointColumns } from './textRecords';

/** Floating-point channels run from 0 to 1. Types not listed here run from 0 to 255. */
const COLOR_SCALES: Partial<Record<ScalarType, number>> = {
  Uint16: 1 / 256,
  Float32: 255,
  Float64: 255,
};

function findVertexColumns({ properties, hasListProperty }: PlyElement): PointColumns {
  const names = properties.map(({ name }) => name);
  const positionColumns = findNamedColumns(names, [/^x$/, /^y$/, /^z$/]);
  if (positionColumns.length === 0 || hasListProperty) {
    throw new ScanError(
      'invalidHeader',
      `vertex properties must be scalars that include x, y and z, got ${names.join(', ')}`,
    );
  }
  const colorColumns = findNamedColumns(names, [/^r$|red$/, /^g$|green$/, /^b$|blue$/]);
  const colorType = colorColumns.length > 0 ? properties[colorColumns[0]].type : 'Uint8';
  return { positionColumns, colorColumns, colorScale: COLOR_SCALES[colorType] ?? 1 };
}

function getSizeBytes(properties: PlyElement['properties']): number {
  return sum(properties, ({ type }) => SCALAR_SIZES_BYTES[type]);
}

function readBinaryVertices(bytes: Uint8Array, header: PlyHeader): Task<ParsedScan> {
  const { vertexElement, leadingElements } = header;
  if (leadingElements.some(({ hasListProperty }) => hasListProperty)) {
    throw new ScanError('invalidHeader', 'an element with a list property precedes the vertices');
  }
  const { properties } = vertexElement;
  const { positionColumns, colorColumns, colorScale } = findVertexColumns(vertexElement);
  const createField = (column: number, scale: number): RecordField => ({
    type: properties[column].type,
    byteOffset: getSizeBytes(properties.slice(0, column)),
    scale,
  });
  const leadingSizeBytes = sum(
    leadingElements,
    (element) => element.count * getSizeBytes(element.properties),
  );
  return readBinaryRecords(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    byteOffset: header.sizeBytes + leadingSizeBytes,
    recordSizeBytes: getSizeBytes(properties),
    pointCount: vertexElement.count,
    isLittleEndian: header.encoding === 'binary_little_endian',
    positionFields: positionColumns.map((column) => createField(column, 1)),
    colorFields: colorColumns.map((column) => createField(column, colorScale)),
  });
}

function readAsciiVertices(bytes: Uint8Array, header: PlyHeader): Task<ParsedScan> {
  return readTextRecords(bytes, {
    ...findVertexColumns(header.vertexElement),
    delimiter: ' ',
    leadingLineCount: header.lineCount + sum(header.leadingElements, ({ count }) => count),
    pointCount: header.vertexElement.count,
  });
}

/** Reads the vertices of a point cloud or a mesh. Faces are ignored. */
export function* parsePly(bytes: Uint8Array): Task<ParsedScan> {
  const header = parsePlyHeader(bytes);
  checkPointCount(header.vertexElement.count);
  const readVertices = header.encoding === 'ascii' ? readAsciiVertices : readBinaryVertices;
  return { ...(yield* readVertices(bytes, header)), statedUnit: header.statedUnit };
}

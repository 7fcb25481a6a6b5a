import type { ScanUnit } from '@/domain/pointCloud/normalise/orientation';
import { ScanError } from '@/domain/pointCloud/scanError';

import { decodeAscii } from './ascii';
import type { ScalarType } from './binaryRecords';
import { parseUnitName } from './statedUnits';

const ENCODINGS = ['ascii', 'binary_little_endian', 'binary_big_endian'] as const;
const MAX_HEADER_SIZE_BYTES = 16_384;
const END_OF_HEADER = /^[ \t]*end_header[ \t]*\r?\n/im;
/** Matches `comment units: mm` and the comment of a stored scan. */
const UNIT_COMMENT = /^comment +(?:units?[ :=]+|windfirm scan \d+: )(\w+)/im;

const SCALAR_TYPES: Record<string, ScalarType | undefined> = {
  char: 'Int8',
  int8: 'Int8',
  uchar: 'Uint8',
  uint8: 'Uint8',
  short: 'Int16',
  int16: 'Int16',
  ushort: 'Uint16',
  uint16: 'Uint16',
  int: 'Int32',
  int32: 'Int32',
  uint: 'Uint32',
  uint32: 'Uint32',
  float: 'Float32',
  float32: 'Float32',
  double: 'Float64',
  float64: 'Float64',
};

export interface PlyElement {
  name: string;
  count: number;
  /** The scalar properties, in file order. */
  properties: { name: string; type: ScalarType }[];
  /** A list, such as a face's vertex indices, gives the records a variable size. */
  hasListProperty: boolean;
}

export interface PlyHeader {
  encoding: (typeof ENCODINGS)[number];
  sizeBytes: number;
  lineCount: number;
  statedUnit?: ScanUnit;
  vertexElement: PlyElement;
  /** The elements whose records come before the vertices. */
  leadingElements: PlyElement[];
}

function createHeaderError(line: string): ScanError {
  return new ScanError('invalidHeader', `invalid PLY header line "${line}"`);
}

function parseElements(lines: string[]): PlyElement[] {
  const elements: PlyElement[] = [];
  for (const line of lines) {
    const [keyword, ...words] = line.split(/\s+/);
    if (keyword === 'element') {
      const [name, countText] = words;
      if (!/^\d+$/.test(countText)) throw createHeaderError(line);
      elements.push({ name, count: Number(countText), properties: [], hasListProperty: false });
    } else if (keyword === 'property') {
      const [typeName, name] = words;
      const element = elements.at(-1);
      const type = SCALAR_TYPES[typeName];
      if (element && typeName === 'list') element.hasListProperty = true;
      else if (element && type && name) element.properties.push({ name, type });
      else throw createHeaderError(line);
    }
  }
  return elements;
}

export function parsePlyHeader(bytes: Uint8Array): PlyHeader {
  const rawText = decodeAscii(bytes.subarray(0, MAX_HEADER_SIZE_BYTES));
  const text = /^ply\r(?!\n)/i.test(rawText) ? rawText.replaceAll('\r', '\n') : rawText;
  const endMatch = END_OF_HEADER.exec(text);
  if (!endMatch) {
    const code = bytes.length < MAX_HEADER_SIZE_BYTES ? 'truncated' : 'invalidHeader';
    throw new ScanError(code, `no end_header line in the first ${text.length} bytes`);
  }
  const lines = text
    .slice(0, endMatch.index)
    .split('\n')
    .map((line) => line.trim().toLowerCase());
  const formatLine = lines.find((line) => line.startsWith('format')) ?? '';
  const encoding = ENCODINGS.find((name) => formatLine.includes(name));
  if (!encoding) throw createHeaderError(formatLine);

  const elements = parseElements(lines);
  const vertexIndex = elements.findIndex(({ name }) => name === 'vertex');
  if (vertexIndex < 0) throw new ScanError('invalidHeader', 'PLY header has no vertex element');
  return {
    encoding,
    sizeBytes: endMatch.index + endMatch[0].length,
    lineCount: lines.length,
    statedUnit: parseUnitName(UNIT_COMMENT.exec(lines.join('\n'))?.[1]),
    vertexElement: elements[vertexIndex],
    leadingElements: elements.slice(0, vertexIndex).filter(({ count }) => count > 0),
  };
}

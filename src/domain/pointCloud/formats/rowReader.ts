const [TAB, LINE_FEED, CARRIAGE_RETURN, SPACE, QUOTE, PLUS, COMMA, MINUS, POINT, ZERO, NINE] =
  Array.from('\t\n\r "+,-.09', (character) => character.charCodeAt(0));
const LOWER_E = 'e'.charCodeAt(0);
const UPPER_E = 'E'.charCodeAt(0);
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const MAX_FIELD_COUNT = 128;

/**
 * Reads numbers straight from the bytes of delimited text. Decoding to strings first would take
 * several times the time and memory.
 */
export interface RowReader {
  readonly bytes: Uint8Array;
  /** A space stands for any run of spaces and tabs. */
  readonly delimiterCode: number;
  /** The fields of the last row read. A field that is not a number is NaN. */
  readonly values: Float64Array;
  byteOffset: number;
  /** The line of the last row read. The first line is 1. */
  lineNumber: number;
}

export function createRowReader(bytes: Uint8Array, delimiter: string): RowReader {
  const hasByteOrderMark = BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  return {
    bytes,
    delimiterCode: delimiter.charCodeAt(0),
    values: new Float64Array(MAX_FIELD_COUNT),
    byteOffset: hasByteOrderMark ? BYTE_ORDER_MARK.length : 0,
    lineNumber: 0,
  };
}

export function hasNextRow(reader: RowReader): boolean {
  return reader.byteOffset < reader.bytes.length;
}

/** Reads a number such as -1.5e3. Returns NaN where there is no digit. */
function readNumber(reader: RowReader, allowsDecimalComma: boolean): number {
  const { bytes } = reader;
  let offset = reader.byteOffset;
  let byte = bytes[offset];
  const sign = byte === MINUS ? -1 : 1;
  if (byte === MINUS || byte === PLUS) byte = bytes[++offset];

  const firstDigitOffset = offset;
  let digits = 0;
  let divisor = 1;
  for (; byte >= ZERO && byte <= NINE; byte = bytes[++offset]) digits = digits * 10 + byte - ZERO;
  const hasIntegerPart = offset > firstDigitOffset;
  if (byte === POINT || (byte === COMMA && allowsDecimalComma)) {
    for (byte = bytes[++offset]; byte >= ZERO && byte <= NINE; byte = bytes[++offset]) {
      digits = digits * 10 + byte - ZERO;
      divisor *= 10;
    }
  }
  reader.byteOffset = offset;
  if (!hasIntegerPart && divisor === 1) return NaN;

  const value = (sign * digits) / divisor;
  if (byte !== LOWER_E && byte !== UPPER_E) return value;
  reader.byteOffset += 1;
  return value * 10 ** readNumber(reader, false);
}

/** Reads one field and stops at the delimiter or line break that ends it. */
function readField(reader: RowReader): number {
  const { bytes, delimiterCode } = reader;
  let isQuoted = bytes[reader.byteOffset] === QUOTE;
  if (isQuoted) reader.byteOffset += 1;
  let value = readNumber(reader, isQuoted || delimiterCode !== COMMA);

  for (; reader.byteOffset < bytes.length; reader.byteOffset += 1) {
    const byte = bytes[reader.byteOffset];
    const isDelimiter = byte === delimiterCode || (byte === TAB && delimiterCode === SPACE);
    if ((isDelimiter && !isQuoted) || byte === LINE_FEED || byte === CARRIAGE_RETURN) break;
    if (byte === QUOTE) isQuoted = false;
    else if (byte !== SPACE && byte !== TAB) value = NaN;
  }
  return value;
}

/** Reads the next line into `reader.values` and returns its field count. */
export function readRow(reader: RowReader): number {
  const { bytes, delimiterCode, values } = reader;
  const byteCount = bytes.length;
  let fieldCount = 0;
  reader.lineNumber += 1;
  while (reader.byteOffset < byteCount) {
    const byte = bytes[reader.byteOffset];
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      const isCrLf = byte === CARRIAGE_RETURN && bytes[reader.byteOffset + 1] === LINE_FEED;
      reader.byteOffset += isCrLf ? 2 : 1;
      break;
    }
    const isPadding = byte === SPACE || (byte === TAB && delimiterCode !== TAB);
    if (!isPadding) values[fieldCount++] = readField(reader);
    if (isPadding || bytes[reader.byteOffset] === delimiterCode) reader.byteOffset += 1;
  }
  return Math.min(fieldCount, MAX_FIELD_COUNT);
}

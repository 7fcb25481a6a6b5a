import { range } from 'd3-array';

import type { InstrumentReading, StreamDecoder } from '@/domain/instruments/reading';

/** Returns the readings of a new decoder for each chunk size from 1 to the whole input. */
export function decodeAtEveryChunkSize(createDecoder: () => StreamDecoder, bytes: Uint8Array) {
  return range(1, bytes.length + 1).map((chunkSize) => {
    const decoder = createDecoder();
    return range(0, bytes.length, chunkSize).flatMap((offset) =>
      decoder.decodeChunk(bytes.subarray(offset, offset + chunkSize)),
    );
  });
}

/** Returns `reading` with each number replaced by a matcher to four decimal places. */
export function matchReading(reading: InstrumentReading) {
  return Object.fromEntries(
    Object.entries(reading).map(([name, value]) => [
      name,
      typeof value === 'number' ? expect.closeTo(value, 4) : value,
    ]),
  );
}

/** Returns one copy of `bytes` for each bit, with that bit inverted. */
export function flipEachBit(bytes: Uint8Array) {
  return range(bytes.length * 8).map((bitIndex) =>
    bytes.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex % 8)) : byte)),
  );
}

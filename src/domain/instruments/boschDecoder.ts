import { createDataView, LITTLE_ENDIAN } from './bytes';
import { type InstrumentReading, isValidDistance, type StreamDecoder } from './reading';

const CRC_INITIAL_VALUE = 0xaa;
const CRC_POLYNOMIAL = 0xa6;

/** A frame is its header, a payload whose length is the header's last byte, and a CRC. */
const MEASUREMENT_EVENT_HEADER = [0xc0, 0x55, 0x10];
const HEARTBEAT_HEADER = [0xc0, 0x11, 0x00];
const ACKNOWLEDGEMENT_HEADER = [0x00, 0x00];
const DISTANCE_REPLY_HEADER = [0x00, 0x04];
const SYNC_REPLY_HEADER = [0x00, 0x10];

const EVENT_HEADERS = [MEASUREMENT_EVENT_HEADER, HEARTBEAT_HEADER];
const ALL_HEADERS = [
  ...EVENT_HEADERS,
  ACKNOWLEDGEMENT_HEADER,
  DISTANCE_REPLY_HEADER,
  SYNC_REPLY_HEADER,
];

const EVENT_OFFSETS = { mode: 3, counter: 5, result: 7 };
const REFERENCE_EDGE_BIT_COUNT = 2;
const SINGLE_DISTANCE_MODE = 1;
const REPLY_STEPS_PER_METRE = 20_000;
const RECENT_COUNTER_COUNT = 16;

export function computeBoschCrc(bytes: Iterable<number>): number {
  let crc = CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x80 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc;
}

function hasHeaderAt(bytes: Uint8Array, header: number[], offset = 0): boolean {
  return header.every((byte, index) => bytes[offset + index] === byte);
}

/** Returns whether `bytes` start with `header`, or could once more bytes arrive. */
function couldStartWith(bytes: Uint8Array, header: number[]): boolean {
  return hasHeaderAt(bytes, header.slice(0, bytes.length));
}

function getFrameLength(header: number[]): number {
  return header.length + header[header.length - 1] + 1;
}

function isIntact(frame: Uint8Array): boolean {
  // A truncated frame followed by the start of the next passes the CRC once in 128 times.
  const containsNextFrame = frame.some(
    (_, offset) => offset > 0 && EVENT_HEADERS.some((header) => hasHeaderAt(frame, header, offset)),
  );
  return !containsNextFrame && computeBoschCrc(frame.subarray(0, -1)) === frame[frame.length - 1];
}

/** Returns a function that appends a chunk and returns the intact frames that it completes. */
function createFrameSplitter(): (chunk: Uint8Array) => Uint8Array[] {
  let buffer = new Uint8Array();
  // A reply has no start byte, so it is recognised only directly after another frame.
  let isAtFrameBoundary = true;

  return (chunk) => {
    const frames: Uint8Array[] = [];
    buffer = Uint8Array.from([...buffer, ...chunk]);
    while (buffer.length > 0) {
      const headers = isAtFrameBoundary ? ALL_HEADERS : EVENT_HEADERS;
      const header = headers.find((candidate) => couldStartWith(buffer, candidate));
      if (header && buffer.length < getFrameLength(header)) break;

      const frame = header && buffer.subarray(0, getFrameLength(header));
      if (frame && isIntact(frame)) {
        frames.push(frame);
        buffer = buffer.subarray(frame.length);
        isAtFrameBoundary = true;
      } else {
        buffer = buffer.subarray(1);
        isAtFrameBoundary = false;
      }
    }
    return frames;
  };
}

/** Decodes the distances in a Bosch GLM's stream. Every other frame yields no reading. */
export function createBoschDecoder(): StreamDecoder {
  const splitFrames = createFrameSplitter();
  let recentCounters: number[] = [];

  function readEventDistanceM(view: DataView): number | null {
    const mode = view.getUint8(EVENT_OFFSETS.mode) >> REFERENCE_EDGE_BIT_COUNT;
    const counter = view.getUint16(EVENT_OFFSETS.counter, LITTLE_ENDIAN);
    if (mode !== SINGLE_DISTANCE_MODE || recentCounters.includes(counter)) return null;
    recentCounters = [...recentCounters, counter].slice(-RECENT_COUNTER_COUNT);
    return view.getFloat32(EVENT_OFFSETS.result, LITTLE_ENDIAN);
  }

  function readDistanceM(frame: Uint8Array): number | null {
    const view = createDataView(frame);
    if (hasHeaderAt(frame, MEASUREMENT_EVENT_HEADER)) return readEventDistanceM(view);
    if (!hasHeaderAt(frame, DISTANCE_REPLY_HEADER)) return null;
    return view.getUint32(DISTANCE_REPLY_HEADER.length, LITTLE_ENDIAN) / REPLY_STEPS_PER_METRE;
  }

  function decodeFrame(frame: Uint8Array): InstrumentReading[] {
    const slopeDistanceM = readDistanceM(frame);
    return slopeDistanceM !== null && isValidDistance(slopeDistanceM) ? [{ slopeDistanceM }] : [];
  }

  return { decodeChunk: (bytes) => splitFrames(bytes).flatMap(decodeFrame) };
}

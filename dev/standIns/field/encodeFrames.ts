import { range } from 'd3-array';

import { computeBoschCrc } from '@/domain/instruments/boschDecoder';
import { LITTLE_ENDIAN } from '@/domain/instruments/bytes';
import { computeNmeaChecksum } from '@/domain/instruments/nmeaDecoder';
import { convertToRadians } from '@/domain/numbers';
import { METRES_PER_FOOT } from '@/domain/units';

import type { SightLine } from './simulatedSite';

export interface SimulatedShot extends SightLine {
  /** `height` sends the instrument's own height result, and `miss` finds no target. */
  kind: 'vector' | 'height' | 'miss';
  counter: number;
  isDisplayInFeet: boolean;
}

const NOTIFICATION_SIZE_BYTES = 20;

export function splitIntoNotifications(bytes: Uint8Array): Uint8Array[] {
  return range(0, bytes.length, NOTIFICATION_SIZE_BYTES).map((offset) =>
    bytes.slice(offset, offset + NOTIFICATION_SIZE_BYTES),
  );
}

export function buildBytes(length: number, fill: (view: DataView) => void): Uint8Array {
  const bytes = new Uint8Array(length);
  fill(new DataView(bytes.buffer));
  return bytes;
}

function encodeSentence(body: string): Uint8Array {
  return new TextEncoder().encode(`$${body}*${computeNmeaChecksum(body)}\r\n`);
}

export function encodeTruPulseSentence(shot: SimulatedShot): Uint8Array {
  const formatLength = (lengthM: number): string =>
    shot.isDisplayInFeet
      ? `${(lengthM / METRES_PER_FOOT).toFixed(1)}0,F`
      : `${lengthM.toFixed(1)}0,M`;
  const angles = `${shot.azimuthDeg.toFixed(1)}0,D,${shot.inclinationDeg.toFixed(1)}0,D`;

  if (shot.kind === 'height') return encodeSentence(`PLTIT,HT,${formatLength(shot.heightM)}`);
  if (shot.kind === 'miss') return encodeSentence(`PLTIT,HV,,,${angles},,`);
  const [horizontal, slope] = [shot.horizontalDistanceM, shot.slopeDistanceM].map(formatLength);
  return encodeSentence(`PLTIT,HV,${horizontal},${angles},${slope}`);
}

export function encodeHaglofSentence(shot: SimulatedShot): Uint8Array {
  const formatLength = (lengthM: number): string =>
    `${(shot.kind === 'miss' ? 0 : lengthM).toFixed(1)},M`;
  const fields = [
    formatLength(shot.horizontalDistanceM),
    `${shot.azimuthDeg.toFixed(1)},D`,
    `${shot.inclinationDeg.toFixed(1)},D`,
    formatLength(shot.slopeDistanceM),
    formatLength(shot.heightM),
  ];
  return encodeSentence(`PHGF,HVV,${fields.join(',')},0.0,CM,`);
}

export function encodeDistoPacket(shot: SimulatedShot): Uint8Array {
  return buildBytes(20, (view) => {
    view.setFloat32(0, shot.kind === 'miss' ? NaN : shot.slopeDistanceM, LITTLE_ENDIAN);
    view.setFloat32(4, convertToRadians(shot.inclinationDeg), LITTLE_ENDIAN);
    view.setUint16(18, shot.counter, LITTLE_ENDIAN);
  });
}

const BOSCH_HEARTBEAT = [0xc0, 0x11, 0x00, 0x3a];

/** Returns a heartbeat followed by a measurement event. A failed shot carries the value 1.0. */
export function encodeBoschFrames({ kind, counter, slopeDistanceM }: SimulatedShot): Uint8Array {
  const payload = buildBytes(16, (view) => {
    view.setUint8(0, kind === 'miss' ? 0xfe : 0x06);
    view.setUint16(2, counter, LITTLE_ENDIAN);
    view.setFloat32(4, kind === 'miss' ? 1 : slopeDistanceM, LITTLE_ENDIAN);
  });
  const event = [0xc0, 0x55, 0x10, ...payload];
  return Uint8Array.of(...BOSCH_HEARTBEAT, ...event, computeBoschCrc(event));
}

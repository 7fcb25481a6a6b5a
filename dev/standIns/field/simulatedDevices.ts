import { LITTLE_ENDIAN } from '@/domain/instruments/bytes';

import {
  buildBytes,
  encodeBoschFrames,
  encodeDistoPacket,
  encodeHaglofSentence,
  encodeTruPulseSentence,
  type SimulatedShot,
} from './encodeFrames';
import { AIR_TEMPERATURE_C, computePressureHpa } from './simulatedAtmosphere';

type DeviceState = Pick<SimulatedShot, 'heightM' | 'isDisplayInFeet'>;

export interface SimulatedDevice {
  advertisedName: string | null;
  serviceUuid: string;
  /** The characteristic that notifies each shot. */
  output?: { uuid: string; encodeShot(shot: SimulatedShot): Uint8Array };
  readableValues?: Record<string, (state: DeviceState) => Uint8Array>;
  /** The device sends nothing until it has received these bytes. */
  startCommand?: number[];
}

const TRUPULSE_SERVICE_UUID = '86210100-f831-4395-b29d-e70977d5bf94';
const TRUPULSE_SENTENCE_UUID = '86210102-f831-4395-b29d-e70977d5bf94';

export const SIMULATED_DEVICES = {
  'TruPulse 360i': {
    advertisedName: 'TP360i-004127',
    serviceUuid: TRUPULSE_SERVICE_UUID,
    output: { uuid: TRUPULSE_SENTENCE_UUID, encodeShot: encodeTruPulseSentence },
  },
  'TruPulse 200i': {
    advertisedName: 'TP200i-002816',
    serviceUuid: TRUPULSE_SERVICE_UUID,
    output: {
      uuid: TRUPULSE_SENTENCE_UUID,
      encodeShot: (shot) => encodeTruPulseSentence({ ...shot, azimuthDeg: 0 }),
    },
  },
  'Vertex Laser Geo': {
    advertisedName: 'VLGEO2_3190',
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    output: { uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e', encodeShot: encodeHaglofSentence },
  },
  'Leica DISTO': {
    advertisedName: 'DISTO X4 1620457',
    serviceUuid: '3ab10100-f831-4395-b29d-570977d5bf94',
    output: { uuid: '3ab1010d-f831-4395-b29d-570977d5bf94', encodeShot: encodeDistoPacket },
    readableValues: {
      // The code for feet is unknown. Codes 0 to 3 are metric.
      '3ab10102-f831-4395-b29d-570977d5bf94': ({ isDisplayInFeet }) =>
        Uint8Array.of(isDisplayInFeet ? 4 : 0, 0),
    },
  },
  'Bosch GLM': {
    advertisedName: null,
    serviceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
    output: { uuid: '02a6c0d1-0451-4000-b000-fb3210111989', encodeShot: encodeBoschFrames },
    startCommand: [0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a],
  },
  'Bluetooth altimeter': {
    advertisedName: 'EnviroTag 2C',
    serviceUuid: '181a',
    readableValues: {
      '2a6d': ({ heightM }) =>
        buildBytes(4, (view) =>
          view.setUint32(0, Math.round(computePressureHpa(heightM) * 1000), LITTLE_ENDIAN),
        ),
      '2a6e': () =>
        buildBytes(2, (view) => view.setInt16(0, AIR_TEMPERATURE_C * 100, LITTLE_ENDIAN)),
    },
  },
} satisfies Record<string, SimulatedDevice>;

export type DeviceName = keyof typeof SIMULATED_DEVICES;

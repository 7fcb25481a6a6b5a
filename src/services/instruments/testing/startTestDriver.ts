import type { InstrumentReading } from '@/domain/instruments/reading';
import type { InstrumentDriver } from '@/services/instruments/drivers/instrumentDriver';

type Bytes = string | ArrayLike<number>;

function toBytes(value: Bytes) {
  return Uint8Array.from(typeof value === 'string' ? Buffer.from(value) : value);
}

/** Starts `driver` on a device whose characteristics, with their readable values, are given. */
export async function startTestDriver(
  driver: InstrumentDriver,
  valuesByUuid: Record<string, Bytes>,
) {
  const readings: InstrumentReading[] = [];
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  const controller = new AbortController();
  const characteristics = Object.keys(valuesByUuid).map((uuid) => ({
    deviceId: 'device',
    serviceUuid: 'service',
    uuid,
    isSubscribable: true,
  }));

  const capabilities = await driver.startReadings(
    {
      characteristics,
      signal: controller.signal,
      hasCharacteristic: (uuid) => uuid in valuesByUuid,
      subscribe: async (uuid, listener) => void listeners.set(uuid, listener),
      read: async (uuid) => toBytes(valuesByUuid[uuid]),
      write: async () => {},
    },
    (reading) => readings.push(reading),
  );

  return {
    capabilities,
    readings,
    notify: (uuid: string, value: Bytes) => listeners.get(uuid)?.(toBytes(value)),
    closeLink: () => controller.abort(),
  };
}

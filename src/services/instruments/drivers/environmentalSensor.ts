import { ACCURACIES } from '@/domain/instruments/accuracy';
import { createDataView, LITTLE_ENDIAN } from '@/domain/instruments/bytes';
import { runOnAbort } from '@/services/instruments/abortSignals';
import type { InstrumentLink } from '@/services/instruments/instrumentLink';

import type { InstrumentDriver, ReadingListener } from './instrumentDriver';

const SERVICE_UUID = '181a';
const PRESSURE_UUID = '2a6d';
const TEMPERATURE_UUID = '2a6e';

const PRESSURE_STEPS_PER_HPA = 1000;
const TEMPERATURE_STEPS_PER_DEGREE = 100;
const UNKNOWN_TEMPERATURE = -0x8000;
/** Covers altitudes from sea level to about 5,500 m. */
const PRESSURE_RANGE_HPA = { min: 500, max: 1100 };
const POLL_INTERVAL_MS = 1000;

async function readTemperatureC(link: InstrumentLink): Promise<number | undefined> {
  if (!link.hasCharacteristic(TEMPERATURE_UUID)) return undefined;
  const stepCount = createDataView(await link.read(TEMPERATURE_UUID)).getInt16(0, LITTLE_ENDIAN);
  return stepCount === UNKNOWN_TEMPERATURE ? undefined : stepCount / TEMPERATURE_STEPS_PER_DEGREE;
}

async function pollSensor(link: InstrumentLink, onReading: ReadingListener): Promise<void> {
  const stepCount = createDataView(await link.read(PRESSURE_UUID)).getUint32(0, LITTLE_ENDIAN);
  const pressureHpa = stepCount / PRESSURE_STEPS_PER_HPA;
  if (pressureHpa < PRESSURE_RANGE_HPA.min || pressureHpa > PRESSURE_RANGE_HPA.max) return;
  onReading({ pressureHpa, temperatureC: await readTemperatureC(link) });
}

/** Any device with the Bluetooth SIG's Environmental Sensing service and a pressure value. */
export const environmentalSensorDriver: InstrumentDriver = {
  id: 'environmentalSensor',
  modelName: 'Bluetooth altimeter',
  setupHint: 'Any sensor that shares air pressure by Environmental Sensing.',
  triggerHint: 'Hold the sensor still.',
  accuracy: ACCURACIES.handInstrument,
  matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(SERVICE_UUID),

  // The service makes reads mandatory and notifications optional, so the driver polls.
  async startReadings(link, onReading) {
    await pollSensor(link, onReading);
    // A failed poll is one missed sample. The connection itself reports a lost link.
    const timer = setInterval(() => pollSensor(link, onReading).catch(() => {}), POLL_INTERVAL_MS);
    runOnAbort(link.signal, () => clearInterval(timer));
    return ['pressure'];
  },
};

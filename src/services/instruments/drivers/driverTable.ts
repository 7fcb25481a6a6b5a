import { boschGlmDriver } from './boschGlm';
import { environmentalSensorDriver } from './environmentalSensor';
import { haglofGeoDriver } from './haglofGeo';
import type { InstrumentDriver } from './instrumentDriver';
import { leicaDistoDriver } from './leicaDisto';
import { truPulse200iDriver, truPulse360iDriver } from './truPulse';

/** The first driver that matches an advertisement handles the device. */
export const DRIVERS: InstrumentDriver[] = [
  truPulse200iDriver,
  truPulse360iDriver,
  haglofGeoDriver,
  leicaDistoDriver,
  boschGlmDriver,
  environmentalSensorDriver,
];

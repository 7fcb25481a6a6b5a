// The packets are Vertex Laser Geo 2 captures from github.com/icmnlab/tree-project-frontend.
import { startTestDriver } from '@/services/instruments/testing/startTestDriver';

import { haglofGeoDriver } from './haglofGeo';

const COMPACT = '9e010000-f685-4ea5-b58a-85287cb04965';
const SENTENCE = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

it.each([
  ['22  22  14   62574', { heightM: 1.4, inclinationDeg: 0.6, azimuthDeg: 257.4 }],
  ['  22  22  15  182614', { heightM: 1.5, inclinationDeg: 1.8, azimuthDeg: 261.4 }],
  ['22\t22\t15\t-18\t2614', { heightM: 1.5, inclinationDeg: -1.8, azimuthDeg: 261.4 }],
])('decodes the compact packet %j', async (packet, expected) => {
  const { notify, readings } = await startTestDriver(haglofGeoDriver, { [COMPACT]: [] });

  notify(COMPACT, packet);

  expect(readings).toEqual([
    { ...expected, horizontalDistanceM: 2.2, slopeDistanceM: 2.2, isUnitUnconfirmed: true },
  ]);
});

it.each(['  22  22  14   6', '  22  22  14   625', '   0   0  14   62574', 'ERROR: no reflection'])(
  'returns nothing for the compact packet %j',
  async (packet) => {
    const { notify, readings } = await startTestDriver(haglofGeoDriver, { [COMPACT]: [] });

    notify(COMPACT, packet);

    expect(readings).toEqual([]);
  },
);

it('reports a shot once when both characteristics send it', async () => {
  const device = await startTestDriver(haglofGeoDriver, { [COMPACT]: [], [SENTENCE]: [] });

  device.notify(COMPACT, '  22  22  14   62574');
  device.notify(SENTENCE, '$PHGF,HVV,2.2,M,257.4,D,0.6,D,2.2,M,1.4,M,0.0,CM,*15');

  expect(device.readings).toHaveLength(1);
});

import { startTestDriver } from '@/services/instruments/testing/startTestDriver';

import { truPulse200iDriver, truPulse360iDriver } from './truPulse';

const SENTENCE = '$PLTIT,HV,11.80,M,0.00,D,3.70,D,11.80,M*63';

it('finds sentences on a characteristic with an unknown uuid', async () => {
  const { notify, readings } = await startTestDriver(truPulse360iDriver, { '2a19': [], fff1: [] });

  notify('fff1', SENTENCE.slice(0, 20));
  notify('2a19', [87]);
  notify('fff1', SENTENCE.slice(20));

  expect(readings).toMatchObject([{ slopeDistanceM: 11.8 }]);
});

it('rejects a device with nothing to subscribe to', async () => {
  await expect(startTestDriver(truPulse360iDriver, {})).rejects.toThrow('No subscription');
});

it('omits the placeholder azimuth of a 200i', async () => {
  const { notify, readings } = await startTestDriver(truPulse200iDriver, { fff1: [] });

  notify('fff1', SENTENCE);

  expect(readings[0].azimuthDeg).toBeUndefined();
});

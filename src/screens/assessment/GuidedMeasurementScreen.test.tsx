// The simulated tree is 24.6 m tall, with crown widths of 16.4 m and 14.1 m.
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { createSession, listObservations } from '@/domain/instruments/routines/session';
import type { Measurand } from '@/domain/measurements/fields';
import { advanceTime, renderInField } from '@/screens/instruments/testing/renderInField';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import type { FieldConditions } from '@dev/standIns/field/fieldConditions';

import { GuidedMeasurementScreen } from './GuidedMeasurementScreen';

const USE_RESULT = /^Use \d/;

/** Back cannot remove the only screen of the test's stack, so this replaces it. */
function LeaveButton() {
  const navigation = useNavigation();
  const action = StackActions.replace(useRoute().name);
  return <Button label="Leave" onPress={() => navigation.dispatch(action)} />;
}

function renderRoutine(measurand: Measurand, conditions?: Partial<FieldConditions>) {
  const route = { params: { initialSession: createSession([measurand]) } };
  return renderInField(
    <>
      <GuidedMeasurementScreen route={route} />
      <LeaveButton />
    </>,
    conditions,
  );
}

it.each([
  { deviceName: 'TruPulse 200i', isDisplayInFeet: true },
  { deviceName: 'Vertex Laser Geo', station: 'Uphill' },
  { deviceName: 'Bosch GLM' },
] as const)('measures the height by two shots with %j', async (conditions) => {
  const { shootTargets, getMeasurements } = await renderRoutine('heightM', conditions);

  await shootTargets('Base', 'Top');
  await pressButton(USE_RESULT);

  expect(getMeasurements()).toMatchObject([
    { value: expect.closeTo(24.6, 1), source: 'rangefinder' },
  ]);
});

it('measures a crown width from below without a compass', async () => {
  const conditions = { deviceName: 'Leica DISTO', station: 'Under the crown' } as const;
  const { shootTargets } = await renderRoutine('crownWidthXM', conditions);

  await pressControl('radio', 'Below');
  await shootTargets('West edge', 'East edge');

  expect(screen.getByLabelText('Use 16.4 m')).toBeOnTheScreen();
});

it('plays a haptic tick for an accepted shot only', async () => {
  const { adapters, shootTargets } = await renderRoutine('heightM', {
    deviceName: 'TruPulse 200i',
  });

  await shootTargets('Base');
  await act(async () => adapters.bluetooth.fireShot('miss'));

  expect(adapters.haptics.playTick).toHaveBeenCalledTimes(1);
});

describe('the saved routine', () => {
  async function shootHeight() {
    const field = await renderRoutine('heightM', { deviceName: 'TruPulse 200i' });
    await field.shootTargets('Base', 'Top');
    return field.session.store.database;
  }

  it('holds each shot until the result is used', async () => {
    const { routines } = await shootHeight();

    expect(listObservations(routines.list()[0].session)).toHaveLength(2);
  });

  it('is removed when the result is used', async () => {
    const { routines } = await shootHeight();

    await pressButton(USE_RESULT);

    expect(routines.list()).toEqual([]);
  });

  it('is removed when the user discards the shots', async () => {
    const { routines } = await shootHeight();

    await pressButton('Leave');
    await pressButton('Discard');

    expect(routines.list()).toEqual([]);
  });

  it('stays when the draft with the result cannot be stored', async () => {
    const { assessments, routines } = await shootHeight();
    jest.spyOn(assessments, 'write').mockRejectedValue(new Error('storage is full'));

    await pressButton(USE_RESULT);

    expect(routines.list()).toHaveLength(1);
  });
});

it('refuses a distance-only shot while the phone is moving', async () => {
  const { shootTargets } = await renderRoutine('heightM', {
    deviceName: 'Bosch GLM',
    isHandShaking: true,
  });

  await shootTargets('Base');

  expect(screen.getByText('The phone was moving')).toBeOnTheScreen();
});

it('stores nothing while a question about the unit is open', async () => {
  const field = await renderRoutine('distance', {
    deviceName: 'Leica DISTO',
    isDisplayInFeet: true,
  });

  await field.shootTargets('Trunk');
  await pressButton(USE_RESULT);

  expect(screen.getByLabelText('Use it')).toBeOnTheScreen();
  expect(field.getMeasurements()).toEqual([]);
});

it('measures the height with a typed distance and the phone clinometer', async () => {
  const { setConditions, getMeasurements } = await renderRoutine('heightM');

  await pressButton('Type reading');
  await enterText('Distance', '30');
  await pressButton('Add reading');
  for (const target of ['Base', 'Top'] as const) {
    await pressButton('Take angle');
    await setConditions({ target });
    await pressButton('Capture angle');
  }
  await pressButton(USE_RESULT);

  expect(getMeasurements()).toMatchObject([
    { value: 24.6, source: 'altimeter', method: 'tangent' },
  ]);
});

it.each([undefined, 'Bluetooth altimeter' as const])(
  'measures the height by air pressure with deviceName %s',
  async (deviceName) => {
    const { setConditions } = await renderRoutine('heightM', { deviceName });

    if (!deviceName) await pressControl('radio', 'Barometer');
    for (const target of ['Base', 'Top', 'Base'] as const) {
      await setConditions({ target });
      await pressButton('Read pressure');
      await screen.findByText('Hold still');
      await advanceTime(5000);
    }

    expect(screen.getByLabelText('Use 24.6 m')).toBeOnTheScreen();
  },
);

it("tags a typed hypsometer height as an altimeter's", async () => {
  const { getMeasurements } = await renderRoutine('heightM', { areSensorsMissing: true });

  await pressControl('radio', 'Hypsometer');
  await pressButton('Type reading');
  await enterText('Height', '21,5');
  await pressButton('Add reading');
  await pressButton(USE_RESULT);

  expect(getMeasurements()).toMatchObject([{ value: 21.5, source: 'altimeter' }]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createMeasuredAssessment } from '@/domain/measurements/testing/measurements';
import { getRangeFinderSource } from '@/services/instruments/bluetoothRangeFinder';
import { DRIVERS } from '@/services/instruments/drivers/driverTable';
import { renderWithSession } from '@/testing/renderWithSession';
import type { FieldConditions } from '@dev/standIns/field/fieldConditions';
import { createFieldSimulator } from '@dev/standIns/field/fieldSimulator';

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `element` at the simulated tree, on fake timers. A given `deviceName` is connected. */
export async function renderInField(
  element: ReactElement,
  overrides: Partial<FieldConditions> = {},
) {
  const { adapters, conditions } = createFieldSimulator(overrides);
  const driver = DRIVERS.find(({ modelName }) => modelName === overrides.deviceName);
  if (driver) {
    const instrument = { deviceId: driver.modelName, advertisedName: null, driver };
    await getRangeFinderSource(adapters.bluetooth).connectInstrument(instrument);
  }
  const rendered = await renderWithSession(element, {
    adapters,
    draft: createMeasuredAssessment(),
  });
  await advanceTime(0);

  /** Waits a second afterwards, which lets the phone's angle settle. */
  async function setConditions(changes: Partial<FieldConditions>) {
    await act(async () => conditions.setState(changes));
    await advanceTime(1000);
  }

  async function shootTargets(...targets: FieldConditions['target'][]) {
    for (const target of targets) {
      await setConditions({ target });
      await act(async () => adapters.bluetooth.fireShot());
    }
  }

  const getMeasurements = () => rendered.session.draft.state.getState().assessment?.measurements;
  return { ...rendered, setConditions, shootTargets, getMeasurements };
}

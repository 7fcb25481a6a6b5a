import { fireEventAsync, screen } from '@testing-library/react-native';

import { createSavedRoutine } from '@/domain/instruments/routines/savedRoutine';
import { createSession } from '@/domain/instruments/routines/session';
import { addReadings, createShot } from '@/domain/instruments/testing/sessions';
import { offerMeasurement } from '@/domain/measurements/recordMeasurement';
import {
  createMeasuredAssessment,
  createTestMeasurement,
} from '@/domain/measurements/testing/measurements';
import type { UnitSystem } from '@/domain/records';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { renderWithSession } from '@/testing/renderWithSession';
import { createTestSession } from '@/testing/testSession';

import { MeasurementsScreen } from './MeasurementsScreen';

const LASER_HEIGHT = createTestMeasurement('heightM', 20, {
  source: 'rangefinder',
  uncertainty: 0.3,
  instrumentName: 'TruPulse 200i',
});

async function renderStep(draft = createMeasuredAssessment(), units: UnitSystem = 'metric') {
  const { session } = await renderWithSession(<MeasurementsScreen />, { draft, user: { units } });
  return () => session.draft.state.getState().assessment;
}

it('stores a height typed in feet in metres', async () => {
  const getDraft = await renderStep(createMeasuredAssessment(), 'imperial');

  await enterText('Total height', '65,5');

  expect(getDraft()?.heightM).toBeCloseTo(19.964);
});

it('stores a typed girth as a diameter', async () => {
  const getDraft = await renderStep();

  await pressControl('radio', 'Girth');
  await fireEventAsync.changeText(screen.getAllByLabelText('Girth')[0], '220');

  expect(getDraft()?.measurements).toMatchObject([
    { value: expect.closeTo(70.03), method: 'girth' },
  ]);
});

describe('a DBH that is typed before the height', () => {
  it('is questioned as a girth once the height makes it implausible', async () => {
    const getDraft = await renderStep();

    await enterText('DBH', '130');
    await enterText('Total height', '20');
    await pressButton('Use 41 cm, Converted');

    expect(getDraft()?.dbhCm).toBeCloseTo(41.38);
  });

  it('stays in use if only the first digit of the height made it implausible', async () => {
    const getDraft = await renderStep();

    await enterText('DBH', '60');
    await enterText('Total height', '2');
    await enterText('Total height', '20');

    expect(getDraft()?.dbhCm).toBe(60);
  });
});

it.each([
  ['Crown base', '25', 'Crown base must be less than the height (20.0 m)'],
  ['Total height', '121', 'Height must be between 1 and 120 m'],
])('shows a field error when %s is %s', async (label, text, expected) => {
  await renderStep(createMeasuredAssessment(LASER_HEIGHT));

  await enterText(label, text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps a number and its unit on one line', async () => {
  await renderStep(createMeasuredAssessment(LASER_HEIGHT));

  const tag = screen.getByText('Range finder · ±0.3\u00A0m', { normalizer: (text) => text });

  expect(tag).toBeOnTheScreen();
});

it('tags an overtyped value as manual', async () => {
  await renderStep(createMeasuredAssessment(LASER_HEIGHT));

  await enterText('Total height', '21');

  expect(screen.getByLabelText('Total height details, Manual')).toBeOnTheScreen();
});

it('converts a height that was probably read in feet on request', async () => {
  const getDraft = await renderStep();

  await enterText('Total height', '65');
  await pressButton('Use 19.8 m, Converted');

  expect(getDraft()?.heightM).toBeCloseTo(19.812);
});

it('offers no conversion from feet for a height typed in feet', async () => {
  await renderStep(createMeasuredAssessment(), 'imperial');

  await enterText('Total height', '170');

  expect(screen.getByRole('button', { name: /^Use / })).toHaveAccessibleName(
    'Use 170.0 ft, As entered',
  );
});

it('lets the user choose between two sources that disagree', async () => {
  const scanHeight = createTestMeasurement('heightM', 17, { source: 'scan', uncertainty: 0.5 });
  const getDraft = await renderStep(
    offerMeasurement(createMeasuredAssessment(LASER_HEIGHT), scanHeight),
  );

  await pressButton('Use 17.0 m, Scan · ±0.5 m');

  expect(getDraft()?.heightM).toBe(17);
});

it('confirms carried-over values', async () => {
  const getDraft = await renderStep(
    createMeasuredAssessment({ ...LASER_HEIGHT, isCarriedOver: true }),
  );

  await pressButton('Confirm carried-over values');

  expect(getDraft()?.measurements).toMatchObject([{ isCarriedOver: false }]);
});

it("shows a value's instrument on request", async () => {
  await renderStep(createMeasuredAssessment(LASER_HEIGHT));

  await pressButton(/^Total height details/);

  expect(await screen.findByText('TruPulse 200i')).toBeOnTheScreen();
});

it('saves the note of a distance', async () => {
  const distance = createTestMeasurement('distance', 12.5, { source: 'rangefinder' });
  const getDraft = await renderStep(createMeasuredAssessment(distance));

  await pressButton(/^12.5 m/);
  await enterText('Measured to', 'Footpath');
  await pressButton('Save');

  expect(getDraft()?.measurements).toMatchObject([{ note: 'Footpath' }]);
});

describe('with a saved base shot', () => {
  const draft = createMeasuredAssessment();
  const emptySession = createSession(['heightM']);
  const saved = createSavedRoutine(draft.id, addReadings(emptySession, createShot(30, -2)));

  async function renderWithSavedRoutine() {
    const session = await createTestSession({ draft });
    await session.store.database.routines.write([saved]);
    return renderWithSession(<MeasurementsScreen />, { session });
  }

  it('offers to resume the routine', async () => {
    const { onNavigate } = await renderWithSavedRoutine();

    await pressButton('Resume Total height');

    expect(onNavigate).toHaveBeenCalledWith('GuidedMeasurement', { initialSession: saved.session });
  });

  it.each([
    ['Resume', saved.session],
    ['Start again', emptySession],
  ])('measures the same field after the answer %s', async (answer, initialSession) => {
    const { onNavigate } = await renderWithSavedRoutine();

    await pressButton('Measure Total height');
    await pressButton(answer);

    expect(onNavigate).toHaveBeenCalledWith('GuidedMeasurement', { initialSession });
  });
});

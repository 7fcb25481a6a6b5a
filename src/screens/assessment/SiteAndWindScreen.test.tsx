import { screen } from '@testing-library/react-native';

import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import type { UnitSystem } from '@/domain/records';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestTree, createTestUser } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { SiteAndWindScreen } from './SiteAndWindScreen';

/** Returns a function that reads the live draft. */
async function renderSiteAndWind(units: UnitSystem = 'metric') {
  const tree = createTestTree({ speciesName: 'Unidentified' });
  const { session } = await renderWithSession(<SiteAndWindScreen />, {
    user: createTestUser({ units }),
    trees: [tree],
    draft: createTestComputedAssessment({ treeId: tree.id }),
  });
  return () => session.draft.state.getState().assessment;
}

it('applies a wind preset', async () => {
  const getDraft = await renderSiteAndWind();

  await pressControl('radio', /Hurricane/);

  expect(getDraft()?.windSpeed).toBe(32.7);
});

it('returns a computed assessment to draft when the exposure changes', async () => {
  const getDraft = await renderSiteAndWind();

  await pressControl('radio', /^Urban/);

  expect(getDraft()).toMatchObject({ exposure: 'urban', state: 'draft', safetyFactor: null });
});

it('stores a wind speed typed in mph as m/s', async () => {
  const getDraft = await renderSiteAndWind('imperial');

  await enterText('Design wind speed', '100');

  expect(getDraft()?.windSpeed).toBeCloseTo(44.704);
});

it('shows an error instead of keeping the old value when a field is cleared', async () => {
  await renderSiteAndWind();

  await enterText('Design wind speed', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Wind speed must be between 10 and 60 m/s');
});

it('keeps the leading zero of a drag coefficient while it is typed', async () => {
  await renderSiteAndWind();

  await enterText('Drag coefficient', '0,');

  expect(screen.getByLabelText('Drag coefficient')).toHaveDisplayValue('0,');
});

it("converts a wind map's mean speed to the gust at the load centre", async () => {
  const getDraft = await renderSiteAndWind();

  await pressButton('From a wind map');
  await enterText('Basic wind speed', '22');
  await pressButton('Use this gust');

  expect(getDraft()?.windSpeed).toBe(35.3);
});

it('resets an overridden wood strength to the default and its basis', async () => {
  const getDraft = await renderSiteAndWind();

  await pressButton('Reset the wood strength');

  expect(getDraft()).toMatchObject({ woodStrengthMPa: 14, woodStrengthBasis: 'fallback' });
});

it('marks a typed wood strength as an override', async () => {
  const getDraft = await renderSiteAndWind();
  await pressButton('Reset the wood strength');

  await enterText('Wood strength', '22');

  expect(getDraft()).toMatchObject({ woodStrengthMPa: 22, woodStrengthBasis: 'override' });
});

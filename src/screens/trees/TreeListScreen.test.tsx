import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/testing/controls';
import { createTestAssessment, createTestTree, TEST_TIMESTAMP } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createSimulatedLocation } from '@dev/standIns/location/simulatedLocation';

import { TreeListScreen } from './TreeListScreen';

const TREES = [
  createTestTree({
    tag: 'T-1',
    speciesName: 'English oak',
    status: 'stable',
    latestSafetyFactor: 3.4,
    lat: 52.6457,
  }),
  createTestTree({
    tag: 'T-2',
    siteName: 'Station Road',
    status: 'critical',
    latestSafetyFactor: 0.86,
    lat: 52.66,
  }),
  createTestTree({ tag: 'T-3' }),
];

function getListedTags() {
  return screen
    .queryAllByRole('button', { name: /^T-\d,/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

it('offers to add a tree when there is none', async () => {
  const { onNavigate } = await renderWithSession(<TreeListScreen />);
  expect(screen.getByText('No trees yet')).toBeOnTheScreen();
  await pressControl('button', 'Add tree');
  expect(onNavigate).toHaveBeenCalledWith('TreeForm', {});
});

it('lists the lowest safety factor first', async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES });
  expect(getListedTags()).toEqual(['T-2', 'T-1', 'T-3']);
});

it('opens the tree that is tapped', async () => {
  const { onNavigate } = await renderWithSession(<TreeListScreen />, { trees: TREES });
  await pressControl(
    'button',
    /^T-2, Small-leaved lime, Critical, safety factor 0.86, Station Road/,
  );
  expect(onNavigate).toHaveBeenCalledWith('TreeDetail', { treeId: TREES[1].id });
});

it('shows the date of the last assessment and the site', async () => {
  const trees = [createTestTree({ lastAssessedAt: '2026-11-18T12:00:00.000Z' })];
  await renderWithSession(<TreeListScreen />, { trees });
  expect(screen.getByText('18 Nov 2026 · Abbey Park')).toBeOnTheScreen();
});

it('lists the trees under a banner while offline', async () => {
  const { session } = await renderWithSession(<TreeListScreen />, { trees: TREES });
  await act(async () => session.sync.state.setState({ isOnline: false }));
  expect(await screen.findByText(/offline\./i)).toBeOnTheScreen();
  expect(getListedTags()).toHaveLength(3);
});

it('shows Urgent beside an unchanged status', async () => {
  const assessment = createTestAssessment({
    state: 'final',
    safetyFactor: 3,
    finalisedAt: TEST_TIMESTAMP,
  });
  assessment.health.priority = 'urgent';
  await renderWithSession(<TreeListScreen />, { assessments: [assessment] });
  expect(screen.getByRole('button', { name: /^T-001/ })).toHaveTextContent(/Stable.*Urgent/);
});

it('searches by species', async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES });
  fireEvent.changeText(screen.getByLabelText('Search tag or species'), 'oak');
  expect(getListedTags()).toEqual(['T-1']);
});

it('filters by the status that is tapped in the overview', async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES });
  await pressControl('checkbox', 'Critical: 1 tree');
  expect(getListedTags()).toEqual(['T-2']);
});

it('offers to show all trees when none matches', async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES });
  await pressControl('radio', 'Monitor');
  await pressControl('button', 'Show all trees');
  expect(getListedTags()).toHaveLength(3);
});

it('limits the list and the overview to the chosen site', async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES });
  await pressControl('button', 'Sort and filter');
  await pressControl('radio', 'Station Road');
  await pressControl('button', 'Show 1 tree');
  expect(getListedTags()).toEqual(['T-2']);
  expect(screen.getByRole('checkbox', { name: 'Stable: 0 trees' })).toBeOnTheScreen();
});

it("shows distances in the user's units when sorted by distance", async () => {
  await renderWithSession(<TreeListScreen />, { trees: TREES, user: { units: 'imperial' } });
  await pressControl('button', 'Sort and filter');
  await pressControl('radio', 'Distance');
  await pressControl('button', 'Show 3 trees');
  // 0.001° of latitude is 111.2 m.
  expect(await screen.findByText('365 ft away')).toBeOnTheScreen();
});

it('says why it cannot sort by distance when location is denied', async () => {
  const location = createSimulatedLocation(() => 'denied');
  await renderWithSession(<TreeListScreen />, { trees: TREES, adapters: { location } });
  await pressControl('button', 'Sort and filter');
  await pressControl('radio', 'Distance');
  expect(await screen.findByText('Location access is denied')).toBeOnTheScreen();
});

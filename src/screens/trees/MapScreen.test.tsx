import { act, fireEvent, screen } from '@testing-library/react-native';

import { useTreeListOptions } from '@/hooks/useTreeListOptions';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createSimulatedLocation } from '@dev/standIns/location/simulatedLocation';

import { MapScreen } from './MapScreen';

const STABLE_TREE = createTestTree({ tag: 'T-1', status: 'stable' });
const CRITICAL_TREE = createTestTree({ tag: 'T-2', status: 'critical', lat: 52.646 });
const TREES = [STABLE_TREE, CRITICAL_TREE];

beforeEach(() => useTreeListOptions.getState().resetOptions());

it('opens the tree whose pin is tapped', async () => {
  const { onNavigate } = await renderWithSession(<MapScreen />, { trees: TREES });
  fireEvent.press(screen.getByRole('button', { name: /^Pin T-2.*Critical/ }));
  expect(onNavigate).toHaveBeenCalledWith('TreeDetail', { treeId: CRITICAL_TREE.id });
});

it("applies the list's search and says so", async () => {
  useTreeListOptions.getState().updateFilter({ searchText: 'T-2' });
  await renderWithSession(<MapScreen />, { trees: TREES });
  expect(screen.getAllByRole('button', { name: /^Pin/ })).toHaveLength(1);
  expect(screen.getByText('1 of 2 trees')).toBeOnTheScreen();
});

it('moves to the first tree when it is added out of view', async () => {
  const { session } = await renderWithSession(<MapScreen />);
  await act(() => session.store.saveTrees([createTestTree({ lat: -33.87, lon: 151.21 })]));
  expect(await screen.findByRole('button', { name: /^Pin T-001/ })).toBeOnTheScreen();
});

it('zooms to the pins of a cluster that is tapped', async () => {
  const trees = [...TREES, createTestTree({ tag: 'T-3', lat: 52.8 })];
  await renderWithSession(<MapScreen />, { trees });
  fireEvent.press(screen.getByRole('button', { name: /^Group of 2 trees/ }));
  expect(await screen.findAllByRole('button', { name: /^Pin T-[12]/ })).toHaveLength(2);
});

it('lists trees that share one position when their cluster is tapped', async () => {
  const trees = [STABLE_TREE, { ...CRITICAL_TREE, lat: STABLE_TREE.lat }];
  await renderWithSession(<MapScreen />, { trees });
  fireEvent.press(screen.getByRole('button', { name: 'Group of 2 trees, worst status Critical' }));
  expect(await screen.findAllByRole('button', { name: /^T-\d/ })).toHaveLength(2);
});

describe('with location denied', () => {
  const options = { trees: TREES, adapters: { location: createSimulatedLocation(() => 'denied') } };

  it('says so and still shows the trees', async () => {
    await renderWithSession(<MapScreen />, options);
    expect(await screen.findByText('Location access is denied')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Pin/ })).toHaveLength(2);
  });

  it('links to the device settings', async () => {
    const { adapters } = await renderWithSession(<MapScreen />, options);
    fireEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));
    expect(adapters.deviceSettings.openSettings).toHaveBeenCalled();
  });
});

it('says that a build without a maps key has no map', async () => {
  await renderWithSession(<MapScreen />, { adapters: { map: { MapView: null } } });
  expect(screen.getByText(/without a Google Maps key/)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import type { LocationFix } from '@/adapters/location/locationAdapter';
import { enterText, pressButton } from '@/testing/controls';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createSimulatedLocation, SIMULATED_FIX } from '@dev/standIns/location/simulatedLocation';

import { TreeFormScreen } from './TreeFormScreen';

const SMALL_LEAVED_LIME_ID = 6;

function renderForm(
  options: Parameters<typeof renderWithSession>[1] = {},
  params: ComponentProps<typeof TreeFormScreen>['route']['params'] = {},
) {
  return renderWithSession(<TreeFormScreen route={{ params }} />, options);
}

async function saveWithTag(tag = 'T-9') {
  await enterText('Tag', tag);
  await pressButton('Save');
}

describe('saving', () => {
  it('opens the detail of the new tree', async () => {
    const { session, onNavigate } = await renderForm();
    await saveWithTag();
    const [{ id: treeId }] = session.store.listTrees();
    expect(onNavigate).toHaveBeenCalledWith('TreeDetail', { treeId });
  });

  it('requires a tag', async () => {
    await renderForm();
    await saveWithTag('  ');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a tag');
  });

  it('refuses a null character, which the server cannot store', async () => {
    await renderForm();
    await saveWithTag('T\0');
    expect(screen.getByRole('alert')).toHaveTextContent('Remove the hidden characters');
  });

  it('refuses a tag that differs from another only in case and spaces', async () => {
    await renderForm({ trees: [createTestTree({ tag: 'T-001' })] });
    await saveWithTag(' t-001 ');
    expect(screen.getByRole('alert')).toHaveTextContent('You already have a tree with this tag');
  });

  it('keeps the entries when storage fails', async () => {
    const { session } = await renderForm();
    jest.spyOn(session.store, 'saveTrees').mockRejectedValue(new Error('disk is full'));
    await saveWithTag('T-9');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('T-9');
  });

  it('changes only the edited field of an existing tree', async () => {
    const tree = createTestTree({ lat: 52.644712345678, speciesName: 'Sycamore', taxonId: 4 });
    const { session } = await renderForm({ trees: [tree] }, { treeId: tree.id });
    await enterText('Notes', 'Ivy severed');
    await pressButton('Save');
    expect(session.store.listTrees()).toMatchObject([
      { ...tree, notes: 'Ivy severed', updatedAt: expect.any(String) },
    ]);
  });
});

describe('species and site', () => {
  it('saves the suggestion that is picked', async () => {
    const { session } = await renderForm();
    await enterText('Species', 'lime');
    await pressButton('Small-leaved lime, Tilia cordata');
    await saveWithTag();
    expect(session.store.listTrees()).toMatchObject([
      { speciesName: 'Small-leaved lime', taxonId: SMALL_LEAVED_LIME_ID },
    ]);
  });

  it('drops the taxon when its name is replaced by free text', async () => {
    const tree = createTestTree({ taxonId: SMALL_LEAVED_LIME_ID });
    const { session } = await renderForm({ trees: [tree] }, { treeId: tree.id });
    await enterText('Species', 'Unknown conifer');
    await pressButton('Save');
    expect(session.store.getTree(tree.id)).toMatchObject({
      speciesName: 'Unknown conifer',
      taxonId: null,
    });
  });

  it("shows the fallback strength of free text in the user's units", async () => {
    await renderForm({ user: { units: 'imperial' } });
    await enterText('Species', 'Unknown conifer');
    expect(screen.getByText(/2,031 psi, a cautious default/)).toBeOnTheScreen();
  });

  it('suggests an existing site', async () => {
    await renderForm({ trees: [createTestTree({ siteName: 'Abbey Park' })] });
    await enterText('Site', 'abb');
    await pressButton('Abbey Park');
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Abbey Park');
  });
});

describe('position', () => {
  it("takes the device's position and shows its accuracy", async () => {
    await renderForm();
    expect(await screen.findByText('Accurate to 4 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-1.133900');
  });

  it('keeps a position from the map until "Use my location" is pressed', async () => {
    await renderForm({}, { position: { lat: 51.5, lon: -0.1 } });
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.500000');
    await pressButton('Use my location');
    await screen.findByText('Accurate to 4 m');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.644700');
  });

  it('keeps a coordinate that is typed before a slow fix arrives', async () => {
    let resolveFix: (fix: LocationFix) => void;
    const getFix = () => new Promise<LocationFix>((resolve) => (resolveFix = resolve));
    await renderForm({ adapters: { location: { ...createSimulatedLocation(), getFix } } });
    await enterText('Latitude', '51.5');
    await act(async () => resolveFix(SIMULATED_FIX));
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.5');
  });

  it('warns of a rough fix', async () => {
    const getFix = async () => ({ ...SIMULATED_FIX, accuracyM: 65 });
    await renderForm({ adapters: { location: { ...createSimulatedLocation(), getFix } } });
    expect(await screen.findByText('This position is only rough')).toBeOnTheScreen();
  });

  it('saves typed negative coordinates without location or a map', async () => {
    const location = createSimulatedLocation(() => 'denied');
    const { session } = await renderForm({ adapters: { location, map: { MapView: null } } });
    await enterText('Latitude', '-34,6037');
    await enterText('Longitude', '-58.3816');
    await saveWithTag();
    expect(session.store.listTrees()).toMatchObject([{ lat: -34.6037, lon: -58.3816 }]);
  });

  it('splits a pasted pair into both fields', async () => {
    await renderForm();
    await enterText('Latitude', '55.9533, -3.1883');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-3.188300');
  });

  it('refuses a latitude over 90', async () => {
    await renderForm();
    await enterText('Latitude', '91');
    await saveWithTag();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter degrees from −90 to 90');
  });
});

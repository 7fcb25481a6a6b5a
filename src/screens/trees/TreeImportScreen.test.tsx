import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { pressButton } from '@/testing/controls';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createTestDocument } from '@/testing/testAdapters';

import { TreeImportScreen } from './TreeImportScreen';

const SURVEY = createTestDocument(
  'survey.csv',
  'Tag,Lat,Lon\nA1,52.6,-1.1\nA2,52.7,-1.2\nA3,,-1.3',
);

async function chooseDocument(document: PickedDocument) {
  const rendered = await renderWithSession(<TreeImportScreen />);
  rendered.adapters.documentPicker.pickDocument.mockResolvedValue(document);
  await pressButton('Choose a CSV file');
  return rendered;
}

it('shows why a row is refused', async () => {
  await chooseDocument(SURVEY);
  expect(await screen.findByText('Row 4 · A3')).toBeOnTheScreen();
  expect(screen.getByText(/^Latitude is empty/)).toBeOnTheScreen();
});

it('saves nothing before the user confirms', async () => {
  const { session } = await chooseDocument(SURVEY);
  await screen.findByRole('button', { name: 'Import 2 trees' });
  expect(session.store.listTrees()).toEqual([]);
});

it('saves the accepted rows on confirmation', async () => {
  const { session } = await chooseDocument(SURVEY);
  await pressButton('Import 2 trees');
  expect(session.store.listTrees()).toMatchObject([{ tag: 'A1' }, { tag: 'A2' }]);
});

it('returns to the preview with nothing saved when saving is cancelled', async () => {
  const { session } = await chooseDocument(SURVEY);
  let releaseStore: () => void;
  void session.store.database.mutex.runExclusive(
    () => new Promise<void>((resolve) => (releaseStore = resolve)),
  );
  await pressButton('Import 2 trees');

  await pressButton('Cancel');
  await act(async () => releaseStore());

  expect(await screen.findByRole('button', { name: 'Import 2 trees' })).toBeEnabled();
  expect(session.store.listTrees()).toEqual([]);
});

it('lets the user match a column whose header is unknown', async () => {
  await chooseDocument(createTestDocument('survey.csv', 'Plaque,Lat,Lon\nA1,52.6,-1.1'));
  await pressButton('Tag, No column');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Plaque, A1' }));
  expect(await screen.findByRole('button', { name: 'Import 1 tree' })).toBeEnabled();
});

it('checks the rows again when one of their tags is taken during the preview', async () => {
  const { session } = await chooseDocument(SURVEY);
  await screen.findByRole('button', { name: 'Import 2 trees' });
  await act(() => session.store.saveTrees([createTestTree({ tag: 'A1' })]));
  await pressButton('Import 2 trees');
  expect(await screen.findByRole('button', { name: 'Import 1 tree' })).toBeEnabled();
});

it('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  await chooseDocument({ ...SURVEY, sizeBytes: 60e6, readBytes });
  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

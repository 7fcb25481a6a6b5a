import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { enterText, pressButton } from '@/testing/controls';
import { createTestAssessment, createTestTree, TEST_USER_ID } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { SyncScreen } from './SyncScreen';

const tree = createTestTree({ tag: 'T-001' });

it('lists a waiting change until Sync now has sent it', async () => {
  const { session, store } = await connectToStubServer();
  await store.saveTrees([tree]);
  await renderWithSession(<SyncScreen />, { session });
  expect(screen.getByText('T-001 · Small-leaved lime')).toBeOnTheScreen();

  await pressButton('Sync now');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('dismisses a conflict notice', async () => {
  const { session, database } = await connectToStubServer({ trees: [tree] });
  await database.notices.write([{ kind: 'treeReplaced', recordId: tree.id, treeId: tree.id }]);
  await renderWithSession(<SyncScreen />, { session });

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('Your edit was replaced')).not.toBeOnTheScreen());
});

it('says why Retry failed while other problems are listed', async () => {
  const { session, database, server } = await connectToStubServer({ trees: [tree] });
  await database.notices.write([{ kind: 'treeReplaced', recordId: tree.id, treeId: tree.id }]);
  server.answerPull.mockRejectedValue(new AxiosError());
  await renderWithSession(<SyncScreen />, { session });

  await pressButton('Retry');

  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
});

it('discards a damaged record only after confirmation', async () => {
  const { store, storage, restartApp } = await connectToStubServer();
  const treeKey = `windfirm:v1:${TEST_USER_ID}:trees:${tree.id}`;
  await store.saveTrees([tree]);
  storage.entries.set(treeKey, '{');
  await renderWithSession(<SyncScreen />, { session: await restartApp() });
  await pressButton('Discard');
  expect(storage.entries.has(treeKey)).toBe(true);

  await pressButton('Discard for good');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

describe('a duplicate tag', () => {
  async function renameRefusedTree(tag: string) {
    const { session, store, sync } = await connectToStubServer();
    await store.saveTrees([tree]);
    sync.state.setState({
      refusedRecords: [{ recordId: tree.id, code: 'duplicateTag', message: '' }],
    });
    await renderWithSession(<SyncScreen />, { session });
    await pressButton('Rename');
    await enterText('Tag', tag);
    await pressButton('Save tag');
  }

  it('waits to be sent once it is renamed', async () => {
    await renameRefusedTree('T-002');

    expect(await screen.findByText('T-002 · Small-leaved lime')).toBeOnTheScreen();
  });

  it('cannot be renamed to the same tag in another case', async () => {
    await renameRefusedTree('t-001');

    expect(await screen.findByText('You already have a tree with this tag')).toBeOnTheScreen();
  });
});

describe('rescued work', () => {
  async function renderRescuedWork() {
    const context = await connectToStubServer();
    const assessment = createTestAssessment({ treeId: tree.id });
    await context.database.rescued.write([{ id: assessment.id, assessment, tree, scans: [] }]);
    await renderWithSession(<SyncScreen />, { session: context.session });
    return context;
  }

  it('can be saved under a new tree', async () => {
    const { store } = await renderRescuedWork();

    await pressButton('Save');
    await pressButton('Save tree');

    await screen.findByText('Saved under T-001');
    expect(store.listTrees()).toMatchObject([{ tag: 'T-001', hasOpenDraft: true }]);
  });

  it('is discarded only after confirmation', async () => {
    const { database } = await renderRescuedWork();
    await pressButton('Discard');
    await screen.findByText('Discard 1 assessment?');
    expect(database.rescued.list()).toHaveLength(1);

    await pressButton('Discard for good');

    await waitFor(() => expect(screen.queryByText('Kept aside')).not.toBeOnTheScreen());
  });
});

import { act, renderHook } from '@testing-library/react-native';

import { SessionProvider } from '@/components/session/SessionProvider';
import { createTestScan, createTombstone } from '@/services/sync/testing/records';
import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestAssessment } from '@/testing/records';

import { useDraft } from './useDraft';

const scan = createTestScan();
const draft = createTestAssessment({ id: scan.assessmentId, scanIds: [scan.id] });

async function renderSyncedDraft() {
  const files = { [scan.fileKey]: 'ply' };
  const { session, database, server } = await connectToStubServer({ draft, scans: [scan], files });
  const { unmount } = renderHook(useDraft, {
    wrapper: ({ children }) => <SessionProvider session={session}>{children}</SessionProvider>,
  });

  async function pullTreeDeletion() {
    server.addPullPage([createTombstone('trees', draft.treeId)]);
    await act(() => session.sync.synchronise());
    await database.mutex.waitUntilIdle();
  }
  return { files: session.files, unmount, pullTreeDeletion };
}

it("keeps the draft's files when another device deletes its tree", async () => {
  const { files, pullTreeDeletion } = await renderSyncedDraft();

  await pullTreeDeletion();

  expect(await files.listLocalFileKeys()).toEqual([scan.fileKey]);
});

it("no longer keeps the draft's files once unmounted", async () => {
  const { files, unmount, pullTreeDeletion } = await renderSyncedDraft();
  unmount();

  await pullTreeDeletion();

  expect(await files.listLocalFileKeys()).toEqual([]);
});

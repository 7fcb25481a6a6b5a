import { createSavedRoutine } from '@/domain/instruments/routines/savedRoutine';
import { createSession } from '@/domain/instruments/routines/session';
import { addReadings, createShot } from '@/domain/instruments/testing/sessions';
import type { Assessment } from '@/domain/records';
import { createTombstone, createUpsert } from '@/services/sync/testing/records';
import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestAssessment } from '@/testing/records';

const assessment = createTestAssessment({ heightM: 20 });
const computed = { ...assessment, state: 'computed' as const, safetyFactor: 6.71 };

function setHeight(heightM: number) {
  return (draft: Assessment) => ({ ...draft, heightM });
}

it('has the last edit after process termination, without a flush', async () => {
  const { draft, restartApp } = await connectToStubServer({ draft: assessment });

  draft.editInputs(setHeight(21));
  draft.editInputs(setHeight(22));
  await new Promise((resolve) => setTimeout(resolve));

  const { store } = await restartApp();
  expect(await store.readAssessment(assessment.id)).toMatchObject({ heightM: 22 });
});

it('returns a computed assessment to draft when an input changes', async () => {
  const { draft } = await connectToStubServer({ draft: computed });

  draft.editInputs(setHeight(21));

  expect(draft.state.getState().assessment).toMatchObject({ state: 'draft', safetyFactor: null });
});

it('keeps the result when an edit changes nothing', async () => {
  const { draft } = await connectToStubServer({ draft: computed });

  draft.editInputs(setHeight(20));

  expect(draft.state.getState().assessment).toEqual(computed);
});

it('never changes a final assessment', async () => {
  const { draft } = await connectToStubServer({ draft: { ...computed, state: 'final' } });

  draft.updateAssessment(setHeight(21));

  expect(draft.state.getState().assessment?.heightM).toBe(20);
});

it('does not save a discarded draft again', async () => {
  const { draft, store } = await connectToStubServer({ draft: assessment });
  await draft.discard(assessment.id);

  draft.editInputs(setHeight(21));
  await draft.flush();

  expect(await store.readAssessment(assessment.id)).toBeNull();
});

it('takes in a pulled change and keeps the identity of unchanged parts', async () => {
  const { draft, server, sync } = await connectToStubServer({ draft: assessment });
  const openedAssessment = draft.state.getState().assessment;
  server.addPullPage([createUpsert('assessments', { ...assessment, heightM: 30 })]);

  await sync.synchronise();

  expect(draft.state.getState().assessment?.heightM).toBe(30);
  expect(draft.state.getState().assessment?.health).toBe(openedAssessment?.health);
});

it('rescues an edit made after another device deleted the tree', async () => {
  const { draft, server, sync, database } = await connectToStubServer({ draft: assessment });
  server.addPullPage([createTombstone('trees', assessment.treeId)]);
  await sync.synchronise();

  draft.editInputs(setHeight(21));
  await draft.flush();

  expect(database.rescued.list()).toMatchObject([{ assessment: { heightM: 21 } }]);
});

describe("a draft's saved routine", () => {
  const session = addReadings(createSession(['heightM']), createShot(30, -2));
  const routine = createSavedRoutine(assessment.id, session);

  it('outlasts process termination', async () => {
    const { database, restartApp } = await connectToStubServer({ draft: assessment });
    await database.routines.write([routine]);

    const { store } = await restartApp();

    expect(store.database.routines.list()).toEqual([routine]);
  });

  it('is removed with the draft', async () => {
    const { database, draft } = await connectToStubServer({ draft: assessment });
    await database.routines.write([routine]);

    await draft.discard(assessment.id);

    expect(database.routines.list()).toEqual([]);
  });
});

describe('after a failed save', () => {
  async function failToSave() {
    const context = await connectToStubServer({ draft: assessment });
    context.storage.terminateAfterWrites(0);
    context.draft.editInputs(setHeight(21));
    await expect(context.draft.flush()).rejects.toThrow();
    context.storage.cancelTermination();
    return context;
  }

  it('reports the failure', async () => {
    const { draft } = await failToSave();

    expect(draft.state.getState().saveState).toBe('failed');
  });

  it('saves the edit on the next flush', async () => {
    const { draft, store } = await failToSave();

    await draft.flush();

    expect(await store.readAssessment(assessment.id)).toMatchObject({ heightM: 21 });
  });

  it('does not let a pull replace the unsaved edit', async () => {
    const { draft, server, sync } = await failToSave();
    server.addPullPage([createUpsert('assessments', { ...assessment, heightM: 30 })]);

    await sync.synchronise();

    expect(draft.state.getState().assessment?.heightM).toBe(21);
  });
});

// testing/storeV1.json holds every kind of value, as release 1.0.0 wrote it to AsyncStorage.
// If a test fails, add a migration; never edit the sample.
import { summariseAssessment } from '@/domain/treeSummary';
import { zAssessment, zScan, zTree, zUser } from '@/services/api/generated/zod.gen';
import { AuthService } from '@/services/session/authService';
import { getSyncActivity } from '@/services/sync/syncActivity';
import { StubServer } from '@/services/sync/testing/stubServer';
import { createTestEnvironment } from '@/testing/testSession';
import { createMemoryStorage } from '@dev/standIns/memoryStorage';

import sample from './testing/storeV1.json';

const USER_ID = '34ec185f-1072-4c03-941f-4ef53f1b9b96';
const ASSESSED_TREE_ID = '10263c81-ffc3-42b1-8b17-bf9999f3aa0b';
const FILE_KEYS = [
  'd5043188-d875-4ea2-b7e1-2484b0228491.ply',
  '452cb802-930c-46fe-bcf4-2cbb1a69d38f.jpg',
  '4503b90f-3ad5-44cc-b1b2-d4f66351081c.jpg',
  '5df56e5b-8cdf-4e94-9458-99675f177d63.csv',
  '4f722cec-e19b-4de6-9b3e-3d264344ddd9.laz',
];

function listSampleValues(collectionName: string) {
  return Object.entries(sample)
    .filter(([key]) => key.includes(`:${collectionName}:`))
    .map(([, text]) => JSON.parse(text));
}

async function openSample() {
  const server = new StubServer();
  const storage = createMemoryStorage(new Map(Object.entries(sample)));
  const environment = createTestEnvironment({ storage, connectivity: server.connectivity });
  for (const fileKey of FILE_KEYS) await environment.files.writeFile(`${USER_ID}/${fileKey}`, '0');
  const auth = new AuthService(environment);
  await auth.restoreSession();
  const session = auth.state.getState().session!;
  const assessments = await session.store.readTreeAssessments(ASSESSED_TREE_ID);
  return { ...session, database: session.store.database, assessments, server };
}

it.each([
  ['users', zUser],
  ['trees', zTree],
  ['assessments', zAssessment],
  ['scans', zScan],
] as const)('reads the %s whole, in the current schema', async (table, schema) => {
  const { database, assessments } = await openSample();

  const records = table === 'assessments' ? assessments : database[table].list();

  expect(records).toMatchObject(listSampleValues(table));
  expect(records.map((record) => schema.parse(record))).toEqual(records);
});

it('lists the trees with their status', async () => {
  const { store } = await openSample();

  expect(store.listTrees()).toMatchObject([
    { tag: 'T-001', status: 'monitor', priority: 'routine', hasOpenDraft: true },
    { tag: 'T-004', status: 'unassessed' },
  ]);
});

it('has the summaries that this release derives', async () => {
  const { database, assessments } = await openSample();

  expect(database.assessments.summaries.list()).toEqual(assessments.map(summariseAssessment));
});

it('keeps every file', async () => {
  const { files } = await openSample();

  expect(await files.listLocalFileKeys()).toEqual(FILE_KEYS);
});

it('keeps the pending upload, the notice and the rescued work', async () => {
  const { database, sync } = await openSample();

  expect(getSyncActivity(database, sync.state.getState())).toMatchObject({
    uploads: { items: [{ fileKey: FILE_KEYS[4], failedAttemptCount: 1 }] },
    conflicts: { items: [{ kind: 'treeReplaced', tree: { tag: 'T-001' } }] },
    rescuedWork: [{ tree: { tag: 'T-003' }, isTreeDeleted: true, assessmentCount: 1 }],
    unreadableCount: 0,
  });
});

it('pushes the queued changes in their order', async () => {
  const { server, sync } = await openSample();

  await sync.synchronise();

  expect(server.answerPush.mock.calls.flat(2)).toMatchObject([
    { table: 'trees', op: 'delete' },
    { table: 'trees', record: { tag: 'T-004' } },
    { table: 'assessments', record: { exposure: 'suburban' } },
  ]);
});

it('pulls from the stored cursor', async () => {
  const { server, sync } = await openSample();

  await sync.synchronise();

  expect(server.answerPull.mock.calls).toEqual([listSampleValues('cursor')]);
});

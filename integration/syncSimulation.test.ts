import { range, sort } from 'd3-array';

import type { Assessment } from '@/domain/records';
import { registerTestClient } from '@dev/backend/testClient';

import { Device } from './simulation/device';
import { Simulation } from './simulation/simulation';
import { listAllFileKeys } from './simulation/userActions';
import { realServer } from './support/realServer';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);

async function readRecords({ session: { store } }: Device) {
  const { assessments, scans } = store.database;
  const assessmentIds = assessments.summaries.list().map(({ id }) => id);
  return {
    profile: store.getProfile(),
    trees: sort(store.listTrees(), ({ id }) => id),
    assessments: await assessments.read(sort(assessmentIds)),
    scans: sort(scans.list(), ({ id }) => id),
  };
}

/** The server assigns the sequence, and a conflict copy has another id. */
function omitAssignedFields({ id, sequence, updatedAt, ...content }: Assessment) {
  return content;
}

describe.each(range(1, SEED_COUNT + 1))('three devices with seed %i:', (seed) => {
  let simulation: Simulation;
  let newDevice: Device;
  let serverRecords: Awaited<ReturnType<typeof readRecords>>;

  function listSurvivingFinals() {
    const { finals, attemptedDeletionIds } = simulation.log;
    return finals.filter(({ assessment }) => !attemptedDeletionIds.has(assessment.treeId));
  }

  beforeAll(async () => {
    const { apiUrl } = realServer;
    const { session: authSession } = await registerTestClient(apiUrl);
    simulation = new Simulation(seed, apiUrl, authSession);
    await simulation.runWithFaults();
    await simulation.syncUntilIdle();

    newDevice = new Device(authSession, { apiUrl });
    await newDevice.startProcess();
    await newDevice.session.sync.synchronise();
    serverRecords = await readRecords(newDevice);
  });

  it('every device holds the records that a new device pulls', async () => {
    for (const device of simulation.devices) {
      expect(await readRecords(device)).toEqual(serverRecords);
    }
  });

  it('no final assessment is lost, altered or duplicated unless its tree was deleted', () => {
    for (const { assessment } of listSurvivingFinals()) {
      const storedFinals = serverRecords.assessments.filter(
        ({ state, health }) => state === 'final' && health.notes === assessment.health.notes,
      );
      expect(storedFinals.map(omitAssignedFields)).toEqual([omitAssignedFields(assessment)]);
    }
  });

  it('the server has the files of every final assessment', async () => {
    for (const { assessment, localFileKeys } of listSurvivingFinals()) {
      // Discarding a draft deletes its files, so only the finalising device's copies can return.
      const wasDiscarded = simulation.log.attemptedDeletionIds.has(assessment.id);
      const expectedKeys = listAllFileKeys(assessment).filter(
        (fileKey) => !wasDiscarded || localFileKeys.includes(fileKey),
      );
      for (const fileKey of expectedKeys) {
        expect(await newDevice.session.files.readText(fileKey)).toBe(fileKey);
      }
    }
  });

  it('every tree that nobody deleted exists', () => {
    const { addedTreeIds, attemptedDeletionIds } = simulation.log;
    const expectedIds = addedTreeIds.filter((treeId) => !attemptedDeletionIds.has(treeId));

    expect(serverRecords.trees.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });

  it('no deleted tree returns', () => {
    const { deletedTreeIds } = simulation.log;

    expect(serverRecords.trees.filter(({ id }) => deletedTreeIds.includes(id))).toEqual([]);
  });

  it('tags are unique ignoring case', () => {
    const tags = serverRecords.trees.map(({ tag }) => tag.toLowerCase());

    expect(new Set(tags).size).toBe(tags.length);
  });

  it('the app and the server derive the same tree status', () => {
    const { store } = newDevice.session;

    expect(store.listTrees()).toMatchObject([...store.database.trees.list()]);
  });
});

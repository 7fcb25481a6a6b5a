import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import type { Assessment, Scan, Tree, User } from '@/domain/records';
import type { Environment } from '@/services/environment';
import { openSession, type Session } from '@/services/session/session';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';
import { createMemoryFiles } from '@dev/standIns/files/memoryFiles';
import { createMemoryStorage } from '@dev/standIns/memoryStorage';

import { createTestTree, createTestUser } from './records';

export interface TestData {
  user?: Partial<User>;
  trees?: Tree[];
  /** A tree is added for each assessment whose tree is not in `trees`. */
  assessments?: Assessment[];
  scans?: Scan[];
  /** File contents by key. */
  files?: Record<string, Uint8Array | string>;
  /** Stored like `assessments`, then opened for `useDraft`. */
  draft?: Assessment;
}

/** Returns a device in memory. Without `connectivity`, its server is unreachable. */
export function createTestEnvironment(overrides: Partial<Environment> = {}): Environment {
  const connectivity =
    overrides.connectivity ??
    createSimulatedConnectivity({ sendRequest: () => Promise.reject(new AxiosError('no server')) });
  return {
    storage: createMemoryStorage(),
    files: createMemoryFiles(connectivity),
    connectivity,
    apiUrl: 'https://api.test',
    createId: randomUUID,
    getTimeMs: () => Date.now(),
    ...overrides,
  };
}

/** Opens a session that holds `data` as already synced records. Its sync engine is not started. */
export async function createTestSession(
  { user, trees = [], assessments = [], scans = [], files = {}, draft }: TestData = {},
  environment = createTestEnvironment(),
): Promise<Session> {
  const session = await openSession(environment, { token: 'token', user: createTestUser(user) });
  const { database } = session.store;
  const allAssessments = draft ? [...assessments, draft] : assessments;
  await database.trees.write(allAssessments.map(({ treeId }) => createTestTree({ id: treeId })));
  await database.trees.write(trees);
  await database.assessments.write(allAssessments);
  await database.scans.write(scans);
  await database.cursor.write(['initial']);
  for (const [fileKey, content] of Object.entries(files)) {
    await session.files.writeFile(fileKey, content);
  }
  if (draft) await session.draft.open(draft);
  return session;
}

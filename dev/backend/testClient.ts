import { createHash, randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { WebSocket } from 'ws';

import type { AuthSession, PullReply, PushRequest, PushResult } from '@/domain/records';
import { zAuthSession, zPullReply, zPushReply } from '@/services/api/generated/zod.gen';

type PushItem = PushRequest['items'][number];
type SyncRecord = NonNullable<PushItem['record']>;

export const TEST_PASSWORD = 'correct horse';

export function createUpsert(table: PushItem['table'], record: SyncRecord): PushItem {
  const { id: recordId, updatedAt } = record;
  return { id: randomUUID(), table, recordId, op: 'upsert', updatedAt, record } as PushItem;
}

export function createDeletion(table: PushItem['table'], record: SyncRecord): PushItem {
  return { ...createUpsert(table, record), op: 'delete', record: null };
}

/** Calls the API directly, without the app's store and queue. `http` resolves for any status. */
export class TestClient {
  readonly http: AxiosInstance;

  constructor(
    private readonly apiUrl: string,
    readonly session: AuthSession,
  ) {
    const headers = { Authorization: `Bearer ${session.token}` };
    this.http = axios.create({ baseURL: apiUrl, headers, validateStatus: null });
  }

  async pushItems(items: PushItem[]): Promise<PushResult[]> {
    const { data } = await this.http.post('/sync/push', { items });
    return zPushReply.parse(data).results;
  }

  async pullChanges(since?: string): Promise<PullReply> {
    const { data } = await this.http.get('/sync/pull', { params: { since } });
    return zPullReply.parse(data);
  }

  uploadFile(path: string, content: Buffer, digestOverrides = {}): Promise<AxiosResponse> {
    const md5 = createHash('md5').update(content).digest('hex');
    const params = { sizeBytes: content.length, md5, ...digestOverrides };
    return this.http.put(path, content, { params });
  }

  openSocket(): WebSocket {
    const socket = new WebSocket(`${this.apiUrl}/sync/live`);
    return socket.once('open', () => socket.send(JSON.stringify({ token: this.session.token })));
  }
}

/** Registers a new account and returns a client that is signed in to it. */
export async function registerTestClient(apiUrl: string): Promise<TestClient> {
  const registration = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  const { data } = await axios.post(`${apiUrl}/auth/register`, registration);
  return new TestClient(apiUrl, zAuthSession.parse(data));
}

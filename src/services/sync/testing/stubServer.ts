import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import type { ErrorReply, PushResult } from '@/domain/records';
import { openSession } from '@/services/session/session';
import { InterruptibleStorage } from '@/services/storage/testing/interruptibleStorage';
import type { Change } from '@/services/storage/types';
import type { PushItem } from '@/services/sync/types';
import { createTestUser } from '@/testing/records';
import { createTestEnvironment, createTestSession, type TestData } from '@/testing/testSession';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';

export function createResult(
  serverRecord: Change,
  overrides: Partial<PushResult> = {},
): PushResult {
  return {
    recordId: serverRecord.recordId,
    outcome: 'applied',
    serverRecord,
    conflictCopyId: null,
    missingFileKeys: [],
    ...overrides,
  };
}

/** Returns what axios throws for an error reply. */
export function createErrorReply(status: number, reply: Partial<ErrorReply>): AxiosError {
  const data = JSON.stringify({ message: '', fieldErrors: [], refusedRecords: [], ...reply });
  return Object.assign(new AxiosError(), { response: { status, data } as AxiosResponse });
}

class StubSocket {
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();
  readonly addEventListener = jest.fn();

  constructor(readonly url: string) {}
}

/** Gives scripted replies and applies no rule. By default it accepts everything. */
export class StubServer {
  readonly answerPush = jest.fn(async (items: PushItem[]) =>
    items.map((item) => createResult(item)),
  );
  readonly answerPull = jest.fn(async (since = 'initial') => ({
    changes: [] as Change[],
    nextSince: since,
    hasMore: false,
  }));
  /** Answers every other route. */
  readonly answerRequest = jest.fn<Promise<unknown>, Parameters<AxiosAdapter>>(async () => '');
  readonly sockets: StubSocket[] = [];

  readonly connectivity = createSimulatedConnectivity({
    sendRequest: async (config) => {
      const status = config.method === 'put' ? 204 : 200;
      return { status, statusText: '', headers: {}, config, data: await this.createBody(config) };
    },
    openSocket: (url) => {
      const socket = new StubSocket(url);
      this.sockets.push(socket);
      return socket as unknown as WebSocket;
    },
  });

  addPullPage(changes: Change[], { nextSince = 'next', hasMore = false } = {}) {
    this.answerPull.mockResolvedValueOnce({ changes, nextSince, hasMore });
  }

  /** Returns the record ids of each pushed batch. */
  listPushedIds(): string[][] {
    return this.answerPush.mock.calls.map(([items]) => items.map((item) => item.recordId));
  }

  private async createBody(config: Parameters<AxiosAdapter>[0]): Promise<unknown> {
    if (config.url === '/sync/push') {
      return JSON.stringify({ results: await this.answerPush(JSON.parse(config.data).items) });
    }
    if (config.url === '/sync/pull') {
      return JSON.stringify(await this.answerPull(config.params.since));
    }
    return this.answerRequest(config);
  }
}

/** Opens a session that holds `data` as synced records and talks to a stub server. */
export async function connectToStubServer(data: TestData = {}) {
  const server = new StubServer();
  const storage = new InterruptibleStorage();
  const environment = createTestEnvironment({ storage, connectivity: server.connectivity });
  const session = await createTestSession(data, environment);

  async function restartApp() {
    storage.cancelTermination();
    const restartedSession = await openSession(environment, {
      token: 'token',
      user: createTestUser(),
    });
    await restartedSession.store.database.mutex.waitUntilIdle();
    return restartedSession;
  }

  return { ...session, session, database: session.store.database, server, storage, restartApp };
}

import { waitForResetCode } from '@dev/backend/mail';
import { type FakeServer, startFakeServer } from '@dev/fakeServer/startFakeServer';
import type { AxiosResponse } from 'axios';

import { zErrorReply } from '@/services/api/generated/zod.gen';

import { realServer } from './realServer';

interface ContractServer {
  apiUrl: string;
  getResetCode(email: string): string | Promise<string>;
}

/** Defines the same tests twice: against the real server and against the fake one. */
export function describeContract(defineTests: (getServer: () => ContractServer) => void): void {
  describe('real server', () => {
    defineTests(() => ({
      apiUrl: realServer.apiUrl,
      getResetCode: (email) => waitForResetCode(realServer.mailFile, email),
    }));
  });

  describe('fake server', () => {
    let fakeServer: FakeServer;
    beforeAll(async () => {
      fakeServer = await startFakeServer();
    });
    afterAll(() => fakeServer.stop());
    defineTests(() => fakeServer);
  });
}

/** Returns the status and code of a failed request, such as "401 sessionEnded". */
export async function getError(request: Promise<AxiosResponse>): Promise<string> {
  const { status, data } = await request;
  return `${status} ${zErrorReply.parse(data).code}`;
}

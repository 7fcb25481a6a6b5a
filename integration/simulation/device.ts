import axios, { type AxiosResponse } from 'axios';

import type { AuthSession } from '@/domain/records';
import type { Environment } from '@/services/environment';
import { openSession, stopSession, type Session } from '@/services/session/session';
import {
  InterruptibleStorage,
  ProcessTerminatedError,
} from '@/services/storage/testing/interruptibleStorage';
import { createTestEnvironment } from '@/testing/testSession';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';

export type RequestInterceptor = (send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

const sendOverHttp = axios.getAdapter('http');

/** The app's real session on a phone whose storage and files outlive its process. */
export class Device {
  readonly storage = new InterruptibleStorage();
  session!: Session;
  interceptRequest: RequestInterceptor | null = null;
  private readonly environment: Environment;

  constructor(
    private readonly authSession: AuthSession,
    overrides: Partial<Environment>,
  ) {
    const connectivity = createSimulatedConnectivity({
      sendRequest: (config) => {
        const send = () => sendOverHttp(config);
        return this.interceptRequest ? this.interceptRequest(send) : send();
      },
    });
    this.environment = createTestEnvironment({ ...overrides, storage: this.storage, connectivity });
  }

  async startProcess(): Promise<void> {
    this.storage.cancelTermination();
    this.session = await openSession(this.environment, this.authSession);
  }

  /** Runs `operation`, which a scheduled termination may cut short. */
  async runUntilTerminated(operation: (session: Session) => Promise<void>): Promise<void> {
    try {
      await operation(this.session);
    } catch (error) {
      if (!(error instanceof ProcessTerminatedError)) throw error;
    }
  }

  async restartProcess(): Promise<void> {
    this.storage.terminateAfterWrites(0);
    await stopSession(this.session);
    await this.startProcess();
  }
}

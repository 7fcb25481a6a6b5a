import { AxiosError } from 'axios';

import type { AuthSession } from '@/domain/records';
import { restoreRescuedWork } from '@/services/sync/rescuedWork';
import { getSyncActivity } from '@/services/sync/syncActivity';
import { getSyncStatus } from '@/services/sync/syncStatus';

import { Device, type RequestInterceptor } from './device';
import { SeededRandom } from './random';
import { ActionLog, performRandomAction } from './userActions';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [-HOUR_MS, 0, HOUR_MS];
const MAX_STEP_DURATION_MS = HOUR_MS / 4;

const STEP_COUNT = 60;
const SYNC_PROBABILITY = 0.4;
const TERMINATION_PROBABILITY = 0.15;
const MAX_WRITES_BEFORE_TERMINATION = 8;
const LOST_REQUEST_PROBABILITY = 0.03;
const LOST_REPLY_PROBABILITY = 0.08;
const EDIT_DURING_REQUEST_PROBABILITY = 0.15;
const MAX_CONVERGENCE_ROUND_COUNT = 8;

/** Three devices of one account, whose users, networks and processes act at random. */
export class Simulation {
  readonly log = new ActionLog();
  readonly devices: Device[];
  private readonly random: SeededRandom;
  private timeMs = Date.parse('2026-06-01T08:00:00Z');

  constructor(seed: number, apiUrl: string, authSession: AuthSession) {
    this.random = new SeededRandom(seed);
    const createId = () => this.random.createId();
    this.devices = CLOCK_OFFSETS_MS.map(
      (offsetMs) =>
        new Device(authSession, { apiUrl, createId, getTimeMs: () => this.timeMs + offsetMs }),
    );
  }

  async runWithFaults(): Promise<void> {
    for (const device of this.devices) {
      await device.startProcess();
      device.interceptRequest = this.createFaultyNetwork(device);
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await this.runStep(this.random.pickItem(this.devices)!);
    }
  }

  /** Syncs without faults, applying the fixes that the Sync screen offers, until nothing waits. */
  async syncUntilIdle(): Promise<void> {
    for (const device of this.devices) device.interceptRequest = null;
    for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex++) {
      const hadUnsyncedWork = this.devices.some(hasUnsyncedWork);
      for (const device of this.devices) {
        await device.session.sync.retryAll();
        await this.fixProblems(device);
      }
      if (!hadUnsyncedWork) return;
    }
    throw new Error(`work is still unsynced after ${MAX_CONVERGENCE_ROUND_COUNT} rounds`);
  }

  private async runStep(device: Device): Promise<void> {
    const { random } = this;
    this.timeMs += random.pickInteger(MAX_STEP_DURATION_MS);
    const isTerminating = random.pickBoolean(TERMINATION_PROBABILITY);
    if (isTerminating) {
      device.storage.terminateAfterWrites(random.pickInteger(MAX_WRITES_BEFORE_TERMINATION));
    }
    if (random.pickBoolean(SYNC_PROBABILITY)) await device.session.sync.synchronise();
    else await this.performAction(device);
    if (isTerminating) await device.restartProcess();
  }

  private performAction(device: Device): Promise<void> {
    const { random, log } = this;
    return device.runUntilTerminated((session) => performRandomAction({ session, random, log }));
  }

  private createFaultyNetwork(device: Device): RequestInterceptor {
    const { random } = this;
    return async (send) => {
      if (random.pickBoolean(LOST_REQUEST_PROBABILITY)) throw new AxiosError('request lost');
      const reply = await send();
      if (random.pickBoolean(EDIT_DURING_REQUEST_PROBABILITY)) await this.performAction(device);
      if (random.pickBoolean(LOST_REPLY_PROBABILITY)) throw new AxiosError('reply lost');
      return reply;
    };
  }

  private async fixProblems({ session: { store, files, sync } }: Device): Promise<void> {
    const createId = () => this.random.createId();
    const { refused, rescuedWork } = getSyncActivity(store.database, sync.state.getState());
    for (const { code, table, tree } of refused.items) {
      if (code !== 'duplicateTag' || !tree) throw new Error(`${table} record refused: ${code}`);
      await store.saveTrees([{ ...tree, tag: createId() }]);
    }
    for (const { tree } of rescuedWork) {
      await restoreRescuedWork({ store, files, createId }, { ...tree, tag: createId() });
    }
  }
}

function hasUnsyncedWork({ session: { store, sync } }: Device): boolean {
  return getSyncStatus(store.database, sync.state.getState()).unsyncedCount > 0;
}

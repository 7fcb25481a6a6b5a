import { randomUUID } from 'node:crypto';

import type { Request } from 'express';
import type { WebSocket } from 'ws';

import type { AuthSession, Registration } from '@/domain/records';

import { ChangeLog } from './changeLog';
import { HttpError } from './errors';

export interface Account {
  id: string;
  email: string;
  password: string;
  resetCode: string | null;
  activeTokens: Set<string>;
  changeLog: ChangeLog;
  filesByKey: Map<string, Buffer>;
  sockets: Set<WebSocket>;
}

export function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

export class Accounts {
  readonly byEmail = new Map<string, Account>();
  private readonly byIssuedToken = new Map<string, Account>();

  createAccount({ email, password, displayName = '' }: Registration): Account {
    if (this.byEmail.has(email)) throw new HttpError(409, 'emailTaken');
    const now = new Date().toISOString();
    const account: Account = {
      id: randomUUID(),
      email,
      password,
      resetCode: null,
      activeTokens: new Set(),
      changeLog: new ChangeLog(),
      filesByKey: new Map(),
      sockets: new Set(),
    };
    const profile = { id: account.id, email, displayName, createdAt: now, updatedAt: now };
    account.changeLog.storeRecord('users', { ...profile, units: 'metric', defaultWindSpeed: 25 });
    this.byEmail.set(email, account);
    return account;
  }

  startSession(account: Account): AuthSession {
    const token = randomUUID();
    account.activeTokens.add(token);
    this.byIssuedToken.set(token, account);
    return { token, user: account.changeLog.listRecords('users')[0] };
  }

  authenticateToken(token: string): Account {
    const account = this.byIssuedToken.get(token);
    if (account && this.byEmail.get(account.email) !== account) {
      throw new HttpError(401, 'accountDeleted');
    }
    if (!account?.activeTokens.has(token)) throw new HttpError(401, 'sessionEnded');
    return account;
  }

  authenticateRequest(request: Request): Account {
    return this.authenticateToken(getBearerToken(request));
  }
}

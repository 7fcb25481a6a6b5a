import { createStore } from 'zustand/vanilla';

import type { AuthSession } from '@/domain/records';
import { deleteAccount, logOut } from '@/services/api/accountRoutes';
import { ApiClient } from '@/services/api/apiClient';
import { getSessionEndReason, hasErrorCode, type SessionEndReason } from '@/services/api/apiError';
import type { Environment } from '@/services/environment';
import { FileStore } from '@/services/files/fileStore';
import { CachedCollection } from '@/services/storage/collection';
import { ROOT_KEY_PREFIX } from '@/services/storage/database';
import {
  deleteAccountKeys,
  deleteUnusedDeviceKeys,
  listStoredAccounts,
  type StoredAccount,
} from '@/services/storage/storedAccounts';

import { openSession, stopSession, type Session } from './session';

export type AuthState =
  | { status: 'loading'; session: null }
  | { status: 'signedIn'; session: Session }
  | { status: 'signedOut'; reason: null; session: null }
  | { status: 'signedOut'; reason: 'sessionEnded'; email: string; session: null }
  /** The session no longer syncs. It stays open so that its data can be exported. */
  | { status: 'signedOut'; reason: 'accountDeleted'; session: Session };

/** A `signedOut` login is kept only until the server has revoked its token. */
interface StoredLogin extends AuthSession {
  state: 'active' | 'accountDeleted' | 'signedOut';
}

const SIGNED_OUT: AuthState = { status: 'signedOut', reason: null, session: null };

/** Decides whose data is open, and keeps the session token across restarts. */
export class AuthService {
  readonly state = createStore<AuthState>(() => ({ status: 'loading', session: null }));
  /** For the routes that need no token. */
  readonly anonymousApi: ApiClient;
  private readonly logins: CachedCollection<StoredLogin>;

  constructor(private readonly environment: Environment) {
    this.anonymousApi = new ApiClient(environment);
    const keyPrefix = `${ROOT_KEY_PREFIX}logins:`;
    this.logins = new CachedCollection(environment.storage, keyPrefix, (login) => login.token);
  }

  /** Opens the session that was open when the app last ran. It needs no connection. */
  async restoreSession(): Promise<void> {
    await this.logins.load(await this.environment.storage.getAllKeys());
    const login = this.findCurrentLogin();
    if (login) this.publishSession(await openSession(this.environment, login), login);
    else this.state.setState(SIGNED_OUT, true);
  }

  async startSession(authSession: AuthSession): Promise<void> {
    const login: StoredLogin = { ...authSession, state: 'active' };
    const session = await openSession(this.environment, login);
    // A login whose removal failed must not be the one that the next start opens.
    await this.logins.write(this.logins.list().map((other) => ({ ...other, state: 'signedOut' })));
    await this.logins.write([login]);
    this.publishSession(session, login);
    void this.revokeSignedOutTokens();
  }

  /** Keeps the user's data and queue for their next sign-in. Rejects if the draft cannot be saved. */
  async signOut(): Promise<void> {
    const { session, login } = this.requireSession();
    await session.draft.flush();
    await this.logins.write([{ ...login, state: 'signedOut' }]);
    await stopSession(session);
    this.state.setState(SIGNED_OUT, true);
    void this.revokeSignedOutTokens();
  }

  /** Deletes the account on the server, then its data on this device. */
  async deleteAccount(): Promise<void> {
    const { session } = this.requireSession();
    // A running sync would report the deletion as another device's.
    await stopSession(session);
    try {
      await deleteAccount(session.api);
    } catch (error) {
      if (!hasErrorCode(error, 'accountDeleted')) {
        session.sync.start();
        throw error;
      }
    }
    await this.removeLocalData();
  }

  /** Wipes the open user's data. The login goes last, so an interrupted wipe is offered again. */
  async removeLocalData(): Promise<void> {
    const { userId } = this.requireSession().session;
    await this.deleteUserData(userId);
    const userLogins = this.logins.list().filter((login) => login.user.id === userId);
    await this.logins.remove(userLogins.map((login) => login.token));
    this.state.setState(SIGNED_OUT, true);
  }

  listStoredAccounts(): Promise<StoredAccount[]> {
    return listStoredAccounts(this.environment.storage);
  }

  /** Wipes a signed-out user's data, unsynced work included. It needs no connection. */
  async removeStoredAccount(userId: string): Promise<void> {
    if (this.state.getState().session?.userId === userId) {
      throw new Error(`userId ${userId} has an open session`);
    }
    await this.deleteUserData(userId);
  }

  /** Never rejects: a token that cannot be revoked now is kept for the next call. */
  async revokeSignedOutTokens(): Promise<void> {
    const signedOutLogins = this.logins.list().filter((login) => login.state === 'signedOut');
    await Promise.allSettled(signedOutLogins.map((login) => this.revokeToken(login.token)));
  }

  /** The files go first, so that an interrupted wipe leaves the account listed. */
  private async deleteUserData(userId: string): Promise<void> {
    const { files, storage } = this.environment;
    const userFiles = new FileStore(files, this.anonymousApi, userId);
    await userFiles.deleteLocalFiles(await userFiles.listLocalFileKeys());
    await files.deleteCachedFiles();
    await deleteAccountKeys(storage, userId);
    await deleteUnusedDeviceKeys(storage);
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await logOut(new ApiClient(this.environment, token));
    } catch (error) {
      if (!getSessionEndReason(error)) throw error;
    }
    await this.logins.remove([token]);
  }

  private findCurrentLogin(): StoredLogin | undefined {
    return this.logins.list().find((login) => login.state !== 'signedOut');
  }

  private requireSession(): { session: Session; login: StoredLogin } {
    const { session, status } = this.state.getState();
    const login = this.findCurrentLogin();
    if (!session || !login) throw new Error(`no session is open; status is ${status}`);
    return { session, login };
  }

  private publishSession(session: Session, login: StoredLogin): void {
    if (login.state === 'accountDeleted') {
      this.state.setState({ status: 'signedOut', reason: 'accountDeleted', session }, true);
      return;
    }
    const unsubscribe = session.sync.sessionEnds.subscribe((reason) => {
      unsubscribe();
      void this.endSession(session, login, reason);
    });
    this.state.setState({ status: 'signedIn', session }, true);
  }

  /** A failed write does not keep the session open: the next start gets the same 401. */
  private async endSession(
    session: Session,
    login: StoredLogin,
    reason: SessionEndReason,
  ): Promise<void> {
    const loginUpdate =
      reason === 'accountDeleted'
        ? this.logins.write([{ ...login, state: 'accountDeleted' }])
        : this.logins.remove([login.token]);
    await Promise.allSettled([loginUpdate, session.draft.flush(), stopSession(session)]);
    const signedOutState: AuthState =
      reason === 'accountDeleted'
        ? { status: 'signedOut', reason, session }
        : { status: 'signedOut', reason, email: login.user.email, session: null };
    this.state.setState(signedOutState, true);
  }
}

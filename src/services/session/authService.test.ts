import { randomUUID } from 'node:crypto';

import type { SessionEndReason } from '@/services/api/apiError';
import { createErrorReply, StubServer } from '@/services/sync/testing/stubServer';
import { createTestTree, createTestUser } from '@/testing/records';
import { createTestEnvironment } from '@/testing/testSession';

import { AuthService } from './authService';

const tree = createTestTree();
const user = createTestUser();

function getSession(auth: AuthService) {
  return auth.state.getState().session!;
}

async function signInAndAddTree() {
  const server = new StubServer();
  const environment = createTestEnvironment({ connectivity: server.connectivity });

  async function startApp() {
    const authService = new AuthService(environment);
    await authService.restoreSession();
    return authService;
  }

  const auth = await startApp();
  await auth.startSession({ token: 'first', user });
  await getSession(auth).store.saveTrees([tree]);
  return { auth, server, environment, startApp };
}

async function receive401(code: SessionEndReason) {
  const context = await signInAndAddTree();
  const stateChange = new Promise((resolve) => context.auth.state.subscribe(resolve));
  context.server.answerPush.mockRejectedValueOnce(createErrorReply(401, { code }));
  await getSession(context.auth).sync.synchronise();
  await stateChange;
  return context;
}

it('restores the session without a connection', async () => {
  const { server, startApp } = await signInAndAddTree();
  server.connectivity.setOnline(false);

  expect(getSession(await startApp()).store.listTrees()).toHaveLength(1);
});

describe('signOut', () => {
  it("keeps unsynced work for the user's next sign-in", async () => {
    const { auth } = await signInAndAddTree();

    await auth.signOut();
    await auth.startSession({ token: 'second', user });

    expect(getSession(auth).store.database.queue.has(tree.id)).toBe(true);
  });

  it('hides the data from another user', async () => {
    const { auth } = await signInAndAddTree();

    await auth.signOut();
    await auth.startSession({ token: 'second', user: createTestUser({ id: randomUUID() }) });

    expect(getSession(auth).store.listTrees()).toEqual([]);
  });

  it('revokes the token', async () => {
    const { auth, server } = await signInAndAddTree();
    const request = new Promise((resolve) =>
      server.answerRequest.mockImplementation(async (config) => resolve(config)),
    );

    await auth.signOut();

    expect(await request).toMatchObject({
      url: '/auth/logout',
      headers: { Authorization: 'Bearer first' },
    });
  });

  it('revokes the token after a restart if the device was offline', async () => {
    const { auth, server, startApp } = await signInAndAddTree();
    server.connectivity.setOnline(false);
    await auth.signOut();
    const restartedAuth = await startApp();

    server.connectivity.setOnline(true);
    await restartedAuth.revokeSignedOutTokens();

    expect(server.answerRequest.mock.calls).toMatchObject([
      [{ url: '/auth/logout', headers: { Authorization: 'Bearer first' } }],
    ]);
  });
});

describe('a 401', () => {
  it('signs the user out and says why', async () => {
    const { auth } = await receive401('sessionEnded');

    expect(auth.state.getState()).toMatchObject({ status: 'signedOut', reason: 'sessionEnded' });
  });

  it('keeps the queue for the same user', async () => {
    const { auth } = await receive401('sessionEnded');

    await auth.startSession({ token: 'second', user });

    expect(getSession(auth).store.database.queue.has(tree.id)).toBe(true);
  });

  it('does not reopen a login that could not be removed once another user has signed in', async () => {
    const { auth, environment, startApp } = await signInAndAddTree();
    jest.spyOn(environment.storage, 'multiRemove').mockRejectedValueOnce(new Error('disk full'));
    const stateChange = new Promise((resolve) => auth.state.subscribe(resolve));
    getSession(auth).sync.sessionEnds.emit('sessionEnded');
    await stateChange;

    await auth.startSession({ token: 'second', user: createTestUser({ id: randomUUID() }) });

    expect(getSession(await startApp()).store.listTrees()).toEqual([]);
  });

  it("keeps a deleted account's data readable, also after a restart", async () => {
    const { startApp } = await receive401('accountDeleted');

    const auth = await startApp();

    expect(auth.state.getState()).toMatchObject({ status: 'signedOut', reason: 'accountDeleted' });
    expect(getSession(auth).store.listTrees()).toHaveLength(1);
  });
});

describe('deleteAccount', () => {
  it('leaves no key or file on the device', async () => {
    const { auth, environment } = await signInAndAddTree();
    await getSession(auth).files.writeFile('photo.jpg', 'jpeg');

    await auth.deleteAccount();

    expect(await environment.storage.getAllKeys()).toEqual([]);
    expect(await environment.files.listFiles(user.id)).toEqual([]);
  });

  it('deletes the cached copies of picked files', async () => {
    const { auth, environment } = await signInAndAddTree();
    const deleteCachedFiles = jest.spyOn(environment.files, 'deleteCachedFiles');

    await auth.deleteAccount();

    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it("removes the device's settings with its last user", async () => {
    const { auth, environment } = await signInAndAddTree();
    await environment.storage.multiSet([['device/instrument', '{}']]);

    await auth.deleteAccount();

    expect(await environment.storage.getAllKeys()).toEqual([]);
  });

  it("keeps the device's settings for another user", async () => {
    const { auth, environment } = await signInAndAddTree();
    await environment.storage.multiSet([['device/instrument', '{}']]);
    await auth.signOut();
    await auth.startSession({ token: 'second', user: createTestUser({ id: randomUUID() }) });

    await auth.deleteAccount();

    expect(await environment.storage.getAllKeys()).toContain('device/instrument');
  });

  it('removes nothing if the server is unreachable', async () => {
    const { auth, server, startApp } = await signInAndAddTree();
    server.connectivity.setOnline(false);

    await expect(auth.deleteAccount()).rejects.toMatchObject({ code: 'cantConnect' });

    expect(getSession(await startApp()).store.listTrees()).toHaveLength(1);
  });
});

describe('a signed-out account', () => {
  async function signOutWithPhoto() {
    const context = await signInAndAddTree();
    const { store, files } = getSession(context.auth);
    await store.updateProfile({ units: 'imperial' });
    await files.writeFile('photo.jpg', 'jpeg');
    await context.auth.signOut();
    await context.auth.revokeSignedOutTokens();
    return context;
  }

  it('is listed with its unsynced work', async () => {
    const { auth } = await signOutWithPhoto();

    expect(await auth.listStoredAccounts()).toEqual([
      { userId: user.id, email: user.email, treeCount: 1, unsyncedCount: 2 },
    ]);
  });

  it('leaves no key or file once it is removed', async () => {
    const { auth, environment } = await signOutWithPhoto();

    await auth.removeStoredAccount(user.id);

    expect(await environment.storage.getAllKeys()).toEqual([]);
    expect(await environment.files.listFiles(user.id)).toEqual([]);
  });

  it("is removed without another account's data", async () => {
    const { auth } = await signOutWithPhoto();
    const otherUser = createTestUser({ id: randomUUID() });
    await auth.startSession({ token: 'second', user: otherUser });
    await getSession(auth).store.saveTrees([tree]);

    await auth.removeStoredAccount(user.id);

    expect(await auth.listStoredAccounts()).toMatchObject([{ userId: otherUser.id, treeCount: 1 }]);
  });

  it('cannot be removed once it has signed in again', async () => {
    const { auth } = await signOutWithPhoto();
    await auth.startSession({ token: 'second', user });

    await expect(auth.removeStoredAccount(user.id)).rejects.toThrow('has an open session');
  });
});

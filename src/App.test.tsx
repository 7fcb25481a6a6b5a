// The account and settings screens, inside the whole app, against a stub server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen } from '@testing-library/react-native';

import type { ErrorReply } from '@/domain/records';
import { AuthService } from '@/services/session/authService';
import { createUpsert } from '@/services/sync/testing/records';
import { createErrorReply, StubServer } from '@/services/sync/testing/stubServer';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestTree, createTestUser } from '@/testing/records';
import { createTestAdapters, type TestAdapters } from '@/testing/testAdapters';
import { createTestEnvironment } from '@/testing/testSession';

import { createApp } from './App';

jest.useFakeTimers();
// The mocked sheets have no portal, so the real provider would hide them along with the screen.
jest.mock('@/components/ui/SheetProvider', () => ({
  SheetProvider: jest.requireMock('@gorhom/bottom-sheet').BottomSheetModalProvider,
}));

const PASSWORD = 'quercus-robur';
const NEW_PASSWORD = 'fagus-sylvatica';
const user = createTestUser();
const authSession = { token: 'token', user };

let server: StubServer;
let adapters: TestAdapters;

beforeEach(async () => {
  await AsyncStorage.clear();
  server = new StubServer();
  server.answerRequest.mockResolvedValue(JSON.stringify(authSession));
  adapters = { ...createTestAdapters(), connectivity: server.connectivity };
});

async function startApp() {
  const App = createApp(adapters, 'https://api.test');
  await renderAsync(<App />);
}

/** Starts the app offline, for a user whose tree T-001 has not synced. */
async function startWithUnsyncedTree() {
  const auth = new AuthService(createTestEnvironment({ ...adapters, storage: AsyncStorage }));
  await auth.startSession(authSession);
  const { store, sync } = auth.state.getState().session!;
  server.addPullPage([createUpsert('users', user)]);
  await sync.synchronise();
  await store.saveTrees([createTestTree({ tag: 'T-001' })]);
  server.connectivity.setOnline(false);
  await startApp();
}

async function openSettings() {
  await startWithUnsyncedTree();
  await pressControl('tab', 'Settings');
}

async function reconnect() {
  await act(async () => server.connectivity.setOnline(true));
}

function refuseRequests(status: number, reply: Partial<ErrorReply>) {
  server.answerRequest.mockRejectedValue(createErrorReply(status, reply));
}

function getRequestBody(url: string) {
  const [request] = server.answerRequest.mock.calls.find(([config]) => config.url === url)!;
  return JSON.parse(request.data);
}

async function submitCredentials(buttonName: string, password = PASSWORD) {
  await enterText('E-mail', ` ${user.email} `);
  await enterText('Password', password);
  await pressButton(buttonName);
}

describe('Sign in', () => {
  beforeEach(startApp);

  it('sends the e-mail without its spaces and opens the tree list', async () => {
    await submitCredentials('Sign in');

    expect(await screen.findByText('No trees yet')).toBeOnTheScreen();
    expect(getRequestBody('/auth/login')).toEqual({ email: user.email, password: PASSWORD });
  });

  it('refuses a password of 7 characters without a request', async () => {
    await submitCredentials('Sign in', '7 chars');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
    expect(server.answerRequest).not.toHaveBeenCalled();
  });

  it.each<[number, Partial<ErrorReply>, string]>([
    [401, { code: 'invalidCredentials' }, 'Wrong e-mail or password'],
    [
      422,
      { code: 'invalidRequest', fieldErrors: [{ field: 'email', message: '' }] },
      'Enter a valid e-mail address',
    ],
    [429, { code: 'rateLimited' }, 'Too many attempts'],
  ])('explains a %i', async (status, reply, expectedText) => {
    refuseRequests(status, reply);

    await submitCredentials('Sign in');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows "Can\'t connect" when the server is unreachable', async () => {
    server.connectivity.setOnline(false);

    await submitCredentials('Sign in');

    expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  beforeEach(async () => {
    await startApp();
    await pressButton('Create account');
  });

  it('registers with a name and opens the tree list', async () => {
    await enterText('Name (optional)', 'Robin Ash');

    await submitCredentials('Create account');

    expect(await screen.findByText('No trees yet')).toBeOnTheScreen();
    expect(getRequestBody('/auth/register')).toMatchObject({ displayName: 'Robin Ash' });
  });

  it('says that an e-mail is taken', async () => {
    refuseRequests(409, { code: 'emailTaken' });

    await submitCredentials('Create account');

    expect(await screen.findByText('This e-mail already has an account')).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  beforeEach(async () => {
    await startApp();
    await enterText('E-mail', user.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await enterText('Code', '12345678');
    await enterText('New password', NEW_PASSWORD);
  });

  it('sets the new password with the code and signs in', async () => {
    await pressButton('Set password and sign in');

    expect(await screen.findByText('No trees yet')).toBeOnTheScreen();
    expect(getRequestBody('/auth/password-reset/confirm')).toEqual({
      email: user.email,
      code: '12345678',
      newPassword: NEW_PASSWORD,
    });
  });

  it('says that a code is wrong', async () => {
    refuseRequests(422, { code: 'invalidResetCode' });

    await pressButton('Set password and sign in');

    expect(await screen.findByText('This code is wrong or has expired')).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  async function receive401(code: ErrorReply['code']) {
    await startWithUnsyncedTree();
    server.answerPush.mockRejectedValueOnce(createErrorReply(401, { code }));
    await reconnect();
  }

  it('returns to Sign in, after which the unsynced work is sent', async () => {
    await receive401('sessionEnded');

    await enterText('Password', PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(server.answerPush.mock.calls[1][0]).toMatchObject([{ record: { tag: 'T-001' } }]);
  });

  it("lets the user remove a deleted account's data", async () => {
    await receive401('accountDeleted');

    await pressButton('Remove data from this phone');
    await pressButton('Remove');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('Settings', () => {
  beforeEach(openSettings);

  it('shows the default wind speed in the chosen units', async () => {
    await pressControl('radio', 'Imperial');

    // 25 m/s is 55.9 mph.
    expect(await screen.findByText('55.9 mph')).toBeOnTheScreen();
  });

  it('saves the default wind speed', async () => {
    await pressButton(/^Default wind speed/);
    await enterText('Wind speed', '30');

    await pressButton('Save');

    expect(await screen.findByText('30 m/s')).toBeOnTheScreen();
  });

  it('cannot save a default wind speed over 60 m/s', async () => {
    await pressButton(/^Default wind speed/);

    await enterText('Wind speed', '61');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves the name', async () => {
    await pressButton(/^Name/);
    await enterText('Name', 'Rowan Birch');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Rowan Birch' })).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    await reconnect();
    await pressButton('Change password');
    await enterText('Current password', PASSWORD);
    await enterText('New password', NEW_PASSWORD);

    await pressButton('Change password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(getRequestBody('/me/password')).toEqual({
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
  });
});

describe('Sign out', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('Sign out');
  });

  it('says that work is unsynced', () => {
    expect(screen.getByText('Sign out with 1 change not synced?')).toBeOnTheScreen();
  });

  it('deletes the exported files', async () => {
    adapters.sharing.createFile('export.zip', 'application/zip');

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(adapters.sharing.files.size).toBe(0);
  });

  it('lets the user remove their data, after a warning about unsynced work', async () => {
    await pressButton('Sign out');
    await pressButton('Data on this phone');
    await pressButton('Remove from this phone');
    expect(screen.getByText('Lose 1 unsynced change?')).toBeOnTheScreen();

    await pressButton('Remove for good');

    expect(await screen.findByText('Nothing is left')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('Delete my account and data');
  });

  async function confirmDeletion() {
    await pressButton('Delete my account and data');
    await pressButton('Delete everything');
  }

  it('wipes local storage and returns to Sign in', async () => {
    await reconnect();

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('shows "Can\'t connect" while offline', async () => {
    await confirmDeletion();

    expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  });

  it('leads to the Export tab', async () => {
    await pressButton('Export');

    expect(await screen.findByRole('tab', { name: 'Export' })).toBeSelected();
  });
});

it('reports storage that cannot be opened, and offers a restart', async () => {
  const error = new Error('database is locked');
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(error);
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();

  await startApp();

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(error);
  consoleSpy.mockRestore();
});

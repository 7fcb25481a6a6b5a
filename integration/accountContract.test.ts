import { registerTestClient, TEST_PASSWORD, TestClient } from '@dev/backend/testClient';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';

import * as accountRoutes from '@/services/api/accountRoutes';
import { ApiClient } from '@/services/api/apiClient';

import { describeContract, getError } from './support/describeContract';

const NEW_PASSWORD = 'battery staple';

describeContract((getServer) => {
  let client: TestClient;
  /** The app's own client. `client` makes the calls whose status is checked. */
  let api: ApiClient;
  let email: string;

  beforeEach(async () => {
    const { apiUrl } = getServer();
    client = await registerTestClient(apiUrl);
    api = new ApiClient(
      { apiUrl, connectivity: createSimulatedConnectivity() },
      client.session.token,
    );
    email = client.session.user.email;
  });

  function logIn(password: string, typedEmail = email) {
    return client.http.post('/auth/login', { email: typedEmail, password });
  }

  async function requestResetCode() {
    await accountRoutes.requestPasswordReset(api, { email });
    return getServer().getResetCode(email);
  }

  function confirmReset(code: string) {
    return client.http.post('/auth/password-reset/confirm', {
      email,
      code,
      newPassword: NEW_PASSWORD,
    });
  }

  it('signs in whatever the case and spacing of the email', async () => {
    const { data } = await logIn(TEST_PASSWORD, ` ${email.toUpperCase()} `);
    expect(data.user).toEqual(client.session.user);
  });

  it('refuses a wrong password', async () => {
    expect(await getError(logIn('wrong password'))).toBe('401 invalidCredentials');
  });

  it('refuses to register an email twice', async () => {
    const request = client.http.post('/auth/register', { email, password: NEW_PASSWORD });
    expect(await getError(request)).toBe('409 emailTaken');
  });

  it('names the field when a password is too short', async () => {
    const response = await client.http.post('/auth/register', { email, password: '7 chars' });
    expect(response).toMatchObject({ status: 422, data: { fieldErrors: [{ field: 'password' }] } });
  });

  it('revokes the session on logout', async () => {
    await accountRoutes.logOut(api);
    expect(await getError(client.http.get('/sync/pull'))).toBe('401 sessionEnded');
  });

  it('needs the current password to change it', async () => {
    const change = { currentPassword: 'wrong password', newPassword: NEW_PASSWORD };
    expect(await getError(client.http.put('/me/password', change))).toBe('422 wrongPassword');
  });

  it('ends only the other sessions when the password changes', async () => {
    const otherClient = new TestClient(getServer().apiUrl, (await logIn(TEST_PASSWORD)).data);
    await accountRoutes.changePassword(api, {
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
    });
    expect((await client.http.get('/sync/pull')).status).toBe(200);
    expect(await getError(otherClient.http.get('/sync/pull'))).toBe('401 sessionEnded');
  });

  it('sets a new password with the mailed code', async () => {
    const code = await requestResetCode();
    await accountRoutes.confirmPasswordReset(api, { email, code, newPassword: NEW_PASSWORD });
    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('accepts a reset code only once', async () => {
    const code = await requestResetCode();
    await confirmReset(code);
    expect(await getError(confirmReset(code))).toBe('422 invalidResetCode');
  });

  it('tells a session that its account was deleted', async () => {
    await accountRoutes.deleteAccount(api);
    expect(await getError(client.http.get('/sync/pull'))).toBe('401 accountDeleted');
  });

  it('refuses the credentials of a deleted account', async () => {
    await accountRoutes.deleteAccount(api);
    expect(await getError(logIn(TEST_PASSWORD))).toBe('401 invalidCredentials');
  });
});

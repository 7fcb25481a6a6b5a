import { registerTestClient, TEST_PASSWORD, TestClient } from '@dev/backend/testClient';

import { describeContract, getError } from './support/describeContract';

const NEW_PASSWORD = 'battery staple';

describeContract((getServer) => {
  let client: TestClient;
  let email: string;

  beforeEach(async () => {
    client = await registerTestClient(getServer().apiUrl);
    email = client.session.user.email;
  });

  function logIn(password: string, typedEmail = email) {
    return client.http.post('/auth/login', { email: typedEmail, password });
  }

  function changePassword(currentPassword: string) {
    return client.http.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
  }

  async function requestResetCode() {
    await client.http.post('/auth/password-reset/request', { email });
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
    await client.http.post('/auth/logout');
    expect(await getError(client.http.get('/sync/pull'))).toBe('401 sessionEnded');
  });

  it('needs the current password to change it', async () => {
    expect(await getError(changePassword('wrong password'))).toBe('422 wrongPassword');
  });

  it('ends only the other sessions when the password changes', async () => {
    const otherClient = new TestClient(getServer().apiUrl, (await logIn(TEST_PASSWORD)).data);
    await changePassword(TEST_PASSWORD);
    expect((await client.http.get('/sync/pull')).status).toBe(200);
    expect(await getError(otherClient.http.get('/sync/pull'))).toBe('401 sessionEnded');
  });

  it('sets a new password with the mailed code', async () => {
    await confirmReset(await requestResetCode());
    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('accepts a reset code only once', async () => {
    const code = await requestResetCode();
    await confirmReset(code);
    expect(await getError(confirmReset(code))).toBe('422 invalidResetCode');
  });

  it('tells a session that its account was deleted', async () => {
    await client.http.delete('/me');
    expect(await getError(client.http.get('/sync/pull'))).toBe('401 accountDeleted');
  });

  it('refuses the credentials of a deleted account', async () => {
    await client.http.delete('/me');
    expect(await getError(logIn(TEST_PASSWORD))).toBe('401 invalidCredentials');
  });
});

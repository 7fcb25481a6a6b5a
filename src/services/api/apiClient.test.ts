import { AxiosError } from 'axios';

import { createErrorReply, connectToStubServer } from '@/services/sync/testing/stubServer';

async function sendFailingRequest(failure: AxiosError) {
  const { api, server } = await connectToStubServer();
  server.answerRequest.mockRejectedValue(failure);
  const error = await api.sendRequest({ url: '/auth/login' }).catch((reason) => reason);
  return { error, request: server.answerRequest.mock.calls[0][0] };
}

it('reports cantConnect after a timeout of 10 s', async () => {
  const { error, request } = await sendFailingRequest(new AxiosError('', AxiosError.ETIMEDOUT));

  expect([error.code, request.timeout]).toEqual(['cantConnect', 10_000]);
});

it('passes on the field errors of a 422', async () => {
  const fieldErrors = [{ field: 'email', message: 'value is not a valid email address' }];

  const { error } = await sendFailingRequest(
    createErrorReply(422, { code: 'invalidRequest', fieldErrors }),
  );

  expect(error.fieldErrors).toEqual(fieldErrors);
});

it("does not take a captive portal's 401 for the end of the session", async () => {
  const response = { status: 401, data: '<html>Sign in to this Wi-Fi network</html>' };

  const { error } = await sendFailingRequest(Object.assign(new AxiosError(), { response }));

  expect(error.code).toBe('unexpectedReply');
});

import { randomInt } from 'node:crypto';

import { Router } from 'express';

import {
  zCredentials,
  zPasswordChange,
  zPasswordReset,
  zPasswordResetRequest,
  zRegistration,
} from '@/services/api/generated/zod.gen';

import { type Accounts, getBearerToken } from './accounts';
import { HttpError, parseInput } from './errors';

export function createSessionRoutes(accounts: Accounts): Router {
  return Router()
    .use('/auth', ({ body }, _response, next) => {
      if (typeof body?.email === 'string') body.email = body.email.trim().toLowerCase();
      next();
    })
    .post('/auth/register', (request, response) => {
      const account = accounts.createAccount(parseInput(zRegistration, request.body));
      response.status(201).json(accounts.startSession(account));
    })
    .post('/auth/login', (request, response) => {
      const { email, password } = parseInput(zCredentials, request.body);
      const account = accounts.byEmail.get(email);
      if (account?.password !== password) throw new HttpError(401, 'invalidCredentials');
      response.json(accounts.startSession(account));
    })
    .post('/auth/logout', (request, response) => {
      accounts.authenticateRequest(request).activeTokens.delete(getBearerToken(request));
      response.sendStatus(204);
    })
    .delete('/me', (request, response) => {
      accounts.byEmail.delete(accounts.authenticateRequest(request).email);
      response.sendStatus(204);
    });
}

export function createPasswordRoutes(accounts: Accounts): Router {
  return Router()
    .put('/me/password', (request, response) => {
      const account = accounts.authenticateRequest(request);
      const { currentPassword, newPassword } = parseInput(zPasswordChange, request.body);
      if (account.password !== currentPassword) throw new HttpError(422, 'wrongPassword');
      account.password = newPassword;
      account.activeTokens = new Set([getBearerToken(request)]);
      response.sendStatus(204);
    })
    .post('/auth/password-reset/request', (request, response) => {
      const account = accounts.byEmail.get(parseInput(zPasswordResetRequest, request.body).email);
      if (account) account.resetCode = String(randomInt(10_000_000, 100_000_000));
      response.sendStatus(204);
    })
    .post('/auth/password-reset/confirm', (request, response) => {
      const { email, code, newPassword } = parseInput(zPasswordReset, request.body);
      const account = accounts.byEmail.get(email);
      if (account?.resetCode !== code) throw new HttpError(422, 'invalidResetCode');
      account.password = newPassword;
      account.resetCode = null;
      account.activeTokens.clear();
      response.json(accounts.startSession(account));
    });
}

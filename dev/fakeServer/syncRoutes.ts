import { Router } from 'express';
import type { WebSocket } from 'ws';

import { zPullChangesQuery } from '@/services/api/generated/zod.gen';

import type { Accounts } from './accounts';
import { applyBatch } from './applyBatch';
import { parseInput } from './errors';

const NOTIFICATION = JSON.stringify({ type: 'changesAvailable' });
const UNAUTHORISED_CLOSE_CODE = 4401;

export function createSyncRoutes(accounts: Accounts): Router {
  return Router()
    .post('/sync/push', (request, response) => {
      const account = accounts.authenticateRequest(request);
      response.json({ results: applyBatch(account, request.body.items) });
      account.sockets.forEach((socket) => socket.send(NOTIFICATION));
    })
    .get('/sync/pull', (request, response) => {
      const { changeLog } = accounts.authenticateRequest(request);
      const { since } = parseInput(zPullChangesQuery, request.query);
      response.json(changeLog.readChanges(since));
    });
}

export function serveLiveUpdates(accounts: Accounts, socket: WebSocket): void {
  socket.once('message', (message) => {
    try {
      const { sockets } = accounts.authenticateToken(JSON.parse(String(message)).token);
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      socket.send(NOTIFICATION);
    } catch {
      socket.close(UNAUTHORISED_CLOSE_CODE);
    }
  });
}

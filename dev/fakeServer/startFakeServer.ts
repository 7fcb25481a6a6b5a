import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_ADDRESS } from '@dev/backend/ports';
import express, { type NextFunction, type Request, type Response } from 'express';
import { WebSocketServer } from 'ws';

import { createTaxonIndex } from '@/domain/inventory/taxonIndex';
import { searchTaxa } from '@/domain/inventory/taxonSearch';
import type { Taxon } from '@/domain/records';
import taxa from '@/services/taxa/generated/taxa.json';

import { createPasswordRoutes, createSessionRoutes } from './accountRoutes';
import { Accounts } from './accounts';
import { HttpError } from './errors';
import { createFileRoutes } from './fileRoutes';
import { createSyncRoutes, serveLiveUpdates } from './syncRoutes';

export interface FakeServer {
  apiUrl: string;
  /** Returns the code that the real server would have e-mailed. */
  getResetCode(email: string): string;
  stop(): Promise<void>;
}

const MAX_TAXON_MATCH_COUNT = 20;
const taxonIndex = createTaxonIndex(taxa as Taxon[]);

function listTaxa({ query }: Request, response: Response): void {
  const matches = searchTaxa(taxonIndex, String(query.q ?? ''), MAX_TAXON_MATCH_COUNT);
  response.json(query.q ? matches.map(({ taxon }) => taxon) : taxa);
}

function sendError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (error instanceof HttpError) response.status(error.status).json(error.reply);
  else next(error);
}

/** Serves the API from memory on a free port, without jobs, paging, range checks or rate limits. */
export async function startFakeServer(): Promise<FakeServer> {
  const accounts = new Accounts();
  const server = express()
    .use(createFileRoutes(accounts))
    .use(express.json({ limit: '64mb' }))
    .use(createSessionRoutes(accounts), createPasswordRoutes(accounts), createSyncRoutes(accounts))
    .get('/taxa', listTaxa)
    .use(sendError)
    .listen(0, LOOPBACK_ADDRESS);
  const socketServer = new WebSocketServer({ server, path: '/sync/live' });
  socketServer.on('connection', (socket) => serveLiveUpdates(accounts, socket));
  await once(server, 'listening');

  return {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    getResetCode: (email) => accounts.byEmail.get(email)?.resetCode ?? '',
    async stop() {
      socketServer.clients.forEach((socket) => socket.terminate());
      await once(server.close(), 'close');
    },
  };
}

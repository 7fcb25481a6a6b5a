import { createHash } from 'node:crypto';

import { raw, type Request, Router } from 'express';

import type { Account, Accounts } from './accounts';
import { listUploadKeys } from './applyBatch';
import { HttpError } from './errors';
import { storeScan } from './upserts';

const FILE_PATHS = ['/files/:key', '/scans/:scanId/file'];

/** Returns the key that `request` addresses, provided that a live record names it. */
function resolveFileKey({ changeLog }: Account, { params }: Request): string {
  const key = changeLog.findRecord('scans', String(params.scanId))?.fileKey ?? String(params.key);
  const referencedKeys = changeLog.readChanges().changes.flatMap(listUploadKeys);
  if (!referencedKeys.includes(key)) throw new HttpError(404, 'notFound');
  return key;
}

function verifyDigest({ body, query }: Request): void {
  if (body.length !== Number(query.sizeBytes)) throw new HttpError(422, 'sizeMismatch');
  const md5 = createHash('md5').update(body).digest('hex');
  if (md5 !== query.md5) throw new HttpError(422, 'checksumMismatch');
}

function storeFile(account: Account, key: string, content: Buffer): void {
  const storedContent = account.filesByKey.get(key);
  if (storedContent && !storedContent.equals(content)) throw new HttpError(409, 'fileConflict');
  account.filesByKey.set(key, content);
  const scan = account.changeLog.listRecords('scans').find(({ fileKey }) => fileKey === key);
  if (scan) storeScan(account, scan);
}

export function createFileRoutes(accounts: Accounts): Router {
  return Router()
    .put(FILE_PATHS, raw({ type: () => true, limit: '256mb' }), (request, response) => {
      const account = accounts.authenticateRequest(request);
      const key = resolveFileKey(account, request);
      verifyDigest(request);
      storeFile(account, key, request.body);
      response.sendStatus(204);
    })
    .get(FILE_PATHS, (request, response) => {
      const account = accounts.authenticateRequest(request);
      const content = account.filesByKey.get(resolveFileKey(account, request));
      if (!content) throw new HttpError(404, 'notFound');
      response.send(content);
    });
}

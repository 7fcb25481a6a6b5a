import type { ErrorReply, FieldError, RefusedRecord } from '@/domain/records';

import { zErrorReply } from './generated/zod.gen';

/**
 * The server's code, or `cantConnect` without a reply, `unexpectedReply` for one that is not the
 * API's (a proxy's page, say), or `schemaMismatch` for JSON that this version of the app cannot use.
 */
export type ApiErrorCode =
  ErrorReply['code'] | 'cantConnect' | 'unexpectedReply' | 'schemaMismatch';

export type SessionEndReason = 'sessionEnded' | 'accountDeleted';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fieldErrors: FieldError[] = [],
    readonly refusedRecords: RefusedRecord[] = [],
  ) {
    super(message);
  }
}

/** Returns the error for a reply with a failure `status` and the text `body`. */
export function parseErrorReply(status: number, body: string): ApiError {
  try {
    const { code, message, fieldErrors, refusedRecords } = zErrorReply.parse(JSON.parse(body));
    return new ApiError(code, message, fieldErrors, refusedRecords);
  } catch {
    return new ApiError('unexpectedReply', `reply with status ${status} is not an ErrorReply`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns why the server refused the session's token, or null for any other error. */
export function getSessionEndReason(error: unknown): SessionEndReason | null {
  if (hasErrorCode(error, 'accountDeleted')) return 'accountDeleted';
  return hasErrorCode(error, 'sessionEnded') ? 'sessionEnded' : null;
}

import type { ZodError, ZodType } from 'zod';

import type { ErrorReply, FieldError } from '@/domain/records';

/** Ends a request with `status` and an `ErrorReply`. */
export class HttpError extends Error {
  readonly reply: ErrorReply;

  constructor(
    readonly status: number,
    code: ErrorReply['code'],
    details: Partial<ErrorReply> = {},
  ) {
    super(code);
    this.reply = { code, message: code, fieldErrors: [], refusedRecords: [], ...details };
  }
}

function listFieldErrors(error: ZodError): FieldError[] {
  return error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
}

export function parseInput<Input>(schema: ZodType<Input>, input: unknown): Input {
  const { data, error } = schema.safeParse(input);
  if (error) throw new HttpError(422, 'invalidRequest', { fieldErrors: listFieldErrors(error) });
  return data;
}

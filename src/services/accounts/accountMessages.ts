import { ApiError, type ApiErrorCode } from '@/services/api/apiError';

import { MIN_PASSWORD_LENGTH } from './accountSchemas';

export interface FormProblem {
  message: string;
  detail?: string;
}

/** `fieldName` names the form field that the problem belongs beside. */
type AccountProblem = FormProblem & { fieldName?: string };

export const PASSWORD_RULE = `Use at least ${MIN_PASSWORD_LENGTH} characters`;
export const REMOVAL_FAILED_MESSAGE = 'Some data could not be removed. Try again.';

const INVALID_FIELD_MESSAGES: Record<string, string | undefined> = {
  email: 'Enter a valid e-mail address',
  password: PASSWORD_RULE,
  newPassword: PASSWORD_RULE,
  code: 'Enter the 8 digits from the e-mail',
};

const UNEXPECTED_PROBLEM: AccountProblem = {
  message: 'That did not work',
  detail: 'Try again in a moment.',
};

const PROBLEMS_BY_CODE: Partial<Record<ApiErrorCode, AccountProblem>> = {
  cantConnect: { message: "Can't connect", detail: 'Check your signal and try again.' },
  rateLimited: { message: 'Too many attempts', detail: 'Wait a few minutes, then try again.' },
  emailTaken: { fieldName: 'email', message: 'This e-mail already has an account' },
  invalidCredentials: { fieldName: 'password', message: 'Wrong e-mail or password' },
  wrongPassword: { fieldName: 'currentPassword', message: 'This is not your current password' },
  invalidResetCode: { fieldName: 'code', message: 'This code is wrong or has expired' },
};

export function describeInvalidField(fieldName: string, isTooLong = false): string {
  if (isTooLong) return 'This is too long';
  return INVALID_FIELD_MESSAGES[fieldName] ?? 'Check this field';
}

export function describeAccountError(error: unknown): AccountProblem {
  if (!(error instanceof ApiError)) return UNEXPECTED_PROBLEM;
  const fieldName = error.fieldErrors.at(0)?.field;
  const fieldProblem = fieldName ? { fieldName, message: describeInvalidField(fieldName) } : null;
  return PROBLEMS_BY_CODE[error.code] ?? fieldProblem ?? UNEXPECTED_PROBLEM;
}

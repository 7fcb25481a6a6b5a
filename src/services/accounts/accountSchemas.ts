import { z } from 'zod';

import {
  zPasswordReset,
  zPasswordResetRequest,
  zRegistration,
} from '@/services/api/generated/zod.gen';

export const MIN_PASSWORD_LENGTH = zRegistration.shape.password.minLength;

const trimmedText = z.string().trim();
const email = trimmedText.pipe(zRegistration.shape.email);

export const registrationSchema = zRegistration.extend({ email });
export const signInSchema = registrationSchema.omit({ displayName: true });
export const resetRequestSchema = zPasswordResetRequest.extend({ email });
export const passwordResetSchema = zPasswordReset.extend({
  code: trimmedText.pipe(zPasswordReset.shape.code),
});

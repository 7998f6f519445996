import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';

export const MIN_PASSWORD_LENGTH = 8;

// Messages are keys of the `validation` translations.

export const loginEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'emailRequired')
  .max(MAX_TEXT_LENGTH, 'textTooLong')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'emailFormat');

export const currentPasswordSchema = z.string().min(1, 'passwordRequired');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_TEXT_LENGTH, 'textTooLong');

export const signInFormSchema = z.object({
  email: loginEmailSchema,
  password: currentPasswordSchema,
});
export type Credentials = z.infer<typeof signInFormSchema>;

export const createAccountFormSchema = z.object({
  email: loginEmailSchema,
  password: newPasswordSchema,
});

export const passwordResetFormSchema = z.object({ email: loginEmailSchema });

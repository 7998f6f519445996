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

export const changePasswordFormSchema = z
  .object({ password: currentPasswordSchema, newPassword: newPasswordSchema })
  .refine(({ password, newPassword }) => password !== newPassword, {
    path: ['newPassword'],
    message: 'passwordUnchanged',
  });
export type PasswordChange = z.infer<typeof changePasswordFormSchema>;

export function createChangeEmailFormSchema(currentEmail: string): typeof signInFormSchema {
  return signInFormSchema.extend({
    email: loginEmailSchema.refine((email) => email !== currentEmail, 'emailUnchanged'),
  });
}

export const deleteAccountFormSchema = z.object({ password: currentPasswordSchema });

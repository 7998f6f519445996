import { loginStatusInputSchema, type LoginStatus } from '@/domain/login-status';

import { definePublicCallable } from './callable';
import { hasLogin } from './logins';

/**
 * Confirms a deletion whose response was lost. It is public, because a deleted login cannot sign
 * in. A uid is random, so the result does not reveal who has an account.
 */
export const getLoginStatus = definePublicCallable(
  loginStatusInputSchema,
  async ({ uid }): Promise<LoginStatus> => ({ isDeleted: !(await hasLogin(uid)) }),
);

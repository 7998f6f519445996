import { z } from 'zod';

import { allowMissing, isoDateSchema } from './fields';

export const memberSchema = z.object({
  id: z.string(),
  memberNo: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: isoDateSchema,
  street: z.string(),
  zip: z.string(),
  city: z.string(),
  phone: allowMissing(z.string()),
  email: z.string(),
  club: allowMissing(z.string()),
  status: z.enum(['active', 'lapsed', 'suspended']),
});
export type Member = z.infer<typeof memberSchema>;
export type MemberStatus = Member['status'];

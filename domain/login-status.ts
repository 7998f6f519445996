import { z } from 'zod';

import { idSchema } from './fields';

export const loginStatusInputSchema = z.object({ uid: idSchema });

export const loginStatusSchema = z.object({ isDeleted: z.boolean() });
export type LoginStatus = z.infer<typeof loginStatusSchema>;

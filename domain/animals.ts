import { z } from 'zod';

import { allowMissing, isoDateSchema } from './fields';

export const horseSchema = z.object({
  id: z.string(),
  name: z.string(),
  birthNo: z.string(),
  transponderNo: z.string(),
  breed: z.string(),
  colour: z.string(),
  birthDate: isoDateSchema,
  sire: allowMissing(z.string()),
  dam: allowMissing(z.string()),
  damSire: allowMissing(z.string()),
  ownerMemberId: z.string(),
  ownerName: allowMissing(z.string()),
  riderMemberIds: z.array(z.string()).default([]),
  notes: allowMissing(z.string()),
});
export type Horse = z.infer<typeof horseSchema>;

export const vaccinationSchema = z.object({
  id: z.string(),
  vaccine: z.enum(['influenza', 'tetanus', 'herpes', 'other']),
  date: isoDateSchema,
  vet: allowMissing(z.string()),
  /** The author's member id. */
  createdBy: z.string(),
});
export type Vaccination = z.infer<typeof vaccinationSchema>;
export type Vaccine = Vaccination['vaccine'];

export const dogSchema = z.object({
  id: z.string(),
  name: z.string(),
  regNo: z.string(),
  breed: z.string(),
  birthDate: isoDateSchema,
});
export type Dog = z.infer<typeof dogSchema>;

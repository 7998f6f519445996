import { z } from 'zod';

import { allowMissing, idSchema, instantSchema } from './fields';
import { MAX_CLASSES_PER_ENTRY } from './limits';
import { tournamentClassSchema } from './tournament';

export const REJECTION_REASONS = [
  'membershipInactive',
  'tournamentNotOpen',
  'deadlinePassed',
  'horseNotEligible',
  'classNotFound',
  'duplicateEntry',
  'classFull',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** Tells a reason code, which the app translates, from the office's free text. */
export function isRejectionReason(reason: string): reason is RejectionReason {
  return REJECTION_REASONS.some((code) => code === reason);
}

/** A class as it was at submission. */
export const enteredClassSchema = tournamentClassSchema.omit({ maxStarters: true });
export type EnteredClass = z.infer<typeof enteredClassSchema>;

export const entrySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  horseId: z.string(),
  tournamentId: z.string(),
  classIds: z.array(z.string()),
  totalCents: z.int().nonnegative(),
  status: z.enum(['draft', 'submitted', 'confirmed', 'withdrawn', 'rejected']),
  submittedAt: allowMissing(instantSchema),
  /** A `RejectionReason`, or free text from the office. */
  reason: allowMissing(z.string()),
  /** The class that `reason` concerns. */
  reasonClassId: allowMissing(z.string()),
  /** Missing from entries that the office creates. */
  classes: allowMissing(z.array(enteredClassSchema)),
});
export type Entry = z.infer<typeof entrySchema>;
export type EntryStatus = Entry['status'];

export const submitEntryInputSchema = z.object({
  entryId: idSchema,
  tournamentId: idSchema,
  horseId: idSchema,
  classIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_CLASSES_PER_ENTRY)
    .refine((classIds) => new Set(classIds).size === classIds.length, 'Class ids must be unique.'),
  expectedTotalCents: z.int().nonnegative(),
});
export type SubmitEntryInput = z.infer<typeof submitEntryInputSchema>;

export const submitEntryResultSchema = entrySchema
  .pick({ status: true, reason: true })
  .extend({ entry: entrySchema });
export type SubmitEntryResult = z.infer<typeof submitEntryResultSchema>;

/** The details of `submitEntry`'s `failed-precondition` error: the current fees. */
export const feeChangeDetailsSchema = z.object({
  totalCents: z.int().nonnegative(),
  classes: z.array(enteredClassSchema),
});
export type FeeChangeDetails = z.infer<typeof feeChangeDetailsSchema>;

export const withdrawEntryInputSchema = z.object({ entryId: idSchema });
export type WithdrawEntryInput = z.infer<typeof withdrawEntryInputSchema>;

export const withdrawEntryResultSchema = entrySchema.pick({ status: true });
export type WithdrawEntryResult = z.infer<typeof withdrawEntryResultSchema>;

/** `starterCounts/{tournamentId}`: confirmed starters by class id. A missing class has none. */
export const starterCountsSchema = z.object({
  counts: z.record(z.string(), z.int().nonnegative()),
});
export type StarterCounts = z.infer<typeof starterCountsSchema>['counts'];

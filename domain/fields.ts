import { z } from 'zod';

/** A Firestore document id that is safe to use as one path segment. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const isoDateSchema = z.iso.date();

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Epoch milliseconds. Accepts a Firestore timestamp, so one schema parses server and stored data. */
export const instantSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? Math.floor(value.toMillis()) : value),
  z.number(),
);

/** Parses a missing field as `null`, so that equal records are also structurally equal. */
export function allowMissing<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

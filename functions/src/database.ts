import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type DocumentSnapshot, type GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

export const firestore = getFirestore(initializeApp());

export function hasGrpcStatus(error: unknown, statuses: readonly GrpcStatus[]): boolean {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return statuses.some((status) => status === code);
}

/** Replaces each lone surrogate, such as a truncated emoji, which fails a Firestore request. */
export function toWellFormedText(text: string): string {
  return Buffer.from(text).toString();
}

/** Returns the snapshot as a record with its id, or `null` if it is missing or malformed. */
export function parseRecord<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  if (!snapshot.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  logger.warn(`The record ${snapshot.ref.path} is malformed.`, result.error.issues);
  return null;
}

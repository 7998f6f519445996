import { z } from 'zod';

import { idSchema, isoDateSchema } from '@/domain/fields';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_DOCUMENT_MEGABYTES = 100;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 2_000;

/** In the order in which the app lists them. */
const DOCUMENT_KINDS = ['rulebook', 'patternbook', 'conditions'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string().min(1),
  version: z.string().min(1),
  publishedAt: isoDateSchema,
  fileUrl: z.url({ protocol: /^https?$/ }),
  sizeBytes: z.number().nonnegative(),
  public: z.boolean(),
});

/** The specification's Document; that name is taken by the DOM's global type. */
export type AssociationDocument = z.infer<typeof documentSchema>;

/** Orders by kind, then newest first. */
export function compareDocuments(first: AssociationDocument, second: AssociationDocument): number {
  return (
    DOCUMENT_KINDS.indexOf(first.kind) - DOCUMENT_KINDS.indexOf(second.kind) ||
    second.publishedAt.localeCompare(first.publishedAt) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns `null` unless `text` is a whole number from 1 to `pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const pageNumber = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : null;
}

import { where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { documentSchema, type AssociationDocument } from '@/domain/documents/document';
import type { DataScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

/** The list is never fresh, so that each launch, foreground and reconnect can find an update. */
export function getDocumentListResource({
  account,
  backend,
}: DataScope): Resource<AssociationDocument[]> {
  const constraints = account === null ? [where('public', '==', true)] : [];
  return {
    key: ['documents'],
    schema: z.array(documentSchema),
    fetchData: () => backend.getRecords('documents', documentSchema, ...constraints),
    freshMs: 0,
  };
}

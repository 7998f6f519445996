import { where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { documentSchema, type AssociationDocument } from '@/domain/documents/document';
import type { BackendClient } from '@/services/backend-client';
import type { Resource } from '@/services/query-cache';

/** The list is never fresh, so that each launch, foreground and tab focus can find an update. */
export function createDocumentListResource(
  backend: BackendClient,
  audience: 'member' | 'visitor',
): Resource<AssociationDocument[]> {
  const constraints = audience === 'visitor' ? [where('public', '==', true)] : [];
  return {
    key: ['documents', audience],
    schema: z.array(documentSchema),
    fetchData: () => backend.getRecords('documents', documentSchema, ...constraints),
    freshMs: 0,
  };
}

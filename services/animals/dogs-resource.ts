import { where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { dogSchema, type Dog } from '@/domain/animals';
import { sortByName } from '@/domain/sorting';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

const dogListSchema = z.array(dogSchema);

export function getDogsResource({ account, backend }: AccountScope): Resource<Dog[]> {
  return {
    key: ['dogs'],
    schema: dogListSchema,
    fetchData: async () => {
      const isOwned = where('ownerMemberId', '==', account.memberId);
      return sortByName(await backend.getRecords('dogs', dogSchema, isOwned));
    },
  };
}

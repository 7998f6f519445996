import { memberSchema, type Member } from '@/domain/member';

import type { AccountScope } from './data-scope';
import { fetchMember, isPermissionDenied } from './membership';
import type { Resource } from './query-cache';

export function getMemberResource({
  account,
  backend,
  refreshLink,
}: AccountScope): Resource<Member> {
  return {
    key: ['member'],
    schema: memberSchema,
    fetchData: async () => {
      try {
        return await fetchMember(backend, account.memberId);
      } catch (error) {
        // The rules deny a member their own record only after the office has unlinked it.
        if (isPermissionDenied(error)) await refreshLink();
        throw error;
      }
    },
  };
}

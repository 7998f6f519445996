import { useMemberServices } from '@/context/services-context';
import { mergeMemberEdit } from '@/domain/edit-merging';
import type { Member } from '@/domain/member';
import { getMemberResource } from '@/services/member-resource';

import { useMergedQuery } from './sync/use-pending-edits';
import { useCachedQuery, type CachedQuery } from './use-cached-query';

/** Returns the member record, pending edits included. */
export function useMember(): CachedQuery<Member> {
  return useMergedQuery(useCachedQuery(getMemberResource(useMemberServices())), mergeMemberEdit);
}

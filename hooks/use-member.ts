import { useMemberServices } from '@/context/services-context';
import type { Member } from '@/domain/member';
import { getMemberResource } from '@/services/member-resource';

import { useCachedQuery, type CachedQuery } from './use-cached-query';

export function useMember(): CachedQuery<Member> {
  return useCachedQuery(getMemberResource(useMemberServices()));
}

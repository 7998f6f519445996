import { useMemberServices } from '@/context/services-context';
import { createDocumentListResource } from '@/services/documents/document-list-resource';
import { getMemberResource } from '@/services/member-resource';

/** Returns a function that refetches the data that is never treated as fresh. */
export function useRefreshEssentials(): () => void {
  const services = useMemberServices();
  return () => {
    void services.cache.refreshData(getMemberResource(services));
    void services.cache.refreshData(createDocumentListResource(services.backend, 'member'));
  };
}

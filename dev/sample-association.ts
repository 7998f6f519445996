import type { AssociationConfig } from '@/types/adapters';

/** The fictional office that the dev entries show. */
export const SAMPLE_ASSOCIATION: Omit<AssociationConfig, 'appVersion'> = {
  officeEmail: 'office@example.org',
  officePhone: '+49 221 4710 100',
  privacyUrl: 'https://example.org/privacy',
  imprintUrl: 'https://example.org/imprint',
};

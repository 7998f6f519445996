import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

/** Says that `count` edits were dropped, and links to their notices. */
export function NoticesBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('profile.attention.notices', { count })}
      onPress={() => router.navigate('/sync-status')}
    />
  );
}

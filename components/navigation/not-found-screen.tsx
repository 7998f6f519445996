import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useStartPath } from '@/hooks/use-start-path';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const startPath = useStartPath();
  return (
    <Screen hasGlow>
      <ScrollBody>
        <EmptyState
          icon="trail-sign-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{
            label: t('common.notFound.action'),
            onPress: () => router.dismissTo(startPath),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}

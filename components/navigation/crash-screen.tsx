import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAdapters } from '@/context/services-context';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();

  // The first render may be the one that failed.
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <Screen hasGlow>
      <ScrollBody>
        <EmptyState
          icon="construct-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.retry'), icon: 'refresh', onPress: () => void retry() }}
        />
      </ScrollBody>
    </Screen>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useGoBack } from '@/hooks/use-go-back';

/** Replaces a form once its request has succeeded. */
export function CompletionScreen(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen hasGlow>
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { GeneralSection } from './general-section';
import { ReminderSection } from './reminder-section';

export function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollBody>
        <GeneralSection />
        <ReminderSection />
        <AccountSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}

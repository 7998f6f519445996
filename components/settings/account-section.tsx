import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useEmailRefresh } from '@/hooks/account/use-email-refresh';
import { useSessionState } from '@/hooks/use-session';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { login } = useSessionState();

  useEmailRefresh();

  return (
    <Section icon="person" title={t('settings.sections.account')}>
      <RowGroup>
        <ListRow
          title={t('account.changeEmail.action')}
          subtitle={login?.email}
          leading={<Icon name="at-outline" color="muted" />}
          onPress={() => router.navigate('/change-email')}
        />
        <ListRow
          title={t('account.changePassword.action')}
          leading={<Icon name="key-outline" color="muted" />}
          onPress={() => router.navigate('/change-password')}
        />
        <ListRow
          title={t('account.delete.action')}
          titleColor="danger"
          leading={<Icon name="trash-outline" color="danger" />}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}

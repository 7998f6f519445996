import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { GroupHeading } from '@/components/ui/section';
import { useSessionState } from '@/hooks/use-session';
import { isDeletionInterrupted } from '@/services/account/login';

import { DeleteAccountSheet } from './delete-account-sheet';

const ITEM_ICONS = {
  login: 'key-outline',
  rides: 'navigate-outline',
  phoneData: 'phone-portrait-outline',
  membership: 'id-card-outline',
  entries: 'trophy-outline',
  animals: 'horse',
} as const;

interface ItemGroupProps {
  outcome: 'removed' | 'kept';
  items: (keyof typeof ITEM_ICONS)[];
}

function ItemGroup({ outcome, items }: ItemGroupProps): ReactNode {
  const { t } = useTranslation();
  const color = outcome === 'removed' ? 'danger' : 'success';
  return (
    <>
      <GroupHeading title={t(`account.delete.${outcome}`)} />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item}
            title={t(`account.delete.items.${item}`)}
            leading={<Icon name={ITEM_ICONS[item]} color={color} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const sessionState = useSessionState();
  const [isConfirming, setIsConfirming] = useState(false);
  const { login } = sessionState;

  if (!login) return <Screen>{null}</Screen>;
  const variant = login.memberId === null ? 'unlinked' : 'linked';
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageIntro
          title={t('account.delete.title')}
          message={t(`account.delete.${variant}.message`, { email: login.email })}
        />
        {isDeletionInterrupted(sessionState) && (
          <Banner tone="warning" message={t('account.delete.interrupted')} />
        )}
        <ItemGroup
          outcome="removed"
          items={variant === 'linked' ? ['login', 'rides', 'phoneData'] : ['login', 'phoneData']}
        />
        {variant === 'linked' && (
          <ItemGroup outcome="kept" items={['membership', 'entries', 'animals']} />
        )}
        <Column gap="sm" justify="flex-end" style={{ flexGrow: 1 }}>
          <Button
            variant="danger"
            label={t('account.delete.action')}
            onPress={() => setIsConfirming(true)}
          />
          {sessionState.needsPassword && (
            <Button
              variant="link"
              label={t('account.delete.keep')}
              onPress={() => router.replace('/sign-in-again')}
            />
          )}
        </Column>
      </ScrollBody>
      {isConfirming && (
        <DeleteAccountSheet
          message={t(`account.delete.${variant}.confirmMessage`)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMark } from '@/components/sync/pending-chip';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/value-row';
import type { Member } from '@/domain/member';

export function ContactSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const action = {
    label: t('common.edit'),
    accessibilityLabel: t('profile.contact.editLabel'),
    onPress: () => router.navigate('/edit-profile'),
  };
  return (
    <Section icon="person" title={t('profile.contact.title')} action={action}>
      <PendingMark isRelevant={(edit) => edit.kind === 'profile'} />
      <RowGroup>
        <ValueRow
          label={t('profile.contact.address')}
          value={`${member.street}, ${member.zip} ${member.city}`}
        />
        <ValueRow
          label={t('profile.fields.phone')}
          value={member.phone || t('profile.contact.none')}
        />
        <ValueRow label={t('profile.fields.email')} value={member.email} />
        <ValueRow
          label={t('profile.fields.club')}
          value={member.club || t('profile.contact.none')}
        />
      </RowGroup>
    </Section>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditFormBody } from '@/components/sync/edit-form-body';
import { RowGroup } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/value-row';
import { useAdapters, useMemberServices } from '@/context/services-context';
import type { Member } from '@/domain/member';
import { createProfileChangesSchema, type ProfileFormInput } from '@/domain/profile-form';
import { getChangedFields } from '@/domain/record-edits';
import { useEditBase } from '@/hooks/sync/use-edit-base';
import { useEditSubmission } from '@/hooks/sync/use-edit-submission';
import { useFormatters } from '@/hooks/use-formatters';
import { useMember } from '@/hooks/use-member';
import { useRefetchOnMount } from '@/hooks/use-refetch-on-mount';
import { getMemberResource } from '@/services/member-resource';

import { ContactFields } from './contact-fields';

function getFormInput({ street, zip, city, phone, email, club }: Member): ProfileFormInput {
  return { street, zip, city, phone: phone ?? '', email, club: club ?? '' };
}

function OfficeFields({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { officeEmail } = useAdapters().config;
  return (
    <Section icon="lock-closed" title={t('profile.form.officeTitle')}>
      <RowGroup>
        <ValueRow label={t('profile.form.name')} value={`${member.firstName} ${member.lastName}`} />
        <ValueRow label={t('profile.form.memberNo')} value={member.memberNo} />
        <ValueRow label={t('profile.form.birthDate')} value={formatDate(member.birthDate)} />
      </RowGroup>
      <FieldMessage hint={t('profile.form.officeHint', { email: officeEmail })} />
    </Section>
  );
}

function ProfileForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const submission = useEditSubmission();
  const savedInput = getFormInput(member);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createProfileChangesSchema(savedInput)),
    mode: 'onTouched',
    // A refetch updates only the fields that the member has not changed.
    values: savedInput,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true },
  });
  const changes = getChangedFields(savedInput, useWatch({ control }));
  const hasChanges = Object.keys(changes).length > 0;
  const before = useEditBase(member, changes);
  const saveProfile = handleSubmit((values) =>
    submission.submitEdit(
      { kind: 'profile', before, after: { ...before, ...values } },
      t('profile.form.saved'),
    ),
  );

  return (
    <EditFormBody submission={submission} hasChanges={hasChanges} onSave={() => void saveProfile()}>
      <ContactFields control={control} setFocus={setFocus} onSubmit={() => void saveProfile()} />
      <OfficeFields member={member} />
    </EditFormBody>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMember();
  useRefetchOnMount(getMemberResource(useMemberServices()));
  return (
    <Screen>
      <StackHeader title={t('profile.form.title')} />
      {query.data ? (
        <ProfileForm member={query.data} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
    </Screen>
  );
}

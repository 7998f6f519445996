import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { FormField } from '@/components/ui/form-field';
import { Column } from '@/components/ui/layout';
import { PageIntro } from '@/components/ui/page-intro';
import { memberNoFormSchema } from '@/domain/claim-form';

import { ClaimFooter } from './claim-footer';

interface MemberNoStepProps {
  initialMemberNo: string;
  onContinue(memberNo: string): void;
}

export function MemberNoStep({ initialMemberNo, onContinue }: MemberNoStepProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(memberNoFormSchema),
    defaultValues: { memberNo: initialMemberNo },
  });
  const submitForm = handleSubmit(({ memberNo }) => onContinue(memberNo));

  return (
    <FormBody footer={<ClaimFooter step={1} label={t('common.continue')} onPress={submitForm} />}>
      <PageIntro
        title={t('account.claim.numberTitle')}
        message={t('account.claim.numberMessage')}
      />
      <FormField
        control={control}
        name="memberNo"
        variant="underline"
        label={t('account.claim.memberNo')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => submitForm()}
      />
      <Column fill justify="flex-end">
        <Button
          variant="link"
          label={t('account.delete.unlinked.action')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Column>
    </FormBody>
  );
}

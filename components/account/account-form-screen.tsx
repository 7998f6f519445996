import type { ComponentProps, ReactNode } from 'react';

import { FormBody } from '@/components/ui/form-body';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, StackHeader } from '@/components/ui/screen';

import { SubmitFooter } from './submit-footer';

interface AccountFormScreenProps {
  title: string;
  message: string;
  submit: ComponentProps<typeof SubmitFooter>;
  children: ReactNode;
}

/** A page with an introduction, its fields, and one submit button. */
export function AccountFormScreen({
  title,
  message,
  submit,
  children,
}: AccountFormScreenProps): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <FormBody footer={<SubmitFooter {...submit} />}>
        <PageIntro title={title} message={message} />
        {children}
      </FormBody>
    </Screen>
  );
}

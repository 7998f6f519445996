import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';

interface SubmitFooterProps extends ButtonProps {
  errorMessage: string | null;
}

/** A form's submit button, below the failure of its latest request. */
export function SubmitFooter({ errorMessage, ...buttonProps }: SubmitFooterProps): ReactNode {
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button {...buttonProps} />
    </>
  );
}

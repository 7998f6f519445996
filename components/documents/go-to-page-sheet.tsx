import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { parsePageNumber } from '@/domain/documents/document';

interface GoToPageSheetProps {
  pageCount: number;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

export function GoToPageSheet({ pageCount, onSelect, onClose }: GoToPageSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = parsePageNumber(text, pageCount);
  const rangeMessage = t('documents.viewer.pageRange', { pageCount });

  function submitPageNumber(): void {
    setIsSubmitted(true);
    if (pageNumber !== null) onSelect(pageNumber);
  }

  return (
    <Sheet title={t('documents.viewer.goToPage')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('documents.viewer.pageField')}
        hint={rangeMessage}
        error={isSubmitted && pageNumber === null ? rangeMessage : undefined}
        inputMode="numeric"
        returnKeyType="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPageNumber}
      />
      <Button label={t('documents.viewer.go')} onPress={submitPageNumber} />
    </Sheet>
  );
}

import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

interface SearchHeaderProps {
  inputRef?: Ref<TextInput>;
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  onBack(): void;
}

export function SearchHeader({
  inputRef,
  label,
  query,
  onChangeQuery,
  onBack,
}: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <Column fill>
        <SearchField
          ref={inputRef}
          autoFocus={query === ''}
          label={label}
          value={query}
          onChangeText={onChangeQuery}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});

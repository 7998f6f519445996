import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/value-row';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/use-copy-text';

interface CopyableRowProps {
  label: string;
  value: string;
  /** Shown instead of `value`, which is what gets copied. */
  displayValue?: string;
}

export function CopyableRow({ label, value, displayValue = value }: CopyableRowProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const copyButton = (
    <View style={styles.copyButton}>
      <IconButton
        variant="plain"
        icon="copy-outline"
        label={t('animals.registry.copy', { label })}
        onPress={() => copyText(value)}
      />
    </View>
  );
  return <ValueRow label={label} value={displayValue} accessory={copyButton} />;
}

/** The rows that only the office can change. */
export function RegistrySection({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section icon="finger-print" title={t('animals.registry.title')}>
      <RowGroup>{children}</RowGroup>
      <FieldMessage hint={t('animals.registry.hint')} />
    </Section>
  );
}

// Aligns the icon, not its touch target, with the card's padding.
const styles = StyleSheet.create({ copyButton: { marginRight: -SPACING.md } });

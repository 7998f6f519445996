import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useConditionsRoute } from '@/hooks/documents/use-document-routes';

import { CheckBox } from './check-box';

interface ConditionsConsentProps {
  isChecked: boolean;
  onToggle(): void;
}

/** One sentence with two targets: the check box, and the link to the conditions. */
export function ConditionsConsent({ isChecked, onToggle }: ConditionsConsentProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const conditionsRoute = useConditionsRoute();
  const acceptText = t('entries.form.accept');
  const conditionsText = t('entries.form.conditions');

  return (
    <Row wrap style={styles.sentence}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${acceptText} ${conditionsText}`}
        onPress={() => onToggle()}
        style={styles.target}
      >
        <CheckBox isChecked={isChecked} />
        <AppText variant="label">{acceptText}</AppText>
      </Touchable>
      <Touchable role="link" onPress={() => router.navigate(conditionsRoute)} style={styles.target}>
        <AppText variant="label" color="accent" style={styles.link}>
          {conditionsText}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { columnGap: SPACING.xs, marginTop: -SPACING.sm },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.minimum,
  },
  link: { textDecorationLine: 'underline' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TARGET_SIZE } from '@/constants/theme';

import { AppText } from './app-text';
import { Row } from './layout';

interface ValueRowProps {
  label: string;
  value: string;
  /** A control after the value. */
  accessory?: ReactNode;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function ValueRow({ label, value, accessory }: ValueRowProps): ReactNode {
  return (
    <Row>
      <Row fill wrap justify="space-between" style={styles.texts}>
        <AppText color="muted">{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { minHeight: TARGET_SIZE.minimum, paddingVertical: SPACING.md, columnGap: SPACING.md },
});

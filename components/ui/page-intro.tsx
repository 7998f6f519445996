import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Column } from './layout';

/** The headline and explanation of a page that asks for one thing. */
export function PageIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="md" style={styles.intro}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: SPACING.sm } });

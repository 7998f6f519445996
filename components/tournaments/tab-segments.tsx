import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

export const CALENDAR_ROUTE: Href = '/tournaments?segment=calendar';
export const MY_ENTRIES_ROUTE: Href = '/tournaments?segment=entries';

interface TabSegmentsProps {
  segment: 'calendar' | 'entries';
  children?: ReactNode;
}

/** The segment is a route parameter, so that links and notifications can open either one. */
export function TabSegments({ segment, children }: TabSegmentsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Column gap="sm" style={styles.segments}>
      <SegmentedControl
        options={[
          { value: 'calendar', label: t('tournaments.calendar') },
          { value: 'entries', label: t('entries.segment') },
        ]}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});

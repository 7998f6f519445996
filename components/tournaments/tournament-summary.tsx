import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { Tournament } from '@/domain/tournament';

import { DateTile } from './date-tile';

interface TournamentSummaryProps {
  tournament: Tournament;
  /** The parts of the line under the name. */
  details: readonly (string | undefined)[];
  isMuted?: boolean;
  /** An icon after the name. */
  marker?: ReactNode;
  /** Chips and short captions. */
  children: ReactNode;
}

/** The date tile, name and status that every card about a tournament starts with. */
export function TournamentSummary({
  tournament,
  details,
  isMuted,
  marker,
  children,
}: TournamentSummaryProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <DateTile date={tournament.startDate} isMuted={isMuted} />
      <Column fill>
        <Row gap="sm" justify="space-between">
          <AppText variant="section">{tournament.name}</AppText>
          {marker}
        </Row>
        <AppText variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <Row wrap style={styles.status}>
          {children}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: SPACING.sm, columnGap: SPACING.sm, rowGap: SPACING.xs },
});

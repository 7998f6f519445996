import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { DAYS_PER_WEEK, getMonthWeeks, includesDate } from '@/domain/calendar';
import { addMonths, type IsoDate, type IsoMonth } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import { useFormatters } from '@/hooks/use-formatters';

import { DayCell } from './day-cell';
import { StepperHeader } from './stepper-header';

const BORDER_WIDTH = 1;

interface MonthGridProps {
  month: IsoMonth;
  today: IsoDate;
  tournaments: readonly Tournament[];
  selectedDate: IsoDate | null;
  onSelectDate(date: IsoDate | null): void;
  onChangeMonth(month: IsoMonth): void;
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { month, today, tournaments, selectedDate, onSelectDate, onChangeMonth } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = formatDate(month, 'monthYear');
  const weeks = getMonthWeeks(month);
  // The second week of a month always has all seven days.
  const weekdays = (weeks[1] ?? []).flatMap((date) =>
    date ? formatDate(date, 'shortWeekday') : [],
  );

  return (
    <Card style={styles.card}>
      <StepperHeader
        title={title}
        previousLabel={t('tournaments.grid.previousMonth')}
        nextLabel={t('tournaments.grid.nextMonth')}
        onStep={(step) => onChangeMonth(addMonths(month, step))}
      />
      <Row aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Column key={weekday} fill align="center">
            <AppText variant="caption" color="muted">
              {weekday}
            </AppText>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={title}>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex}>
            {week.map((date, dayIndex) => (
              <Column key={dayIndex} fill>
                {date && (
                  <DayCell
                    date={date}
                    tournamentCount={tournaments.filter((item) => includesDate(item, date)).length}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date === selectedDate ? null : date)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card extends into the screen margin, to keep the days' target size.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * TARGET_SIZE.minimum + 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  weekdays: { paddingBottom: SPACING.xs },
});

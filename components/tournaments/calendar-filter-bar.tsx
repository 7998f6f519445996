import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/ui/filter-chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { CalendarState } from '@/hooks/tournaments/use-calendar-state';
import { getRegionName, useRegions } from '@/hooks/tournaments/use-regions';
import { useFormatters } from '@/hooks/use-formatters';

import { MonthSheet } from './month-sheet';

export function CalendarFilterBar({ state }: { state: CalendarState }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const regions = useRegions();
  const [openSheet, setOpenSheet] = useState<'region' | 'month' | null>(null);
  const { regionId, month, isOpenOnly, isFollowedOnly } = state.filter;
  const allRegionsLabel = t('tournaments.filters.allRegions');

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          kind="menu"
          label={getRegionName(regions, regionId) ?? allRegionsLabel}
          isActive={regionId !== null}
          onPress={() => setOpenSheet('region')}
        />
        <FilterChip
          kind="menu"
          label={month ? formatDate(month, 'monthYear') : t('tournaments.filters.anyMonth')}
          isActive={month !== null}
          onPress={() => setOpenSheet('month')}
        />
        <FilterChip
          kind="toggle"
          label={t('tournaments.filters.open')}
          isActive={isOpenOnly}
          onPress={() => state.changeFilter({ isOpenOnly: !isOpenOnly })}
        />
        <FilterChip
          kind="toggle"
          icon={isFollowedOnly ? 'star' : 'star-outline'}
          label={t('tournaments.filters.followed')}
          isActive={isFollowedOnly}
          onPress={() => state.changeFilter({ isFollowedOnly: !isFollowedOnly })}
        />
      </ScrollView>
      {openSheet === 'region' && (
        <OptionSheet
          title={t('tournaments.filters.region')}
          options={[
            { value: null, label: allRegionsLabel },
            ...regions.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={regionId}
          onSelect={(value) => state.changeFilter({ regionId: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'month' && (
        <MonthSheet
          value={month}
          onSelect={(value) =>
            value ? state.changeFilter({ month: value }) : state.showUpcoming()
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});

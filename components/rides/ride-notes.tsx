import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { NotesSheet } from '@/components/ui/notes-sheet';
import { Section } from '@/components/ui/section';
import { useMemberServices } from '@/context/services-context';
import { getBonusMonth } from '@/domain/rides/bonus-year';
import type { HistoryRide } from '@/domain/rides/history';
import { getMonthRidesResource } from '@/services/rides/ride-resources';
import { queueRideNotes } from '@/services/rides/saved-rides';

export function RideNotes({ ride }: { ride: HistoryRide }): ReactNode {
  const { t } = useTranslation();
  const services = useMemberServices();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => {
    void services.cache.refreshData(getMonthRidesResource(services, getBonusMonth(ride.startedAt)));
    setIsEditing(true);
  };
  const label = t(ride.notes ? 'rides.notes.edit' : 'rides.notes.add');

  return (
    <Section icon="create" title={t('rides.notes.title')} action={{ label, onPress: openEditor }}>
      <Card>
        <AppText color={ride.notes ? 'text' : 'muted'}>
          {ride.notes || t('rides.notes.empty')}
        </AppText>
      </Card>
      {isEditing && (
        <NotesSheet
          title={t('rides.notes.sheetTitle')}
          notes={ride.notes}
          placeholder={t('rides.notes.placeholder')}
          onSave={(notes, baseNotes) =>
            queueRideNotes(services, { ...ride, notes: baseNotes }, notes)
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

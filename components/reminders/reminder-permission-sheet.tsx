import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useAppServices } from '@/context/services-context';
import type { ReminderKind } from '@/domain/reminders';
import { useUpdatePreferences } from '@/hooks/settings/use-preferences';

import { REMINDER_ICONS } from './reminder-icons';

interface ReminderPermissionSheetProps {
  kind: ReminderKind;
  onClose(): void;
}

/** Explains a reminder before the system's prompt. After any answer it is not offered again. */
export function ReminderPermissionSheet({
  kind,
  onClose,
}: ReminderPermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAppServices();
  const updatePreferences = useUpdatePreferences();

  function closeSheet(): void {
    updatePreferences(() => ({ wereRemindersOffered: true }));
    onClose();
  }

  return (
    <Sheet title={t('reminders.permission.title')} onClose={closeSheet}>
      <Row gap="md" align="flex-start">
        <IconTile icon={REMINDER_ICONS[kind]} />
        <AppText>{t(`reminders.kinds.${kind}.offer`)}</AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {t('reminders.permission.note')}
      </AppText>
      <Column gap="sm">
        <Button
          icon="notifications"
          label={t('reminders.permission.allow')}
          onPress={() => {
            closeSheet();
            void reminders.requestPermission(t('reminders.title'));
          }}
        />
        <Button variant="secondary" label={t('reminders.permission.notNow')} onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}

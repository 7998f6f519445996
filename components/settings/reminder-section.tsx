import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_ICONS } from '@/components/reminders/reminder-icons';
import { ReminderPermissionSheet } from '@/components/reminders/reminder-permission-sheet';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAppServices } from '@/context/services-context';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders';
import { useNotificationPermission } from '@/hooks/reminders/use-notification-permission';
import { usePreferences, useUpdatePreferences } from '@/hooks/settings/use-preferences';

function PermissionBanner({ permission }: { permission: 'undetermined' | 'denied' }): ReactNode {
  const { t } = useTranslation();
  const { reminders, adapters } = useAppServices();
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'notifications-off' : 'notifications'}
      message={t(`reminders.permission.${permission}`)}
      onPress={() =>
        isDenied
          ? adapters.device.openAppSettings()
          : reminders.requestPermission(t('reminders.title'))
      }
    />
  );
}

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAppServices();
  const permission = useNotificationPermission();
  const { disabledReminderKinds } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [explainedKind, setExplainedKind] = useState<ReminderKind | null>(null);
  const isAnyKindOn = disabledReminderKinds.length < REMINDER_KINDS.length;

  useEffect(() => void reminders.reconcile(), [reminders]);

  function switchKind(kind: ReminderKind, isOn: boolean): void {
    updatePreferences((current) => {
      const others = current.disabledReminderKinds.filter((other) => other !== kind);
      return { disabledReminderKinds: isOn ? others : [...others, kind] };
    });
    if (isOn && permission === 'undetermined') setExplainedKind(kind);
  }

  return (
    <Section icon="notifications" title={t('reminders.title')}>
      {isAnyKindOn && (permission === 'undetermined' || permission === 'denied') && (
        <PermissionBanner permission={permission} />
      )}
      <RowGroup>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`reminders.kinds.${kind}.title`)}
            subtitle={t(`reminders.kinds.${kind}.description`)}
            leading={<Icon name={REMINDER_ICONS[kind]} color="muted" />}
            isOn={!disabledReminderKinds.includes(kind)}
            onChange={(isOn) => switchKind(kind, isOn)}
          />
        ))}
      </RowGroup>
      {explainedKind && (
        <ReminderPermissionSheet kind={explainedKind} onClose={() => setExplainedKind(null)} />
      )}
    </Section>
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Section } from '@/components/ui/section';
import { usePreferences, useUpdatePreferences } from '@/hooks/settings/use-preferences';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';

import { ThemePicker } from './theme-picker';

const LANGUAGE_OPTIONS = ['system', 'en', 'de'] as const;

const SYNC_ICONS = {
  upToDate: { name: 'cloud-done-outline', color: 'success' },
  waiting: { name: 'cloud-upload-outline', color: 'muted' },
  needsAttention: { name: 'warning-outline', color: 'warning' },
} as const;

function useSyncSummary(): keyof typeof SYNC_ICONS {
  const { pendingEdits, notices, hasUnreadableData } = useSyncStatus();
  if (notices.length > 0 || hasUnreadableData) return 'needsAttention';
  return pendingEdits.length > 0 ? 'waiting' : 'upToDate';
}

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { language } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const syncSummary = useSyncSummary();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Section icon="options" title={t('settings.sections.general')}>
      <RowGroup>
        <ThemePicker />
        <ListRow
          title={t('settings.language.title')}
          subtitle={t(`settings.language.${language}`)}
          leading={<Icon name="language-outline" color="muted" />}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          title={t('sync.title')}
          subtitle={t(`settings.sync.${syncSummary}`)}
          leading={<Icon {...SYNC_ICONS[syncSummary]} />}
          onPress={() => router.navigate('/sync-status')}
        />
      </RowGroup>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGE_OPTIONS.map((value) => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={language}
          onSelect={(value) => updatePreferences(() => ({ language: value }))}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Section>
  );
}

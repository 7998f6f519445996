import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { EntryFormSource } from '@/hooks/entries/use-entry-form';
import { useEntryBlockerMessage } from '@/hooks/tournaments/use-entry-blocker';
import { useGoBack } from '@/hooks/use-go-back';

import { EntryForm } from './entry-form';

/** Shows the form, or why there is nothing to fill in. */
export function EntryFormGate(source: EntryFormSource): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const blockerMessage = useEntryBlockerMessage(source.tournament);
  // A form that is already open stays so, because its call may be in flight at the deadline.
  const [wasBlocked] = useState(blockerMessage !== null);

  const renderNotice = (icon: IconName, title: string, message: string): ReactNode => (
    <ScrollBody>
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        action={{ label: t('entries.form.leave'), variant: 'secondary', onPress: goBack }}
      />
    </ScrollBody>
  );

  if (wasBlocked && blockerMessage !== null) {
    return renderNotice('lock-closed-outline', t('entries.form.blockedTitle'), blockerMessage);
  }
  if (source.horses.length === 0) {
    return renderNotice('horseshoe', t('animals.noHorses.title'), t('entries.form.noHorses'));
  }
  if (source.classList.classes.length === 0) {
    const title = t('entries.form.noClassesTitle');
    return renderNotice('trophy-outline', title, t('tournaments.classes.empty'));
  }
  return <EntryForm {...source} />;
}

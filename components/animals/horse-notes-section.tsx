import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMark } from '@/components/sync/pending-chip';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { MessageCard } from '@/components/ui/message-card';
import { NotesSheet } from '@/components/ui/notes-sheet';
import { Section } from '@/components/ui/section';
import { useMemberServices } from '@/context/services-context';
import { horseSchema, type Horse } from '@/domain/animals';
import { useRefetchHorseOnMount } from '@/hooks/animals/use-horse';

function HorseNotesSheet({ horse, onClose }: { horse: Horse; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { editQueue } = useMemberServices();
  useRefetchHorseOnMount(horse.id);

  function saveNotes(notes: string | null, baseNotes: string | null): Promise<void> {
    // Parsing removes the subcollections, which are not part of the horse's record.
    const before = horseSchema.parse({ ...horse, notes: baseNotes });
    return editQueue.enqueueEdit({ kind: 'horseNotes', before, after: { ...before, notes } });
  }

  return (
    <NotesSheet
      title={t('animals.notes.sheetTitle', { name: horse.name })}
      notes={horse.notes}
      placeholder={t('animals.notes.placeholder')}
      onSave={saveNotes}
      onClose={onClose}
    />
  );
}

export function HorseNotesSection({ horse }: { horse: Horse }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useMemberServices().account.memberId === horse.ownerMemberId;
  const [isEditing, setIsEditing] = useState(false);
  const action = {
    label: t(horse.notes ? 'common.edit' : 'animals.notes.add'),
    accessibilityLabel: t(horse.notes ? 'animals.notes.editLabel' : 'animals.notes.addLabel'),
    onPress: () => setIsEditing(true),
  };

  return (
    <Section
      icon="document-text"
      title={t('animals.notes.title')}
      action={isOwner ? action : undefined}
    >
      <PendingMark
        isRelevant={(edit) => edit.kind === 'horseNotes' && edit.after.id === horse.id}
      />
      {horse.notes ? (
        <>
          <Card>
            <AppText selectable>{horse.notes}</AppText>
          </Card>
          {!isOwner && <FieldMessage hint={t('animals.notes.ownerOnly')} />}
        </>
      ) : (
        <MessageCard message={t(isOwner ? 'animals.notes.empty' : 'animals.notes.emptyForRider')} />
      )}
      {isEditing && <HorseNotesSheet horse={horse} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

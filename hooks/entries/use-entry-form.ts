import { useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters, useMemberServices } from '@/context/services-context';
import { enteredClassSchema } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import {
  findEntryFormIssue,
  getClassOptions,
  type ClassOption,
  type EntryFormIssue,
} from '@/domain/entry-form';
import { getEnteredClassIds } from '@/domain/entry-list';
import type { HorseProfile } from '@/domain/horse-profile';
import type { Tournament } from '@/domain/tournament';
import type { ClassList } from '@/services/tournaments/tournament-resources';

import { useEntries } from './use-entries';

export interface EntryFormSource {
  tournament: Tournament;
  classList: ClassList;
  horses: HorseProfile[];
  /** The draft to continue. Only its value at the first render counts. */
  initialDraft: EntryDraft | undefined;
}

export interface EntryFormState {
  /** Fixed for the form's lifetime, so that every repeated submission is the same entry. */
  entryId: string;
  horse: HorseProfile | undefined;
  classOptions: ClassOption[];
  selectedClasses: ClassOption[];
  hasAcceptedConditions: boolean;
  /** The selection differs from the stored draft, or from the empty form. */
  hasChanges: boolean;
  /** `null` until the first attempt to submit. */
  issue: EntryFormIssue | null;
  selectHorse(horseId: string): void;
  toggleClass(classId: string): void;
  toggleConditions(): void;
  /** Returns the entry, or `null` if the form has an issue, which it then shows. */
  validateDraft(): EntryDraft | null;
}

interface Selection {
  horseId: string | undefined;
  classIds: string[];
}

function getSelection({ horseId, classes }: EntryDraft): Selection {
  return { horseId, classIds: classes.map(({ id }) => id) };
}

export function useEntryForm(source: EntryFormSource): EntryFormState {
  const { tournament, classList, horses, initialDraft } = source;
  const { device } = useAdapters();
  const [initial] = useState<Selection & { entryId: string }>(() => ({
    entryId: initialDraft?.id ?? device.createUuid(),
    ...(initialDraft
      ? getSelection(initialDraft)
      : { horseId: horses.length === 1 ? horses[0]?.id : undefined, classIds: [] }),
  }));
  const [horseId, setHorseId] = useState(initial.horseId);
  const [classIds, setClassIds] = useState(initial.classIds);
  const [hasAcceptedConditions, setHasAcceptedConditions] = useState(initialDraft !== undefined);
  const [isValidated, setIsValidated] = useState(false);

  const storedDraft = useStore(useMemberServices().entryDrafts.store, ({ items }) =>
    items.find(({ id }) => id === initial.entryId),
  );
  const saved = storedDraft ? getSelection(storedDraft) : initial;

  const horse = horses.find(({ id }) => id === horseId);
  const otherEntries = (useEntries().data ?? []).filter(({ id }) => id !== initial.entryId);
  const enteredClassIds = getEnteredClassIds(otherEntries, tournament.id, horse?.id ?? null);
  const classOptions = getClassOptions(classList.classes, classList.starterCounts, enteredClassIds);
  const selectedClasses = classOptions.filter(
    ({ id, availability }) => availability === 'available' && classIds.includes(id),
  );
  const issue = findEntryFormIssue({
    hasHorse: horse !== undefined,
    classCount: selectedClasses.length,
    hasAcceptedConditions,
  });
  const hasSameClasses =
    classIds.length === saved.classIds.length &&
    classIds.every((id) => saved.classIds.includes(id));

  return {
    entryId: initial.entryId,
    horse,
    classOptions,
    selectedClasses,
    hasAcceptedConditions,
    hasChanges: horseId !== saved.horseId || !hasSameClasses,
    issue: isValidated ? issue : null,
    selectHorse: setHorseId,
    toggleClass: (classId) =>
      setClassIds((ids) =>
        ids.includes(classId) ? ids.filter((id) => id !== classId) : [...ids, classId],
      ),
    toggleConditions: () => setHasAcceptedConditions(!hasAcceptedConditions),
    validateDraft: () => {
      setIsValidated(true);
      if (issue || !horse) return null;
      return {
        id: initial.entryId,
        tournament,
        horseId: horse.id,
        horseName: horse.name,
        classes: selectedClasses.map((option) => enteredClassSchema.parse(option)),
        wasSent: storedDraft?.wasSent ?? false,
      };
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters, useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { areRecordsEqual, type RecordEdit } from '@/domain/record-edits';
import { useGoBack } from '@/hooks/use-go-back';

export interface EditSubmission {
  /** A failure shows in `error`. */
  submitEdit(edit: RecordEdit, successMessage: string): void;
  isBusy: boolean;
  isSaved: boolean;
  error: Error | null;
}

/** Queues a form's edit, and closes the form's screen once the edit is stored. */
export function useEditSubmission(): EditSubmission {
  const { editQueue } = useMemberServices();
  const { device } = useAdapters();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (edit: RecordEdit) => {
      if (!areRecordsEqual<object>(edit.before, edit.after)) await editQueue.enqueueEdit(edit);
    },
    onSuccess: () => device.playHaptic('success'),
    onError: () => device.playHaptic('error'),
  });

  // An effect runs after the render in which `isSaved` turns the unsaved-changes guard off.
  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isSuccess) closeScreen();
  }, [isSuccess]);

  return {
    submitEdit: (edit, successMessage) =>
      mutate(edit, { onSuccess: () => showToast(successMessage) }),
    isBusy: isPending || isSuccess,
    isSaved: isSuccess,
    error,
  };
}

import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/context/services-context';
import type { StoredDocument } from '@/domain/documents/stored-document';

/** The caller of this hook decides where an error shows, because a sheet would cover a toast. */
export function useToggleBookmark(
  stored: StoredDocument,
  onError?: (error: Error) => void,
): { toggleBookmark(pageNumber: number): void; error: Error | null } {
  const { documents: library, adapters } = useAppServices();
  const { mutate, error } = useMutation({
    mutationFn: (pageNumber: number) => library.toggleBookmark(stored, pageNumber),
    onSuccess: () => adapters.device.playHaptic('impact'),
    onError,
  });
  return { toggleBookmark: mutate, error };
}

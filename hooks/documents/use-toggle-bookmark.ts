import { useAppServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { StoredDocument } from '@/domain/documents/stored-document';
import { useErrorMessage } from '@/hooks/use-error-message';

export function useToggleBookmark(stored: StoredDocument): (pageNumber: number) => void {
  const { documents: library, adapters } = useAppServices();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  return (pageNumber) => {
    library.toggleBookmark(stored, pageNumber).then(
      () => adapters.device.playHaptic('impact'),
      (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    );
  };
}

import type { IndexFailure } from '@/domain/documents/page-text';

/** A fault in a document's record or file, which the office has to correct. */
export class IndexingError extends Error {
  constructor(
    readonly failure: IndexFailure,
    message: string,
  ) {
    super(message);
  }
}

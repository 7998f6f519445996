import { getLocalDate, getYear, type IsoDate } from '@/domain/dates';
import type { AssociationDocument, DocumentKind } from '@/domain/documents/document';

import { CONDITIONS } from './conditions-text';
import { createPatternBookPdf } from './pattern-book';
import { createRegulationPdf } from './regulation-book';
import { RULEBOOK } from './rulebook-text';

interface Sample {
  title: string;
  isPublic: boolean;
  createPdf(edition: string): Promise<Uint8Array>;
}

const SAMPLES: Record<DocumentKind, Sample> = {
  rulebook: {
    title: 'Rulebook',
    isPublic: true,
    createPdf: (edition) => createRegulationPdf(RULEBOOK, edition),
  },
  patternbook: { title: 'Pattern book', isPublic: false, createPdf: createPatternBookPdf },
  conditions: {
    title: 'General tournament conditions',
    isPublic: true,
    createPdf: (edition) => createRegulationPdf(CONDITIONS, edition),
  },
};

/** The same `kind` and `version` always give the same bytes. */
export function createSamplePdf(kind: DocumentKind, version: string): Promise<Uint8Array> {
  return SAMPLES[kind].createPdf(`Edition ${version}`);
}

/** Returns the fields of a `documents` record whose file the document server delivers. */
export async function createSampleRecord(
  filesBaseUrl: string,
  kind: DocumentKind,
  publishedAt: IsoDate = getLocalDate(Date.now()),
  revision = 1,
): Promise<Omit<AssociationDocument, 'id'>> {
  const version = `${getYear(publishedAt)}.${revision}`;
  return {
    kind,
    title: SAMPLES[kind].title,
    version,
    publishedAt,
    fileUrl: new URL(`/${kind}-${version}.pdf`, filesBaseUrl).href,
    sizeBytes: (await createSamplePdf(kind, version)).length,
    public: SAMPLES[kind].isPublic,
  };
}

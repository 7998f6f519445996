import { z } from 'zod';

import { normalizeMemberNo } from './claim';
import type { IsoDate } from './dates';
import { isoDateSchema } from './fields';
import { MAX_TEXT_LENGTH } from './limits';

export const memberNoFormSchema = z.object({
  memberNo: z
    .string()
    .overwrite(normalizeMemberNo)
    .min(1, 'memberNoRequired')
    .max(MAX_TEXT_LENGTH, 'textTooLong'),
});

export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

export type BirthDateResult =
  | { birthDate: IsoDate; errorKey?: undefined }
  | { birthDate?: undefined; errorKey: 'dateIncomplete' | 'dateInvalid' | 'dateInFuture' };

/** Checks the date on the phone, so that a typing mistake does not use up a claim attempt. */
export function parseBirthDate(fields: BirthDateFields, today: IsoDate): BirthDateResult {
  const [day = '', month = '', year = ''] = [fields.day, fields.month, fields.year].map((text) =>
    text.replace(/[\s.]/g, ''),
  );
  if (day === '' || month === '' || year.length < 4) return { errorKey: 'dateIncomplete' };
  const birthDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDateSchema.safeParse(birthDate).success) return { errorKey: 'dateInvalid' };
  return birthDate > today ? { errorKey: 'dateInFuture' } : { birthDate };
}

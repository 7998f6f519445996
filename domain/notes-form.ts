import { z } from 'zod';

import { convertEmptyToNull, createLengthCheck } from './form-fields';
import { MAX_NOTES_LENGTH } from './limits';

/** Notes on a horse or a ride. Line breaks are kept. */
export const notesFormSchema = z.object({
  notes: z
    .string()
    .trim()
    .refine(createLengthCheck(MAX_NOTES_LENGTH), 'notesTooLong')
    .transform(convertEmptyToNull),
});

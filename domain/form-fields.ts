import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';

/** The messages of the form schemas. Each is a key that the app translates. */
export const FORM_ERROR_KEYS = [
  'required',
  'textTooLong',
  'notesTooLong',
  'zipFormat',
  'emailFormat',
  'phoneFormat',
  'dateInvalid',
  'dateInFuture',
  'dateBeforeBirth',
] as const;
export type FormErrorKey = (typeof FORM_ERROR_KEYS)[number];

/** Counts UTF-16 units, as firestore.rules does. Zod's `max` counts code points and allows more. */
export function createLengthCheck(maxLength: number): (text: string) => boolean {
  return (text) => text.length <= maxLength;
}

/** One line of typed or pasted text, trimmed, with plain single spaces. */
export const textFieldSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .refine(createLengthCheck(MAX_TEXT_LENGTH), 'textTooLong');

export const requiredTextFieldSchema = textFieldSchema.min(1, 'required');

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

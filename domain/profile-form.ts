import { z } from 'zod';

import { convertEmptyToNull, requiredTextFieldSchema, textFieldSchema } from './form-fields';
import { getChangedFields } from './record-edits';

// firestore.rules repeats these patterns.
const ZIP_PATTERN = /^[0-9]{5}$/;
const PHONE_PATTERN = /^[0-9 +]*$/;
const EMAIL_PATTERN = /^[\w'%+-]+(\.[\w'%+-]+)*@([A-Za-z0-9À-ÿ-]+\.)+[A-Za-z]{2,}$/;

/** Address books put invisible text direction marks around a copied phone number. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const profileFormSchema = z.object({
  street: requiredTextFieldSchema,
  zip: textFieldSchema.regex(ZIP_PATTERN, 'zipFormat'),
  city: requiredTextFieldSchema,
  phone: textFieldSchema
    .overwrite((phone) => phone.replace(DIRECTION_MARKS, '').trim())
    .regex(PHONE_PATTERN, 'phoneFormat')
    .transform(convertEmptyToNull),
  email: textFieldSchema.regex(EMAIL_PATTERN, 'emailFormat'),
  club: textFieldSchema.transform(convertEmptyToNull),
});

/** The form's text, as typed. */
export type ProfileFormInput = z.input<typeof profileFormSchema>;
/** The member fields to save. */
export type ProfileFormValues = Partial<z.output<typeof profileFormSchema>>;

/**
 * Validates and returns only the fields that differ from `savedInput`, as firestore.rules does, so
 * an office value that the form would refuse blocks no other change.
 */
export function createProfileChangesSchema(
  savedInput: ProfileFormInput,
): z.ZodType<ProfileFormValues, ProfileFormInput> {
  return z
    .transform((input: ProfileFormInput) => getChangedFields(savedInput, input))
    .pipe(profileFormSchema.partial());
}

import { addDays, getLocalDate } from '@/domain/dates';
import type { FormErrorKey } from '@/domain/form-fields';

// The form schemas and firestore.rules are both tested against these cases. For an accepted case,
// the rules must allow `saved`. For a refused case, they must deny `typed`.

export interface AcceptedCase {
  name: string;
  field: string;
  typed: string;
  saved: string | null;
}

export interface RefusedCase {
  name: string;
  field: string;
  typed: string;
  error: FormErrorKey;
}

function defineAccepted(
  name: string,
  field: string,
  typed: string,
  saved: string | null = typed,
): AcceptedCase {
  return { name, field, typed, saved };
}

function defineRefused(
  name: string,
  field: string,
  typed: string,
  error: FormErrorKey,
): RefusedCase {
  return { name, field, typed, error };
}

export const ACCEPTED_PROFILE_CASES = [
  defineAccepted('a zip with a leading zero', 'zip', '01067'),
  defineAccepted('a zip with a trailing space', 'zip', '50667 ', '50667'),
  defineAccepted('a phone with non-breaking spaces', 'phone', '+49\u00a0221\u202f12', '+49 221 12'),
  defineAccepted('a phone with direction marks', 'phone', '\u202a+49 221\u202c', '+49 221'),
  defineAccepted('an empty phone', 'phone', ' ', null),
  defineAccepted('an e-mail with outer spaces', 'email', ' Lena@Example.org ', 'Lena@Example.org'),
  defineAccepted('an e-mail with a tag', 'email', "l.o'neill+ride@mail.example.org"),
  defineAccepted('an e-mail with an umlaut domain', 'email', 'lena@gestüt.example'),
  defineAccepted('a street with a line break', 'street', 'Am Hof\n3', 'Am Hof 3'),
  defineAccepted('a street of 200 umlauts', 'street', 'ü'.repeat(200)),
  defineAccepted('a city with outer spaces', 'city', ' Köln ', 'Köln'),
  defineAccepted('an empty club', 'club', '', null),
  defineAccepted('a club of 100 emoji', 'club', '🐴'.repeat(100)),
];

export const REFUSED_PROFILE_CASES = [
  defineRefused('a zip of 4 digits', 'zip', '1234', 'zipFormat'),
  defineRefused('a zip of 6 digits', 'zip', '123456', 'zipFormat'),
  defineRefused('a zip with a letter', 'zip', '5066A', 'zipFormat'),
  defineRefused('a phone with a slash and a hyphen', 'phone', '0221/123-45', 'phoneFormat'),
  defineRefused('a phone of 201 digits', 'phone', '1'.repeat(201), 'textTooLong'),
  defineRefused('an empty e-mail', 'email', '', 'emailFormat'),
  defineRefused('an e-mail without a top-level domain', 'email', 'lena@example', 'emailFormat'),
  defineRefused('an e-mail with an inner space', 'email', 'le na@example.org', 'emailFormat'),
  defineRefused('an e-mail with two adjacent dots', 'email', 'le..na@example.org', 'emailFormat'),
  defineRefused('a blank street', 'street', '  ', 'required'),
  defineRefused('a street of 201 characters', 'street', 'a'.repeat(201), 'textTooLong'),
  defineRefused('an empty city', 'city', '', 'required'),
  defineRefused('a club of 201 characters', 'club', 'a'.repeat(201), 'textTooLong'),
  defineRefused('a club of 101 emoji', 'club', '🐴'.repeat(101), 'textTooLong'),
];

export const HORSE_BIRTH_DATE = '2015-05-03';
export const TODAY = getLocalDate(Date.now());

export const ACCEPTED_VACCINATION_CASES = [
  defineAccepted('a dose today', 'date', TODAY),
  defineAccepted('a dose on the birth date', 'date', '2015-05-03'),
  defineAccepted('a dose on a leap day', 'date', '2024-02-29'),
  defineAccepted('a vet with outer spaces', 'vet', ' Dr. Albers ', 'Dr. Albers'),
  defineAccepted('an empty vet', 'vet', '', null),
  defineAccepted('a herpes dose', 'vaccine', 'herpes'),
];

export const REFUSED_VACCINATION_CASES = [
  // The rules do not know the caller's time zone, and time zones span 26 hours.
  defineRefused('a dose in 3 days', 'date', addDays(TODAY, 3), 'dateInFuture'),
  defineRefused('a dose before the birth date', 'date', '2015-05-02', 'dateBeforeBirth'),
  defineRefused('a dose on 31 February', 'date', '2024-02-31', 'dateInvalid'),
  defineRefused('a date in another format', 'date', '12.04.2024', 'dateInvalid'),
  defineRefused('a vet of 201 characters', 'vet', 'a'.repeat(201), 'textTooLong'),
  defineRefused('an unknown vaccine', 'vaccine', 'rabies', 'required'),
];

export const ACCEPTED_NOTES_CASES = [
  defineAccepted('notes with a line break', 'notes', ' Hay\nOats ', 'Hay\nOats'),
  defineAccepted('notes of 2,000 characters', 'notes', 'ü'.repeat(2000)),
  defineAccepted('blank notes', 'notes', ' \n', null),
];

export const REFUSED_NOTES_CASES = [
  defineRefused('notes of 2,001 characters', 'notes', 'a'.repeat(2001), 'notesTooLong'),
  defineRefused('notes of 1,001 emoji', 'notes', '🐴'.repeat(1001), 'notesTooLong'),
];

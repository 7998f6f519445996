import type { validation as english } from '@/constants/locales/en/validation';
import type { TranslationOf } from '@/types/messages';

export const validation: TranslationOf<typeof english> = {
  invalid: 'Bitte prüfe diese Angabe.',
  required: 'Bitte ausfüllen.',
  textTooLong: 'Verwende höchstens 200 Zeichen.',
  notesTooLong: 'Notizen dürfen höchstens 2.000 Zeichen haben.',
  emailRequired: 'Gib deine E-Mail-Adresse ein.',
  emailFormat: 'Gib eine E-Mail-Adresse wie name@example.org ein.',
  passwordRequired: 'Gib dein Passwort ein.',
  passwordTooShort: 'Verwende mindestens 8 Zeichen.',
  passwordWrong: 'Dieses Passwort stimmt nicht.',
  passwordUnchanged: 'Wähle ein anderes Passwort als dein aktuelles.',
  emailUnchanged: 'Mit dieser E-Mail meldest du dich schon an.',
  zipFormat: 'Eine Postleitzahl hat 5 Ziffern.',
  phoneFormat: 'Verwende nur Ziffern, Leerzeichen und „+“.',
  memberNoRequired: 'Gib deine Mitgliedsnummer ein.',
  dateIncomplete: 'Gib Tag, Monat und das vierstellige Jahr ein.',
  dateInvalid: 'Dieses Datum gibt es nicht. Prüfe Tag und Monat.',
  dateInFuture: 'Dieses Datum liegt in der Zukunft.',
  dateBeforeBirth: 'Dieses Datum liegt vor der Geburt des Pferdes.',
};

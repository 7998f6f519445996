import type { account as english } from '@/constants/locales/en/account';
import type { TranslationOf } from '@/types/messages';

export const account: TranslationOf<typeof english> = {
  tagline: 'Deine Mitgliedschaft im Westernreiten',
  email: 'E-Mail',
  password: 'Passwort',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  forgotPassword: 'Passwort vergessen?',
  createAccount: 'Konto erstellen',
  publicDocuments: 'Öffentliche Dokumente lesen',
  create: {
    title: 'Erstelle dein Konto',
    message: 'Wähle deine Anmeldedaten. Danach verknüpfst du sie mit deiner Mitgliedschaft.',
    passwordHint: 'Mindestens 8 Zeichen',
  },
  reset: {
    title: 'Passwort vergessen?',
    message:
      'Gib deine E-Mail-Adresse ein. Wir schicken dir einen Link, mit dem du ein neues wählst.',
    submit: 'Link senden',
    sentTitle: 'Schau in dein Postfach',
    sentMessage:
      'Wenn es ein Konto für {{email}} gibt, ist ein Link unterwegs. Sieh auch im Spam-Ordner nach.',
    backToSignIn: 'Zurück zur Anmeldung',
  },
  signInAgain: {
    banner: 'Gib dein Passwort ein, um weiter zu synchronisieren',
    title: 'Bitte melde dich erneut an',
    message:
      'Deine Anmeldung ist abgelaufen. Alles auf diesem Handy ist noch da und wird danach synchronisiert.',
  },
  errors: {
    wrongCredentials: 'E-Mail oder Passwort stimmt nicht.',
    emailInUse:
      'Für diese E-Mail gibt es schon ein Konto. Melde dich an oder setze dein Passwort zurück.',
    weakPassword: 'Dieses Passwort ist zu leicht zu erraten. Wähle ein längeres.',
    tooManyRequests: 'Zu viele Versuche. Warte ein paar Minuten oder setze dein Passwort zurück.',
    disabled: 'Dieses Konto wurde gesperrt. Bitte wende dich an die Geschäftsstelle.',
  },
  claim: {
    numberTitle: 'Wie lautet deine Mitgliedsnummer?',
    numberMessage:
      'Du brauchst sie einmal, um dieses Konto mit deiner Mitgliedschaft zu verknüpfen. Sie steht auf deinem Mitgliedsausweis.',
    memberNo: 'Mitgliedsnummer',
    birthDateTitle: 'Wann bist du geboren?',
    birthDateMessage:
      'Dein Geburtsdatum bestätigt, dass die Mitgliedsnummer {{memberNo}} dir gehört.',
    day: 'Tag',
    month: 'Monat',
    year: 'Jahr',
    dayPlaceholder: 'TT',
    monthPlaceholder: 'MM',
    yearPlaceholder: 'JJJJ',
    submit: 'Mitgliedschaft verknüpfen',
    step: 'Schritt {{step}} von {{stepCount}}',
    notFound:
      'Nummer und Geburtsdatum passen zu keiner Mitgliedschaft, die sich verknüpfen lässt. Prüfe beides oder schreib der Geschäftsstelle: {{officeEmail}}.',
    locked:
      'Zu viele Versuche. Das Verknüpfen ist bis {{time}} gesperrt. Hilfe bekommst du bei der Geschäftsstelle: {{officeEmail}}.',
  },
};

import type { account as english } from '@/constants/locales/en/account';
import type { TranslationOf } from '@/types/messages';

export const account: TranslationOf<typeof english> = {
  tagline: 'Deine Mitgliedschaft im Westernreiten',
  email: 'E-Mail',
  password: 'Passwort',
  currentPassword: 'Aktuelles Passwort',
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
      'Gib deine E-Mail-Adresse ein. Wir schicken dir einen Link, mit dem du ein neues Passwort wählst.',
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
    emailHint: 'Wenn du den Link an {{email}} geöffnet hast, melde dich mit dieser Adresse an.',
  },
  changePassword: {
    action: 'Passwort ändern',
    title: 'Wähle ein neues Passwort',
    message:
      'Auf diesem Handy bleibst du angemeldet. Andere Geräte fragen nach dem neuen Passwort.',
    newPassword: 'Neues Passwort',
    doneTitle: 'Passwort geändert',
    doneMessage: 'Verwende bei der nächsten Anmeldung dein neues Passwort.',
  },
  changeEmail: {
    action: 'Anmelde-E-Mail',
    title: 'Neue E-Mail zum Anmelden',
    message:
      'Du meldest dich mit {{email}} an. Die Kontakt-E-Mail in deinem Profil bleibt, wie sie ist.',
    newEmail: 'Neue E-Mail',
    submit: 'Bestätigungslink senden',
    sentTitle: 'Bestätige die neue Adresse',
    sentMessage:
      'Öffne den Link, den wir an {{email}} geschickt haben. Bis dahin meldest du dich mit deiner bisherigen Adresse an.',
    doneTitle: 'E-Mail geändert',
    doneMessage: 'Ab jetzt meldest du dich mit {{email}} an.',
  },
  delete: {
    action: 'Konto löschen',
    title: 'Konto löschen',
    linked: {
      message:
        'Deine Mitgliedschaft endet dadurch nicht. Du kannst sie jederzeit mit einem neuen Konto verknüpfen.',
      confirmMessage:
        'Dein Zugang und alle deine Ausritte werden endgültig gelöscht. Mitgliedschaft, Nennungen und Pferdedaten bleiben beim Verband.',
    },
    unlinked: {
      action: 'Kein Mitglied? Konto löschen',
      message:
        '{{email}} ist mit keiner Mitgliedschaft verknüpft. An den Daten des Verbands ändert sich nichts.',
      confirmMessage: 'Dein Zugang wird endgültig gelöscht. Bestätige das mit deinem Passwort.',
    },
    removed: 'Wird endgültig gelöscht',
    kept: 'Bleibt beim Verband',
    items: {
      login: 'Dein Zugang',
      rides: 'Ausritte, Strecken und ihre Bonusstunden',
      phoneData: 'Deine Daten auf diesem Handy, auch nicht synchronisierte',
      membership: 'Mitgliedschaft und Abzeichen',
      entries: 'Nennungen und Ergebnisse',
      animals: 'Daten deiner Pferde und Hunde',
    },
    confirmTitle: 'Konto wirklich löschen?',
    confirm: 'Endgültig löschen',
    keep: 'Konto behalten und anmelden',
    done: 'Dein Konto wurde gelöscht',
    banner: 'Schließe das Löschen deines Kontos ab',
    interrupted: 'Das Löschen wurde unterbrochen. Bitte starte es noch einmal.',
  },
  errors: {
    wrongCredentials: 'E-Mail oder Passwort stimmt nicht.',
    emailInUse:
      'Für diese E-Mail gibt es schon ein Konto. Melde dich damit an oder nimm eine andere Adresse.',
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

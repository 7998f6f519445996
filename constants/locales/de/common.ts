import type { common as english } from '@/constants/locales/en/common';
import type { TranslationOf } from '@/types/messages';

export const common: TranslationOf<typeof english> = {
  appName: 'Concho',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  save: 'Speichern',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  done: 'Fertig',
  continue: 'Weiter',
  retry: 'Erneut versuchen',
  loading: 'Lädt',
  clearSearch: 'Suche leeren',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  openSettings: 'Einstellungen öffnen',
  freshness: {
    justNow: 'Gerade aktualisiert',
    minutesAgo: 'Vor {{count}} Min. aktualisiert',
    at: 'Stand: {{time}}',
    offline: 'Offline',
    offlineSince: 'Offline · Stand: {{time}}',
    failedSince: 'Nicht aktualisiert · Stand: {{time}}',
    loading: 'Wird aktualisiert …',
    failed: 'Nicht aktualisiert',
    today: 'heute, {{time}}',
  },
  loadError: {
    title: 'Laden fehlgeschlagen',
    offlineTitle: 'Du bist offline',
    offline: 'Das ist noch nicht auf deinem Handy. Es wird geladen, sobald du wieder Empfang hast.',
  },
  errors: {
    network:
      'Der Server des Verbands ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    unauthenticated: 'Bitte gib dein Passwort erneut ein, um fortzufahren.',
    refused:
      'Der Server des Verbands hat das abgelehnt. Wende dich an die Geschäftsstelle, wenn es wieder passiert.',
    storage:
      'Das konnte nicht auf deinem Handy gespeichert werden. Gib Speicher frei und versuche es erneut.',
    unexpected: 'Das hat nicht geklappt. Bitte versuche es erneut.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind nicht gespeichert und gehen verloren.',
    confirm: 'Änderungen verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht funktioniert gerade nicht. Alles, was auf deinem Handy gespeichert ist, ist noch da.',
    retry: 'Erneut versuchen',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht veraltet oder unvollständig.',
    action: 'Zum Start',
  },
};

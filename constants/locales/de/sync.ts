import type { sync as english } from '@/constants/locales/en/sync';
import type { TranslationOf } from '@/types/messages';

export const sync: TranslationOf<typeof english> = {
  title: 'Synchronisierung',
  pending: 'Noch nicht übertragen',
  syncNow: 'Jetzt übertragen',
  stillWaiting:
    'Übertragung fehlgeschlagen. Deine Änderungen bleiben auf diesem Handy und folgen später.',
  offline:
    'Du bist offline. Deine Änderungen bleiben auf diesem Handy und werden übertragen, sobald du Empfang hast.',
  unreadable:
    'Etwas auf diesem Handy Gespeichertes ist nicht lesbar und wurde nicht übertragen. Es bleibt erhalten. Starte die App neu oder aktualisiere sie.',
  empty: {
    title: 'Alles übertragen',
    message: 'Änderungen, die du ohne Empfang machst, warten hier auf die Übertragung.',
  },
  notices: {
    title: 'Nicht gespeichert',
    conflict: 'Das wurde inzwischen an anderer Stelle geändert. Dieser Stand bleibt bestehen.',
    denied:
      'Der Server des Verbands hat das nicht erlaubt. Vielleicht darfst du es nicht mehr ändern; die Geschäftsstelle hilft weiter.',
    refused: 'Der Server des Verbands hat das nicht angenommen. Die Geschäftsstelle hilft weiter.',
    yourText: 'Deine Änderung',
    copy: 'Deine Änderung kopieren',
    open: 'Öffnen',
    dismiss: 'Entfernen',
  },
  edits: {
    profile: 'Deine Kontaktdaten',
    horseNotes: 'Notizen zu {{name}}',
    doseAdded: 'Neue Impfung für {{name}}',
    doseChanged: 'Geänderte Impfung von {{name}}',
    doseDeleted: 'Löschen einer Impfung von {{name}}',
    rideUpload: 'Ausritt vom {{time}}',
    rideNotes: 'Notizen zum Ausritt vom {{time}}',
    rideDeletion: 'Löschen des Ausritts vom {{time}}',
    removed: 'entfernt',
    notesRemoved: 'Notizen entfernt',
  },
};

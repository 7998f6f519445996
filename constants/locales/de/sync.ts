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
    'Einige Daten auf diesem Handy sind nicht lesbar und wurden nicht übertragen. Sie bleiben erhalten. Starte die App neu oder aktualisiere sie.',
  empty: {
    title: 'Alles übertragen',
    message: 'Änderungen, die du ohne Empfang machst, warten hier auf die Übertragung.',
  },
  notices: {
    title: 'Nicht gespeichert',
    conflict:
      'Diese Daten wurden inzwischen an anderer Stelle geändert. Es gilt der dort gespeicherte Stand.',
    denied:
      'Der Server des Verbands hat die Änderung abgelehnt. Vielleicht fehlt dir inzwischen die Berechtigung; die Geschäftsstelle hilft weiter.',
    refused:
      'Der Server des Verbands hat die Änderung nicht angenommen. Die Geschäftsstelle hilft weiter.',
    yourText: 'Deine Änderung',
    copy: 'Deine Änderung kopieren',
    open: 'Öffnen',
    dismiss: 'Verwerfen',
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

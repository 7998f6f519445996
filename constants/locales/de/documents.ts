import type { documents as english } from '@/constants/locales/en/documents';
import type { TranslationOf } from '@/types/messages';

export const documents: TranslationOf<typeof english> = {
  title: 'Dokumente',
  publicTitle: 'Öffentliche Dokumente',
  storedCount: '{{storedCount}} von {{totalCount}} auf diesem Handy',
  version: 'Stand {{date}}',
  megabytes: '{{size}}\u00a0MB',
  kilobytes: '{{size}}\u00a0kB',
  empty: {
    title: 'Noch keine Dokumente',
    message: 'Sobald der Verband Regelbuch und Bedingungen veröffentlicht, findest du sie hier.',
    action: 'Erneut prüfen',
  },
  status: {
    notStored: 'Nicht geladen',
    stored: 'Offline verfügbar',
    textPending: 'Geladen · Suche folgt',
    hasUpdate: 'Neue Fassung',
  },
  actions: {
    download: 'Laden',
    downloadAgain: 'Erneut laden',
    update: 'Aktualisieren',
    remove: 'Entfernen',
    retry: 'Wiederholen',
    label: '{{action}}: {{title}}',
  },
  download: {
    progress: 'Lädt · {{received}} von {{total}}',
    progressLabel: '{{title}} wird geladen',
    failedTitle: 'Download fehlgeschlagen',
    prompt: 'Lade dieses Dokument, um es auch ohne Empfang zu lesen und zu durchsuchen.',
  },
  failures: {
    network: 'Das Laden hat nicht geklappt. Prüfe deine Verbindung und versuche es erneut.',
    'invalid-file':
      'Es kam kein vollständiges PDF an. Falls du ein öffentliches WLAN nutzt, melde dich dort zuerst an.',
    'too-large':
      'Die Datei ist größer als die erlaubten {{limit}} MB. Bitte melde das der Geschäftsstelle.',
    storage: 'Die Datei konnte nicht gespeichert werden. Gib Speicher frei und versuche es erneut.',
  },
  removal: {
    title: 'Vom Handy entfernen?',
    message: 'Um „{{title}}“ wieder zu lesen, brauchst du eine Verbindung.',
    bookmarks_one: 'Dein Lesezeichen darin geht verloren.',
    bookmarks_other: 'Deine {{count}} Lesezeichen darin gehen verloren.',
  },
  viewer: {
    page: 'Seite {{pageNumber}}',
    pageOf: 'Seite {{pageNumber}} von {{pageCount}}',
    goToPage: 'Gehe zu Seite',
    pageField: 'Seitenzahl',
    pageRange: 'Gib eine Seite von 1 bis {{pageCount}} ein.',
    go: 'Anzeigen',
    corruptTitle: 'Die Datei lässt sich nicht öffnen',
    corruptMessage:
      'Die Kopie auf diesem Handy ist vielleicht beschädigt. Hilft erneutes Laden nicht, melde es der Geschäftsstelle.',
    missingTitle: 'Dokument nicht verfügbar',
    missingMessage: 'Der Verband bietet es nicht mehr an, oder es ist nur für Mitglieder.',
  },
  bookmarks: {
    title: 'Lesezeichen',
    add: 'Diese Seite merken',
    remove: 'Lesezeichen entfernen',
    removePage: 'Lesezeichen auf Seite {{pageNumber}} entfernen',
    emptyTitle: 'Noch keine Lesezeichen',
    emptyMessage: 'Merke dir Regeln und Patterns, um sie am Einritt schnell zu finden.',
  },
  search: {
    all: 'Alle durchsuchen',
    one: 'Im Dokument suchen',
    promptTitle: 'Jede Regel in Sekunden',
    promptMessage:
      'Tippe ein Wort oder einen Paragrafen ein. Die Suche funktioniert auch ohne Empfang.',
    nothingStoredTitle: 'Noch nichts zu durchsuchen',
    nothingStoredMessage: 'Lade zuerst ein Dokument. Danach kannst du es überall durchsuchen.',
    nothingStoredAction: 'Dokumente anzeigen',
    noResultsTitle: 'Keine Treffer',
    onlyStored: 'Nur geladene Dokumente werden durchsucht.',
    noResultsMessage: 'Zu „{{query}}“ wurde nichts gefunden. Versuche ein kürzeres Wort.',
    pageCount_one: 'Auf 1 Seite gefunden',
    pageCount_other: 'Auf {{count}} Seiten gefunden',
    occurrenceCount_one: '1 Treffer',
    occurrenceCount_other: '{{count}} Treffer',
    position: 'Ergebnis {{position}} von {{total}}',
    notOnPage: '„{{query}}“ steht nicht auf dieser Seite.',
    showResults: 'Alle Ergebnisse anzeigen',
    next: 'Nächstes Ergebnis',
    previous: 'Vorheriges Ergebnis',
    end: 'Suche beenden',
    unavailableTitle: 'Suche nicht verfügbar',
    unavailable: {
      pending:
        'Der Text von „{{title}}“ ist noch nicht da. Er lädt von selbst, wenn du online bist.',
      outdated: 'Aktualisiere „{{title}}“, um darin zu suchen.',
      'no-text': '„{{title}}“ ist ein Scan ohne Text und lässt sich nicht durchsuchen.',
      'too-many-pages': '„{{title}}“ hat über {{limit}} Seiten und lässt sich nicht durchsuchen.',
      failed: 'Der Text von „{{title}}“ ist nicht lesbar und lässt sich nicht durchsuchen.',
    },
  },
};

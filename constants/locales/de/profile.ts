import type { profile as english } from '@/constants/locales/en/profile';
import type { TranslationOf } from '@/types/messages';

export const profile: TranslationOf<typeof english> = {
  title: 'Profil',
  card: {
    title: 'Ausweis {{year}}',
    numberPrefix: 'Nr.',
    placings: 'Erfolge',
    points: 'Punkte',
    rideTime: 'Reitzeit',
    hours: 'Std.',
    minutes: 'Min.',
  },
  status: { active: 'Aktiv', lapsed: 'Abgelaufen', suspended: 'Gesperrt' },
  statusHelp: {
    lapsed:
      'Deine Mitgliedschaft ist abgelaufen, daher kannst du nicht nennen. Alles andere kannst du weiter nutzen. Zum Verlängern schreib an {{email}}.',
    suspended:
      'Deine Mitgliedschaft ist gesperrt, daher kannst du nicht nennen. Alles andere kannst du weiter nutzen. Bei Fragen schreib an {{email}}.',
  },
  attention: {
    notices_one: 'Eine Änderung wurde nicht gespeichert',
    notices_other: '{{count}} Änderungen wurden nicht gespeichert',
    unreadable: 'Gespeicherte Daten auf diesem Handy sind nicht lesbar',
    pending_one: '1 Änderung ist noch nicht übertragen',
    pending_other: '{{count}} Änderungen sind noch nicht übertragen',
    dueToday: 'Influenza-Impfung für {{name}} ist heute fällig',
    due_one: 'Influenza-Impfung für {{name}} ist morgen fällig',
    due_other: 'Influenza-Impfung für {{name}} ist in {{count}} Tagen fällig',
    overdue: 'Influenza-Impfung für {{name}} ist überfällig',
    missing: 'Für {{name}} ist keine Influenza-Impfung eingetragen',
    moreDoses: '{{count}} weitere Pferde brauchen eine Influenza-Impfung',
    drafts_one: 'Deine Nennung für {{name}} ist noch nicht abgeschickt',
    drafts_other: '{{count}} Nennungen sind noch nicht abgeschickt',
    nextTournament: 'Nächstes Turnier: {{name}}, {{dates}}',
  },
  contact: {
    title: 'Kontakt',
    address: 'Adresse',
    editLabel: 'Kontaktdaten bearbeiten',
    none: 'Keine Angabe',
  },
  fields: {
    street: 'Straße und Hausnummer',
    zip: 'Postleitzahl',
    city: 'Ort',
    phone: 'Telefon',
    email: 'E-Mail',
    club: 'Verein',
  },
  form: {
    title: 'Profil bearbeiten',
    optional: 'Optional',
    emailHint:
      'An diese Adresse schreibt dir der Verband. Deine Anmelde-E-Mail änderst du in den Einstellungen.',
    officeTitle: 'Mitgliedschaft',
    name: 'Name',
    memberNo: 'Mitgliedsnummer',
    birthDate: 'Geburtsdatum',
    officeHint: 'Diese Angaben kann nur die Geschäftsstelle ändern. Schreib an {{email}}.',
    saved: 'Profil gespeichert',
  },
  showAll: 'Alle {{count}}',
  achievements: {
    title: 'Erfolge',
    showAllLabel: 'Alle {{count}} Platzierungen anzeigen',
    place: 'Platz',
    points_one: '1 Pkt.',
    points_other: '{{points}} Pkt.',
    yearSummary_one: '1 Platzierung · {{points}}',
    yearSummary_other: '{{count}} Platzierungen · {{points}}',
    emptyTitle: 'Noch keine Platzierungen',
    empty:
      'Deine Platzierungen erscheinen hier, sobald die Geschäftsstelle die Ergebnisse eingetragen hat.',
    openCalendar: 'Turnierkalender öffnen',
  },
  badges: {
    title: 'Abzeichen',
    showAllLabel: 'Alle {{count}} Abzeichen anzeigen',
    showFewer: 'Weniger',
    level: 'Stufe',
    awardedOn: 'Verliehen am',
    empty: 'Noch keine Abzeichen. Was dir der Verband verleiht, erscheint hier.',
  },
  signOut: {
    title: 'Abmelden?',
    message:
      'Deine Offline-Daten, Downloads für Mitglieder und Erinnerungen werden von diesem Handy entfernt. Nach der Anmeldung kannst du sie wieder laden.',
    unsynced:
      'Noch nicht übertragen: {{items}}. Das bleibt auf dem Handy, bis du dich hier wieder anmeldest.',
    rides_one: '1 Ausritt',
    rides_other: '{{count}} Ausritte',
    edits_one: '1 Änderung',
    edits_other: '{{count}} Änderungen',
    drafts_one: '1 Nennungsentwurf',
    drafts_other: '{{count}} Nennungsentwürfe',
    recording:
      'Dein aktueller Ausritt ist nicht gespeichert. Die Aufzeichnung stoppt; du kannst ihn abschließen, wenn du dich hier wieder anmeldest.',
  },
};

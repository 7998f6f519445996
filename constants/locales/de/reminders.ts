import type { reminders as english } from '@/constants/locales/en/reminders';
import type { TranslationOf } from '@/types/messages';

export const reminders: TranslationOf<typeof english> = {
  title: 'Erinnerungen',
  kinds: {
    influenza: {
      title: 'Influenza-Impfung',
      description: '30 und 7 Tage vor der Fälligkeit',
      offer:
        'Concho kann dich 30 und 7 Tage vor der nächsten Influenza-Impfung deines Pferdes erinnern.',
    },
    tournament: {
      title: 'Gemerkte Turniere',
      description: 'Zum Nennbeginn und 3 Tage vor Nennschluss',
      offer:
        'Concho kann dich bei gemerkten Turnieren zum Nennbeginn und 3 Tage vor Nennschluss erinnern.',
    },
    draft: {
      title: 'Nennungsentwürfe',
      description: 'Am Tag vor Nennschluss',
      offer:
        'Ein Entwurf wird nie von selbst eingereicht. Concho kann dich am Tag vor Nennschluss erinnern.',
    },
    ride: {
      title: 'Lange Ausritte',
      description: 'Wenn die Aufzeichnung nach 8 Stunden noch läuft',
      offer:
        'Stoppen vergessen? Concho kann dir Bescheid geben, wenn die Aufzeichnung nach 8 Stunden noch läuft.',
    },
  },
  permission: {
    title: 'Sollen wir dich erinnern?',
    note: 'Nur Erinnerungen, nie Werbung. In den Einstellungen schaltest du sie einzeln ab.',
    allow: 'Erinnerungen erlauben',
    notNow: 'Jetzt nicht',
    undetermined: 'Erlaube Mitteilungen, um erinnert zu werden',
    denied: 'Mitteilungen sind für Concho aus. Schalte sie in den Einstellungen deines Handys ein.',
  },
  influenzaDue: {
    title: '{{horse}}: Influenza-Impfung in {{days}} Tagen fällig',
    body: 'Die letzte Impfung gilt bis {{date}}. Zeit für einen Tierarzttermin.',
  },
  entriesOpen: {
    title: 'Du kannst jetzt nennen',
    body: '{{tournament}}: Nennschluss ist am {{deadline}}.',
  },
  entryDeadline: {
    title: 'Nennschluss in 3 Tagen',
    body: '{{tournament}}: Du kannst noch bis {{deadline}} nennen.',
  },
  draftDeadline: {
    title: 'Deine Nennung ist noch nicht eingereicht',
    body: '{{tournament}}: Reiche die Nennung für {{horse}} bis {{deadline}} ein.',
  },
  longRide: {
    title: 'Reitest du noch?',
    body: 'Dein Ausritt läuft seit über 8 Stunden. Öffne Concho, um ihn zu beenden oder weiterzureiten.',
  },
};

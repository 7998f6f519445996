import type { settings as english } from '@/constants/locales/en/settings';
import type { TranslationOf } from '@/types/messages';

export const settings: TranslationOf<typeof english> = {
  title: 'Einstellungen',
  sections: { general: 'Allgemein', account: 'Konto', about: 'Info' },
  theme: { title: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: { title: 'Sprache', system: 'Wie auf dem Handy', en: 'English', de: 'Deutsch' },
  sync: {
    upToDate: 'Alles ist synchronisiert',
    waiting: 'Änderungen warten auf Übertragung',
    needsAttention: 'Etwas braucht deine Aufmerksamkeit',
  },
  about: {
    emailOffice: 'Geschäftsstelle anschreiben',
    callOffice: 'Geschäftsstelle anrufen',
    privacy: 'Datenschutzerklärung',
    imprint: 'Impressum',
    version: 'Version {{version}}',
    openFailed: 'Keine App auf diesem Handy kann das öffnen.',
  },
};

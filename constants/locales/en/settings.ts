export const settings = {
  title: 'Settings',
  sections: { general: 'General', account: 'Account', about: 'About' },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Same as phone', en: 'English', de: 'Deutsch' },
  sync: {
    upToDate: 'Everything is synced',
    waiting: 'Changes are waiting to sync',
    needsAttention: 'Something needs your attention',
  },
  about: {
    emailOffice: 'E-mail the office',
    callOffice: 'Call the office',
    privacy: 'Privacy notice',
    imprint: 'Imprint',
    version: 'Version {{version}}',
    openFailed: 'No app on this phone can open this.',
  },
};

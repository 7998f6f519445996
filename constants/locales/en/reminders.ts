export const reminders = {
  title: 'Reminders',
  kinds: {
    influenza: {
      title: 'Influenza doses',
      description: '30 and 7 days before a dose is due',
      offer: 'Concho can remind you 30 and 7 days before your horse’s next influenza dose is due.',
    },
    tournament: {
      title: 'Followed tournaments',
      description: 'When entries open, and 3 days before the deadline',
      offer:
        'Concho can tell you when entries open for a tournament that you follow, and 3 days before they close.',
    },
    draft: {
      title: 'Unsent entries',
      description: 'The day before a draft’s deadline',
      offer: 'A draft is never sent by itself. Concho can remind you the day before its deadline.',
    },
    ride: {
      title: 'Long rides',
      description: 'If still recording after 8 hours',
      offer:
        'Forgot to stop? Concho can tell you when a ride is still recording after 8\u00a0hours.',
    },
  },
  permission: {
    title: 'Would you like a reminder?',
    note: 'Only reminders, never advertising. You choose which ones in Settings.',
    allow: 'Allow reminders',
    notNow: 'Not now',
    undetermined: 'Allow notifications to get these reminders',
    denied: 'Notifications are off for Concho. Turn them on in your phone’s settings.',
  },
  influenzaDue: {
    title: '{{horse}}: influenza dose due in {{days}} days',
    body: 'The last dose is valid until {{date}}. Time to book the vet.',
  },
  entriesOpen: {
    title: 'Entries are open',
    body: 'You can enter {{tournament}} until {{deadline}}.',
  },
  entryDeadline: {
    title: 'Entries close in 3 days',
    body: 'The deadline for {{tournament}} is {{deadline}}.',
  },
  draftDeadline: {
    title: 'Your entry hasn’t been sent',
    body: 'Submit {{horse}} for {{tournament}} by {{deadline}}.',
  },
  longRide: {
    title: 'Still riding?',
    body: 'Your ride has been running for over 8 hours. Open Concho to stop it or keep going.',
  },
};

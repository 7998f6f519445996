export const sync = {
  title: 'Sync status',
  pending: 'Waiting to sync',
  syncNow: 'Sync now',
  stillWaiting: 'Couldn’t sync. Your changes are safe on this phone and will be sent later.',
  offline:
    'You’re offline. Your changes are safe on this phone and are sent when you’re back online.',
  unreadable:
    'Something saved on this phone can’t be read, so it wasn’t sent. It is kept as it is. Restart or update the app to try again.',
  empty: {
    title: 'Everything is synced',
    message: 'Changes that you make without a connection wait here until they are sent.',
  },
  notices: {
    title: 'Not saved',
    conflict: 'This was changed elsewhere in the meantime, so that version was kept.',
    denied:
      'The association’s server didn’t allow this. You may no longer have the right to change it; the office can help.',
    refused: 'The association’s server didn’t accept this. The office can help.',
    yourText: 'Your change',
    copy: 'Copy your change',
    open: 'Open',
    dismiss: 'Dismiss',
  },
  edits: {
    profile: 'Your contact details',
    horseNotes: 'Notes on {{name}}',
    doseAdded: 'New dose for {{name}}',
    doseChanged: 'Changed dose of {{name}}',
    doseDeleted: 'Deleting a dose of {{name}}',
    rideUpload: 'Ride of {{time}}',
    rideNotes: 'Notes on the ride of {{time}}',
    rideDeletion: 'Deleting the ride of {{time}}',
    removed: 'removed',
    notesRemoved: 'Notes removed',
  },
};

export const sync = {
  title: 'Sync status',
  pending: 'Waiting to sync',
};

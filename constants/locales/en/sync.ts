export const sync = {
  title: 'Sync status',
};

export const tournaments = {
  title: 'Tournaments',
};

export const animals = {
  title: 'Animals',
};

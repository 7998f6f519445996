export const entries = {
  title: 'My entries',
};

export const rides = {
  title: 'Ride',
};

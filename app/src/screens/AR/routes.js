export const routes = [
  {
    name: 'AR',
    path: 'look-around',
    title: 'Look around',
    getComponent: () => require('./ArView').ArView,
  },
];

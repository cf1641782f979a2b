export const routes = [
  {
    name: 'ProfileTab',
    path: 'profile',
    title: 'Profile',
    getComponent: () => require('./ProfileScreen').ProfileScreen,
  },
];

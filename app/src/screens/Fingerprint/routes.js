export const routes = [
  {
    name: 'Fingerprint',
    path: 'fingerprint',
    title: 'Flavor fingerprint',
    getComponent: () => require('./FingerprintScreen').FingerprintScreen,
  },
  {
    name: 'FlavorCategory',
    path: 'fingerprint/:categoryId',
    title: 'Flavor category',
    getComponent: () => require('./CategoryScreen').CategoryScreen,
  },
];

export const routes = [
  { name: 'MapTab', path: '', title: 'Map', getComponent: () => require('./MapTab').MapTab },
  {
    name: 'AddShop',
    path: 'add-cafe',
    title: 'Add a café',
    getComponent: () => require('./AddShop').AddShop,
  },
];

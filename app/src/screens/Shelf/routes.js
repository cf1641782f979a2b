export const routes = [
  {
    name: 'ShelfTab',
    path: 'shelf',
    title: 'Shelf',
    getComponent: () => require('./ShelfTab').ShelfTab,
  },
];

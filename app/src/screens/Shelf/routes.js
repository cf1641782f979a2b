export const routes = [
  {
    name: 'ShelfTab',
    path: 'shelf',
    title: 'Shelf',
    getComponent: () => require('./ShelfTab').ShelfTab,
  },
  {
    name: 'BagEditor',
    path: 'bag-editor',
    title: 'Bag',
    getComponent: () => require('./BagEditor').BagEditor,
  },
  {
    name: 'BagDetail',
    path: 'bags/:bagId',
    title: 'Bag',
    getComponent: () => require('./BagDetail').BagDetail,
  },
];

export const routes = [
  {
    name: 'ShopDetail',
    path: 'cafes/:shopId',
    title: 'Café',
    getComponent: () => require('./ShopDetail').ShopDetail,
  },
  {
    name: 'ReviewEditor',
    path: 'cafes/:shopId/review',
    title: 'Review',
    getComponent: () => require('./ReviewEditor').ReviewEditor,
  },
  {
    name: 'ShopPhotos',
    path: 'cafes/:shopId/photos',
    title: 'Photos',
    getComponent: () => require('./ShopPhotos').ShopPhotos,
  },
  {
    name: 'OfferingEditor',
    path: 'cafes/:shopId/offering',
    title: 'Add offering',
    getComponent: () => require('./OfferingEditor').OfferingEditor,
  },
];

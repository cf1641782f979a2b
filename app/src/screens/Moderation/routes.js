export const routes = [
  {
    name: 'Report',
    path: 'report/:targetType/:targetId',
    title: 'Report',
    getComponent: () => require('./Report').Report,
  },
  {
    name: 'Moderation',
    path: 'moderation',
    title: 'Moderation',
    getComponent: () => require('./Moderation').Moderation,
  },
];

export const routes = [
  {
    name: 'Unsent',
    path: 'unsent',
    title: 'Unsent changes',
    getComponent: () => require('./Unsent').Unsent,
  },
];

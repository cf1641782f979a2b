export const routes = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    getComponent: () => require('./Settings').Settings,
  },
  {
    name: 'ProfileEditor',
    path: 'settings/profile',
    title: 'Your profile',
    getComponent: () => require('./ProfileEditor').ProfileEditor,
  },
  {
    name: 'Credits',
    path: 'credits',
    title: 'Credits',
    getComponent: () => require('./Credits').Credits,
  },
];

export const routes = [
  { name: 'Feed', path: 'friends', title: 'Friends', getComponent: () => require('./Feed').Feed },
  {
    name: 'UserProfile',
    path: 'people/:userId',
    title: 'Profile',
    getComponent: () => require('./UserProfile').UserProfile,
  },
  {
    name: 'Followers',
    path: 'followers',
    title: 'Followers',
    getComponent: () => require('./Followers').Followers,
  },
];

export const routes = [
  { name: 'HubTab', path: 'hub', title: 'Hub', getComponent: () => require('./HubTab').HubTab },
  {
    name: 'MyPosts',
    path: 'my-posts',
    title: 'My posts',
    getComponent: () => require('./MyPosts').MyPosts,
  },
  {
    name: 'Post',
    path: 'posts/:postId',
    title: 'Post',
    getComponent: () => require('./Post').Post,
  },
  {
    name: 'PostEditor',
    path: 'write',
    title: 'Write a post',
    getComponent: () => require('./PostEditor').PostEditor,
  },
  {
    name: 'ExpertApplication',
    path: 'apply',
    title: 'Apply as an expert',
    getComponent: () => require('./ExpertApplication').ExpertApplication,
  },
];

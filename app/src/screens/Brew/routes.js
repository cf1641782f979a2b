export const routes = [
  {
    name: 'BrewTab',
    path: 'brew',
    title: 'Brew',
    getComponent: () => require('./BrewTab').BrewTab,
  },
  {
    name: 'Guide',
    path: 'guides/:methodId',
    title: 'Guide',
    getComponent: () => require('./Guide').Guide,
  },
  {
    name: 'RecipeDetail',
    path: 'recipes/:recipeId',
    title: 'Recipe',
    getComponent: () => require('./RecipeDetail').RecipeDetail,
  },
  {
    name: 'RecipeEditor',
    path: 'recipe-editor',
    title: 'Recipe',
    getComponent: () => require('./RecipeEditor').RecipeEditor,
  },
  {
    name: 'BrewSetup',
    path: 'get-ready',
    title: 'Get ready',
    getComponent: () => require('./BrewSetup').BrewSetup,
  },
  {
    name: 'BrewSession',
    path: 'timer/:sessionId',
    title: 'Timer',
    getComponent: () => require('./BrewSession').BrewSession,
  },
  {
    name: 'BrewEditor',
    path: 'log',
    title: 'Log a brew',
    getComponent: () => require('./BrewEditor').BrewEditor,
  },
  {
    name: 'BrewDetail',
    path: 'brews/:brewId',
    title: 'Brew',
    getComponent: () => require('./BrewDetail').BrewDetail,
  },
  {
    name: 'BrewHistory',
    path: 'brews',
    title: 'Brew history',
    getComponent: () => require('./BrewHistory').BrewHistory,
  },
];

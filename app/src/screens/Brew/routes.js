import { lazyComponent } from '../../components/lazyComponent';

const screens = [];

// All of these load as one chunk, so once one has been shown the others open with no spinner.
async function load(name) {
  const loaded = await import('./screens');
  for (const screen of screens.splice(0)) screen.preload();
  return loaded[name];
}

function route(name, path, title) {
  const screen = lazyComponent(() => load(name));
  screens.push(screen);
  return { name, path, title, getComponent: () => screen };
}

export const routes = [
  route('BrewTab', 'brew', 'Brew'),
  route('Guide', 'guides/:methodId', 'Guide'),
  route('RecipeDetail', 'recipes/:recipeId', 'Recipe'),
  route('RecipeEditor', 'recipe-editor', 'Recipe'),
  route('BrewSetup', 'get-ready', 'Get ready'),
  route('BrewSession', 'timer/:sessionId', 'Timer'),
  route('BrewEditor', 'log', 'Log a brew'),
  route('BrewDetail', 'brews/:brewId', 'Brew'),
  route('BrewHistory', 'brews', 'Brew history'),
];

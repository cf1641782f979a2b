import { routes as ar } from '../screens/AR/routes';
import { routes as brew } from '../screens/Brew/routes';
import { routes as fingerprint } from '../screens/Fingerprint/routes';
import { routes as hub } from '../screens/Hub/routes';
import { routes as map } from '../screens/Map/routes';
import { routes as moderation } from '../screens/Moderation/routes';
import { routes as profile } from '../screens/Profile/routes';
import { routes as scan } from '../screens/Scan/routes';
import { routes as settings } from '../screens/Settings/routes';
import { routes as shelf } from '../screens/Shelf/routes';
import { routes as shop } from '../screens/Shop/routes';
import { routes as social } from '../screens/Social/routes';
import { routes as unsent } from '../screens/Unsent/routes';

const TAB_BAR = [
  { name: 'MapTab', label: 'Map', icon: 'map' },
  { name: 'BrewTab', label: 'Brew', icon: 'coffee-maker' },
  { name: 'ShelfTab', label: 'Shelf', icon: 'shelves' },
  { name: 'HubTab', label: 'Hub', icon: 'auto-stories' },
  { name: 'ProfileTab', label: 'Profile', icon: 'person' },
];

// A route is {name, path, title, getComponent}; getComponent defers loading a screen's module.
const ROUTES = [
  map,
  shop,
  ar,
  brew,
  shelf,
  scan,
  hub,
  social,
  moderation,
  profile,
  fingerprint,
  settings,
  unsent,
].flat();

export const TABS = TAB_BAR.flatMap((tab) =>
  ROUTES.filter(({ name }) => name === tab.name).map((route) => ({ ...route, ...tab })),
);

export const STACK = ROUTES.filter(({ name }) => !TAB_BAR.some((tab) => tab.name === name));

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['coffeeguide://'],
  config: {
    // Keeps the tabs under a screen opened by link or reload, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
};

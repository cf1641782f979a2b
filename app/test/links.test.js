import { getActionFromState } from '@react-navigation/native';
import { linking } from '../src/navigation/routes';

const stateOf = (path) => linking.getStateFromPath(path, linking.config);

test.each([
  ['cafes/7', 'MapTab', 'ShopDetail'],
  ['guides/v60', 'BrewTab', 'Guide'],
  ['bags/7', 'ShelfTab', 'BagDetail'],
  ['posts/7', 'HubTab', 'Post'],
  ['settings/profile', 'ProfileTab', 'ProfileEditor'],
])('%s opens above %s, and a running app only pushes it', (path, tab, name) => {
  expect(stateOf(path).routes).toMatchObject([{ state: { routes: [{ name: tab }] } }, { name }]);
  expect(getActionFromState(stateOf(path), linking.config)).toMatchObject({
    type: 'NAVIGATE',
    payload: { name },
  });
});

test('a tab’s link opens only that tab', () => {
  expect(stateOf('shelf').routes).toMatchObject([{ state: { routes: [{ name: 'ShelfTab' }] } }]);
});

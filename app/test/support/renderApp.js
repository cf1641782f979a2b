import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { client } from '../../src/client';
import { TABS } from '../../src/navigation/routes';
import { setStartState } from '../../src/navigation/startState';

client.api.defaults.adapter = 'http';

export const PATIENT = { timeout: 30_000 };

/** Renders the whole app on one screen. It signs itself in to the demo server. */
export function renderApp(name, params) {
  const route = { name, params };
  const routes = TABS.some((tab) => tab.name === name)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [route];
  setStartState({ routes });
  return render(<App />);
}

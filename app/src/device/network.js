import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const server = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

export const apiUrl = `${server.replace(/\/+$/, '')}/api`;

export const network = {
  /** Calls `listener(connected)` when the connection changes and when the app is opened again. */
  subscribe(listener) {
    // Left on, NetInfo polls a third party's address to see whether the internet is there.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let connected = true;
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if ((isConnected !== false) !== connected) listener((connected = !connected));
    });
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener(connected);
    });
    return () => {
      stopNetInfo();
      appState.remove();
    };
  },
};

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function subscribe(onChange) {
  let timer;
  function wait() {
    timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
  }
  function tick() {
    clearTimeout(timer);
    onChange();
    wait();
  }
  wait();
  // Timers stand still while the app is in the background.
  const returning = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    returning?.remove();
  };
}

/** The start of the present minute, in ms. The component renders again as each one begins. */
export const useMinute = () => useSyncExternalStore(subscribe, thisMinute);

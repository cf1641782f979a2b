import { singleTab } from '../data/singleTab';

const channel = new BroadcastChannel('coffee-guide');

export const tabs = {
  shared: true,
  // Web Locks need HTTPS or localhost. Elsewhere two tabs may send one write twice, which is safe.
  withLock: navigator.locks
    ? (name, work) => navigator.locks.request(name, () => work())
    : singleTab().withLock,
  announce: (message) => channel.postMessage(message),
  subscribe(listener) {
    const tell = ({ data }) => listener(data);
    channel.addEventListener('message', tell);
    return () => channel.removeEventListener('message', tell);
  },
};

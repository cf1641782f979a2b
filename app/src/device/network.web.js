export const apiUrl = '/api';

const EVENTS = ['online', 'offline', 'visibilitychange'];

export const network = {
  subscribe(listener) {
    const tell = ({ type }) => {
      if (type !== 'visibilitychange' || !document.hidden) listener(navigator.onLine);
    };
    EVENTS.forEach((type) => window.addEventListener(type, tell));
    return () => EVENTS.forEach((type) => window.removeEventListener(type, tell));
  },
};

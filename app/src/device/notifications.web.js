// A page cannot schedule a notification, so these arrive only while the app's tab stays open.
let timers = [];
let isWatched = () => false;

/** Does not wait for the answer: a browser's prompt can be left open for ever. */
export async function askToRemind() {
  if (globalThis.Notification?.permission === 'default') Notification.requestPermission();
}

async function show({ sessionId, title, body }) {
  if (globalThis.Notification?.permission !== 'granted') return;
  if (!document.hidden && isWatched(sessionId)) return;
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, { body, tag: sessionId });
}

export async function setReminders(reminders) {
  timers.forEach(clearTimeout);
  timers = reminders.map((reminder) => setTimeout(() => show(reminder), reminder.at - Date.now()));
}

export function watchReminders({ isOnScreen }) {
  isWatched = isOnScreen;
  return () => (isWatched = () => false);
}

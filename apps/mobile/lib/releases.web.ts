import { createStore } from 'zustand/vanilla';
import { whenIdle } from './sync/foreground';

export const releases = createStore(() => ({ ready: false }));

const CHECK_EVERY_MS = 15 * 60_000;

/** Installs the service worker that keeps the app's files for offline use, and notices when it has newer ones. */
export function watchReleases(): void {
  // Metro's development server has no service worker, and neither has a page served without TLS.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    releases.setState({ ready: controlled });
    controlled = true;
  });
  // A failed check leaves the installed release running, and the next one tries again.
  const check = () =>
    void whenIdle()
      .then(() => workers.register('/app/sw.js'))
      .then((registration) => registration.update())
      .catch(() => undefined);
  check();
  setInterval(check, CHECK_EVERY_MS);
  addEventListener('online', check);
}

/** Only ever on the user's word, since a form may be open. */
export const reloadForRelease = () => location.reload();

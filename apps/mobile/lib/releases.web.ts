import { createStore } from 'zustand/vanilla';
import { whenIdle } from './sync/foreground';

export const releases = createStore(() => ({ ready: false }));

const CHECK_EVERY_MS = 15 * 60_000;

// Metro's development server has no service worker, and neither has a page served without TLS.
const workers = !__DEV__ && 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;

// From the very start, since the browser's own check can install a release before the first screen is drawn.
let controlled = Boolean(workers?.controller);
workers?.addEventListener('controllerchange', () => {
  releases.setState({ ready: controlled });
  controlled = true;
});

/** Installs the service worker that keeps the app's files for offline use, and looks for newer ones. */
export function watchReleases(): void {
  if (!workers) return;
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

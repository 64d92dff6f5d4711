import { createStore } from 'zustand/vanilla';

// A phone gets its releases from the store that it was installed from, so only the web twin has work to do.

/** `ready`: a newer release has been downloaded, and a reload starts it. */
export const releases = createStore(() => ({ ready: false }));

export function watchReleases(): void {}

export function reloadForRelease(): void {}

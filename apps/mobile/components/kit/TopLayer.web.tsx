import type { ReactNode } from 'react';

const show = (layer: HTMLDivElement | null) => layer?.showPopover?.();

/** Lifts its children above any open dialog, and takes no clicks. */
export const TopLayer = ({ children }: { children: ReactNode }) => (
  <div
    ref={show}
    popover="manual"
    style={{ position: 'fixed', width: '100%', height: '100%', background: 'none', pointerEvents: 'none' }}
  >
    {children}
  </div>
);

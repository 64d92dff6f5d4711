import type { KeyboardEvent, PointerEvent } from 'react';
import type { Scrubbing } from './scrubbing';

const STEP_OF_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: -12,
  PageUp: 12,
  Home: -Infinity,
  End: Infinity,
};

/** The mouse selects by hovering, a finger by touching, and the keyboard as on any slider. */
export function scrubbingProps({ selectAt, stepBy }: Scrubbing) {
  const point = (event: PointerEvent) =>
    selectAt(event.clientX - event.currentTarget.getBoundingClientRect().left);
  return {
    role: 'slider',
    tabIndex: 0,
    style: { touchAction: 'pan-y', cursor: 'crosshair' },
    onPointerDown: point,
    onPointerMove: point,
    onKeyDown: (event: KeyboardEvent) => {
      const step = STEP_OF_KEY[event.key];
      if (step === undefined) return;
      event.preventDefault();
      stepBy(step);
    },
  };
}

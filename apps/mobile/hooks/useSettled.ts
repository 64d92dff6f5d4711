import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** Typed text once the typing pauses, so that not every key makes a request. Clearing takes effect at once. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text === '' ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { rescueFocus } from './web-focus';

/**
 * A change of screen hides the control that had the focus. It goes to the page's title, or on coming
 * back to the control that led away. The ref is for the page's outermost view.
 */
export function useArrivalFocus() {
  const page = useRef<HTMLElement>(null);
  const navigation = use(NavigationContext);

  useEffect(() => {
    const root = page.current;
    let last: Element | null = null;
    const remember = () => (last = document.activeElement);
    const arrive = () => navigation?.isFocused() !== false && rescueFocus(last);
    arrive();
    root?.addEventListener('focusin', remember);
    const stopListening = navigation?.addListener('focus', arrive);
    return () => {
      root?.removeEventListener('focusin', remember);
      stopListening?.();
    };
  }, [navigation]);

  return page;
}

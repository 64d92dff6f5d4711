import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** React Native and its web twin both have this method, though the types leave it out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

const MARGIN = 12;

/** `reveal` brings a part of the screen that holds `scroller` to the top. */
export function useReveal() {
  const scroller = useRef<Scroller>(null);
  const reveal = (part: View) => {
    const screen = scroller.current;
    if (screen)
      part.measureLayout(screen.getInnerViewRef(), (_x, y) =>
        screen.scrollTo({ y: y - MARGIN, animated: false }),
      );
  };
  return { scroller, reveal };
}

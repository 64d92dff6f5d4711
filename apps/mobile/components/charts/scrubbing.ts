import type { ViewProps } from 'react-native';

export interface Scrubbing {
  /** Points from the chart's left edge. */
  selectAt: (x: number) => void;
  stepBy: (points: number) => void;
}

/** A finger selects where it is, until the page around the chart starts to scroll. */
export const scrubbingProps = ({ selectAt, stepBy }: Scrubbing): ViewProps => ({
  onStartShouldSetResponder: () => true,
  onResponderGrant: ({ nativeEvent }) => selectAt(nativeEvent.locationX),
  onResponderMove: ({ nativeEvent }) => selectAt(nativeEvent.locationX),
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => stepBy(nativeEvent.actionName === 'increment' ? 1 : -1),
});

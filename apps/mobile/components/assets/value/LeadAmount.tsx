import { Text } from '@/components/kit/Text';

/** The most characters that each size holds on one line of a card, at 390 points. */
const SIZES = [
  [15, 'display'],
  [19, 'title'],
  [24, 'figure'],
] as const;

/** The figure that a page opens on. It takes smaller type rather than break across lines. */
export const LeadAmount = ({ children, testID }: { children: string; testID: string }) => (
  <Text
    testID={testID}
    variant={SIZES.find(([most]) => children.length <= most)?.[1] ?? 'heading'}
    numeric
    selectable
  >
    {children}
  </Text>
);

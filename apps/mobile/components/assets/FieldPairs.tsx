import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Grid } from '@/components/kit/Grid';

/** Short fields two across, or one on a small phone or with large text, where a date would not fit in half. */
export function FieldPairs({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return <Grid columns={width / fontScale < 375 ? 1 : 2}>{children}</Grid>;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';

/** Figures for the previous date or scope stay in place while the new ones load, faded and out of reach. */
export const Figures = ({ previous, children }: { previous: boolean; children: ReactNode }) => (
  <View
    aria-busy={previous}
    aria-disabled={previous}
    className={cn('grow gap-4', previous ? 'pointer-events-none opacity-40' : 'opacity-100')}
  >
    {children}
  </View>
);

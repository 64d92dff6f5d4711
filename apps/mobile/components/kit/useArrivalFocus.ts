import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves to a new screen by itself. */
export const useArrivalFocus = (): Ref<View> | undefined => undefined;

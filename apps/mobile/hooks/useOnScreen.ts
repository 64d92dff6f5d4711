import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { catchUp } from '@/lib/api/query-client';

/**
 * A read on a hidden screen only goes stale, and is fetched when the screen comes back. This gives
 * the test for a query's `meta`. It is no state, so that a change of screen redraws no reader.
 */
export function useOnScreen(queryKey: readonly unknown[]): () => boolean {
  const navigation = use(NavigationContext);
  const onReturn = useEffectEvent(() => void catchUp(queryKey));
  useEffect(() => navigation?.addListener('focus', () => onReturn()), [navigation]);
  return () => navigation?.isFocused() ?? true;
}

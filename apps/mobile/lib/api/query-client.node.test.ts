import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { catchUp, queryClient, refreshPatchedLists, refreshReads } from './query-client';

/** A list on screen, scrolled through six pages. Each page holds the figure that it was fetched at. */
async function scrolledList(server: { figure: number }, followed: boolean) {
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['pages', followed],
    queryFn: async () => server.figure,
    initialPageParam: 0,
    getNextPageParam: (_, pages) => pages.length,
    meta: { followed },
  });
  onTestFinished(list.subscribe(() => {}));
  await list.refetch();
  for (let page = 1; page < 6; page++) await list.fetchNextPage();
  return () => list.getCurrentResult().data?.pages.join('');
}

test('after a change, a long list is fetched again unless the feed follows it and has kept track', async () => {
  const server = { figure: 1 };
  const [report, register] = [await scrolledList(server, false), await scrolledList(server, true)];
  server.figure = 2;
  await refreshReads();
  expect([report(), register()]).toEqual(['222222', '111111']);
  await refreshPatchedLists();
  expect(register()).toBe('222222');
});

test('a hidden screen is not fetched after a change, but on coming back', async () => {
  let fetches = 0;
  const queryKey = ['read', 'total'];
  const meta = { isOnScreen: () => false };
  const total = new QueryObserver(queryClient, { queryKey, queryFn: async () => ++fetches, meta });
  onTestFinished(total.subscribe(() => {}));
  await total.refetch();
  await catchUp(queryKey);
  await refreshReads();
  expect(fetches).toBe(1);
  await catchUp(queryKey);
  expect(total.getCurrentResult().data).toBe(2);
});

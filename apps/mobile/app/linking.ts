import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams, TabName } from './navigation';
import { SCREENS } from './stack/all-screens';
import { TABS } from './tabs/tab-list';

const tabPath = (name: TabName) => name.toLowerCase();

/** The tab that a screen belongs to, told by its path. */
function homeOf(name: string): TabName {
  const path = SCREENS.find(([screen]) => screen === name)?.[1].path ?? '';
  if (/^(asset|scan|unsent)/.test(path)) return 'Assets';
  return TABS.find((tab) => path.startsWith(tabPath(tab.name)))?.name ?? 'More';
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fixedassets://'],
  config: {
    path: 'app',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name }) => [name, tabPath(name)])) },
      ...Object.fromEntries(
        SCREENS.filter(([, { path }]) => path).map(([name, { path, parse }]) => [name, { path, parse }]),
      ),
    },
  },
  // A linked screen opens over its own tab, so there is always a way back.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [linked] = state?.routes ?? [];
    if (!linked || linked.name === 'Tabs') return state;
    return {
      index: 1,
      routes: [{ name: 'Tabs', state: { routes: [{ name: homeOf(linked.name) }] } }, linked],
    };
  },
};

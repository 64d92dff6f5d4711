import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenEntry, StackParams } from '@/app/navigation';
import { TABS } from '@/app/tabs/tab-list';
import { assetsScreens } from './assets/screens';
import { auditsScreens } from './audits/screens';
import { exchangeScreens } from './exchange/screens';
import { fieldScreens } from './field/screens';
import { peopleScreens } from './people/screens';
import { reportsScreens } from './reports/screens';
import { syncScreens } from './sync/screens';
import { workScreens } from './work/screens';

export const SCREENS = Object.entries({
  ...assetsScreens,
  ...auditsScreens,
  ...exchangeScreens,
  ...fieldScreens,
  ...peopleScreens,
  ...reportsScreens,
  ...syncScreens,
  ...workScreens,
}) as [keyof StackParams, ScreenEntry<keyof StackParams>][];

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fixedassets://'],
  config: {
    path: 'app',
    // The tabs lie under every linked screen, so there is always a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()])) },
      ...Object.fromEntries(
        SCREENS.filter(([, { path }]) => path).map(([name, { path, parse }]) => [name, { path, parse }]),
      ),
    },
  },
};

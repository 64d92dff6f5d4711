import type { ScreenEntry, StackParams } from '@/app/navigation';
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

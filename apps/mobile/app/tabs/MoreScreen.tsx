import { Screen } from '@/components/kit/Screen';

export function MoreScreen() {
  return <Screen title="More" />;
}

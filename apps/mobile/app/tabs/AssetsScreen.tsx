import { Screen } from '@/components/kit/Screen';

export function AssetsScreen() {
  return <Screen title="Assets" />;
}

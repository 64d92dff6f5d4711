import { Screen } from '@/components/kit/Screen';

export function ReportsScreen() {
  return <Screen title="Reports" />;
}

import { Screen } from '@/components/kit/Screen';

export function AuditsScreen() {
  return <Screen title="Audits" />;
}

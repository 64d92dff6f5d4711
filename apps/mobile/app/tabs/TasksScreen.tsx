import { Screen } from '@/components/kit/Screen';

export function TasksScreen() {
  return <Screen title="Tasks" />;
}

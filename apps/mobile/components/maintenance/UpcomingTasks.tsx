import type { Asset } from '@fam/domain/assets/asset';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SectionRows } from '@/components/assets/detail/SectionRows';
import { Icon } from '@/components/kit/Icon';
import { joined } from '@/components/kit/joined';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { useAssetTasks } from '@/hooks/useTasks';
import { TaskBadges } from './TaskBadges';
import { repeatText } from './wording';

/** An asset's plans and service orders, each by its open task. Roles without tasks get nothing. */
export function UpcomingTasks({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const { can } = useOrganization();
  const { nameOf } = useReferences();
  const tasks = useAssetTasks(asset.id);
  if (!can('doTasks') || asset.status === 'disposed') return null;

  return (
    <SectionCard title="Upcoming tasks" icon="calendar-outline" testID="upcoming-tasks" collapsible>
      <SectionRows
        read={tasks}
        empty={can('allTasks') ? 'No maintenance or service is scheduled.' : 'None is assigned to you.'}
      >
        {tasks.items.map((task) => (
          <Touchable
            key={task.id}
            testID="task"
            className="flex-row items-center gap-3"
            onPress={() => navigation.navigate('Task', { id: task.id })}
          >
            <View className="flex-1">
              <Text variant="strong">{task.title}</Text>
              <Text variant="caption" className="pb-2">
                {joined(
                  repeatText(task) ?? nameOf('provider', task.providerId),
                  task.assigneeId ? nameOf('member', task.assigneeId) : 'Unassigned',
                )}
              </Text>
              <TaskBadges task={task} />
            </View>
            <Icon name="chevron-forward" size={18} color="quiet" />
          </Touchable>
        ))}
      </SectionRows>
    </SectionCard>
  );
}

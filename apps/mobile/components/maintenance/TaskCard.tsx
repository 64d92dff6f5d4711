import type { Task } from '@fam/domain/maintenance/records';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { joined } from '@/components/kit/joined';
import { Text } from '@/components/kit/Text';
import { useCramped, useWide } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { TaskBadges } from './TaskBadges';
import { KIND_ICONS } from './wording';

export const TaskCard = memo(function TaskCard({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { can } = useOrganization();
  const { nameOf } = useReferences();
  const wide = useWide();
  const cramped = useCramped();
  const assignee = can('allTasks') && (task.assigneeId ? nameOf('member', task.assigneeId) : 'Unassigned');
  const details = [
    joined(task.assetTag, task.assetName),
    joined(nameOf('provider', task.providerId), assignee),
  ];
  return (
    <Card testID="task" className="gap-3" onPress={() => navigation.navigate('Task', { id: task.id })}>
      <View className="flex-row items-center gap-3">
        {!cramped && (
          <IconTile icon={KIND_ICONS[task.kind]} tone={task.kind === 'service' ? 'info' : 'good'} />
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {task.title}
          </Text>
          {details.filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
        {wide && <TaskBadges task={task} />}
        {wide && <Icon name="chevron-forward" size={18} color="quiet" />}
      </View>
      {!wide && <TaskBadges task={task} />}
    </Card>
  );
});

import { stopPlan } from '@fam/domain/api/plans';
import { cancelOrder, startOrder } from '@fam/domain/api/service-orders';
import { cancelTask } from '@fam/domain/api/tasks';
import type { Task } from '@fam/domain/maintenance/records';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { useAction } from '@/hooks/useAction';
import { submit } from '@/lib/sync/submit';

const ENDINGS = {
  plan: {
    endpoint: stopPlan,
    label: 'Stop plan',
    title: 'Stop this plan?',
    message: 'This task is cancelled and no more follow. Work already done stays in the service history.',
    done: 'Plan stopped',
  },
  order: {
    endpoint: cancelOrder,
    label: 'Cancel order',
    title: 'Cancel this service order?',
    message: 'Its task is cancelled. If the service has started, the asset becomes active again.',
    done: 'Service order cancelled',
  },
  task: {
    endpoint: cancelTask,
    label: 'Cancel task',
    title: 'Cancel this task?',
    message: 'It leaves the list without being done.',
    done: 'Task cancelled',
  },
};

/** What can be done with an open task, or its plan or order, short of completing it. */
export function TaskActions({ task, onEnded }: { task: Task; onEnded: () => void }) {
  const navigation = useNavigation();
  const manages = useOrganization().can('manageAssets');
  const { busy, run } = useAction();
  const { assetId, planId, serviceOrderId } = task;
  const input = { params: { id: planId ?? serviceOrderId ?? task.id }, body: {} };
  const ending = ENDINGS[planId ? 'plan' : serviceOrderId ? 'order' : 'task'];
  const startable = task.orderStatus === 'scheduled';
  if (!manages && !startable) return null;

  const start = () =>
    run(async () => {
      await submit(startOrder, input);
      toast(`${task.assetTag} is now in service`);
    });
  const end = () =>
    run(async () => {
      const { title, message, label } = ending;
      if (
        !(await confirm({ title, message, confirmLabel: label, cancelLabel: 'Keep it', destructive: true }))
      )
        return;
      await submit(ending.endpoint, input);
      toast(ending.done);
      onEnded();
    });
  const edit = () =>
    planId
      ? navigation.navigate('PlanForm', { assetId, planId })
      : navigation.navigate('ServiceOrderForm', { assetId, orderId: input.params.id });

  const button = { small: true, disabled: busy, className: 'grow' };
  return (
    <View className="flex-row flex-wrap gap-2">
      {startable && (
        <Button {...button} variant="secondary" icon="play" label="Start service" onPress={start} />
      )}
      {manages && (
        <View className="grow flex-row flex-wrap gap-2">
          {ending !== ENDINGS.task && (
            <Button
              {...button}
              variant="secondary"
              icon="create-outline"
              label={planId ? 'Edit plan' : 'Edit order'}
              onPress={edit}
            />
          )}
          <Button {...button} variant="danger" label={ending.label} onPress={end} />
        </View>
      )}
    </View>
  );
}

import { completeTask } from '@fam/domain/api/tasks';
import { CONDITION_LABELS } from '@fam/domain/assets/asset';
import { withRules } from '@fam/domain/fields';
import { completion } from '@fam/domain/maintenance/inputs';
import type { Task } from '@fam/domain/maintenance/records';
import { completionProblems } from '@fam/domain/maintenance/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { ErrorState } from '@/components/kit/ErrorState';
import { DateField } from '@/components/kit/form/DateField';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { Grid } from '@/components/kit/Grid';
import { Notice } from '@/components/kit/Notice';
import { optionsOf } from '@/components/kit/options';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { TaskActions } from '@/components/maintenance/TaskActions';
import { TaskSummary } from '@/components/maintenance/TaskSummary';
import { dueText } from '@/components/maintenance/wording';
import { useOrganization } from '@/context/organization';
import { useTask } from '@/hooks/useTasks';
import { submit } from '@/lib/sync/submit';

const KIND_LABELS = { maintenance: 'Maintenance', service: 'Service order' };

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { data: task, error, refetch } = useTask(route.params.id);
  if (task) return <TaskPage key={task.id} task={task} onEnded={navigation.goBack} />;
  return (
    <Screen title="Task" width="narrow">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards />}
    </Screen>
  );
}

function TaskPage({ task, onEnded }: { task: Task; onEnded: () => void }) {
  const { books, today } = useOrganization();
  const form = useForm({
    resolver: zodResolver(withRules(completion, (input) => completionProblems(task, input, books))),
    // The date is always sent, so that work done offline keeps its day however late it syncs.
    defaultValues: { date: today, cost: null, conditionAfter: null, notes: '' },
  });
  const { control } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const page = { title: task.title, subtitle: KIND_LABELS[task.kind], width: 'narrow' } as const;
  const isService = task.kind === 'service';
  // If someone else ends the task while this form is being filled in, what was typed stays in view.
  const ended = task.status !== 'open' && !isSubmitting;

  if (ended && (!isDirty || isSubmitSuccessful))
    return (
      <Screen {...page}>
        <TaskSummary task={task} />
      </Screen>
    );

  return (
    <FormScreen
      {...page}
      form={form}
      submitDisabled={ended}
      submitLabel="Complete task"
      onSubmit={async (body) => {
        const result = await submit(completeTask, { params: { id: task.id }, body });
        const next = result.status === 'saved' && result.reply.next;
        toast(
          next
            ? `Task completed. The next is ${dueText(next, today).replace('Due', 'due')}.`
            : 'Task completed',
        );
        onEnded();
      }}
    >
      <TaskSummary task={task} />
      {ended ? (
        <Notice
          tone="warning"
          message="This task has ended in the meantime, so what you typed below cannot be saved."
        />
      ) : (
        <TaskActions task={task} onEnded={onEnded} />
      )}
      <Text variant="heading" level={2} className="pt-2">
        Work done
      </Text>
      <TextField control={control} name="notes" label="Work notes" multiline />
      <Grid columns={2}>
        <MoneyField
          control={control}
          name="cost"
          label={isService ? 'Actual cost' : 'Cost'}
          currency={books.currency}
          required={isService}
          nullable
        />
        <SelectField
          control={control}
          name="conditionAfter"
          label="Condition after"
          options={optionsOf(CONDITION_LABELS)}
          noneLabel="Unchanged"
        />
      </Grid>
      <DateField control={control} name="date" label="Completion date" max={today} required />
    </FormScreen>
  );
}

import { createPlan, editPlan } from '@fam/domain/api/plans';
import { withRules } from '@fam/domain/fields';
import { planFields } from '@fam/domain/maintenance/inputs';
import { planProblems } from '@fam/domain/maintenance/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { DateField } from '@/components/kit/form/DateField';
import { editsOf } from '@/components/kit/form/edits';
import { Field } from '@/components/kit/form/Field';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { NumberField } from '@/components/kit/form/NumberField';
import { TextField } from '@/components/kit/form/TextField';
import { joined } from '@/components/kit/joined';
import { optionsOf } from '@/components/kit/options';
import { Segmented } from '@/components/kit/Segmented';
import { toast } from '@/components/kit/toast';
import { AssignmentFields } from '@/components/maintenance/AssignmentFields';
import { dueText } from '@/components/maintenance/wording';
import { WorkFormLoader, type WorkFormProps } from '@/components/maintenance/WorkFormLoader';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';

const INTERVALS = optionsOf({ intervalDays: 'By days', intervalUsage: 'By usage' });

type Interval = (typeof INTERVALS)[number]['value'];

const planForm = (interval: Interval) =>
  planFields
    // A task that waits for a reading has no due date.
    .extend({ nextDue: planFields.shape.nextDue.nullable() })
    .refine((plan) => plan[interval] !== null, {
      path: [interval],
      error: 'Interval is required.',
      when: () => true,
    });

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>) {
  const { assetId, planId } = route.params;
  const title = planId ? 'Edit plan' : 'Schedule maintenance';
  return <WorkFormLoader title={title} assetId={assetId} editedId={planId} Form={PlanForm} />;
}

function PlanForm({ title, asset, task }: WorkFormProps) {
  const navigation = useNavigation();
  const { today, books } = useOrganization();
  const [interval, setRepeat] = useState<Interval>(task?.intervalUsage ? 'intervalUsage' : 'intervalDays');
  const initial = {
    title: task?.title ?? '',
    intervalDays: task?.intervalDays ?? null,
    intervalUsage: task?.intervalUsage ?? null,
    nextDue: task ? task.dueDate : today,
    assigneeId: task?.assigneeId ?? null,
    leadDays: task?.leadDays ?? 3,
  };
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(
      withRules(planForm(interval), (plan) => {
        const threshold = plan.intervalUsage && (task?.threshold ?? null);
        return planProblems(asset, { ...plan, dueDate: plan.nextDue, threshold }, task, books);
      }),
    ),
  });
  const { control } = form;
  const byUsage = interval === 'intervalUsage';
  const metered = asset.usageUnit !== 'none';
  const waiting = byUsage && task?.dueDate === null;

  const chooseInterval = (chosen: Interval) => {
    if (chosen === interval) return;
    form.setValue(interval, null, { shouldDirty: true });
    form.clearErrors(interval);
    setRepeat(chosen);
  };

  return (
    <FormScreen
      title={title}
      subtitle={joined(asset.tag, asset.name)}
      form={form}
      submitLabel="Save plan"
      onSubmit={async ({ nextDue, ...values }) => {
        if (task?.planId) {
          const body = editsOf(initial, nextDue ? { ...values, nextDue } : values);
          await submit(editPlan, { params: { id: task.planId }, body });
        } else {
          const body = { ...values, nextDue: nextDue ?? today, assetId: asset.id };
          await submit(createPlan, { body });
        }
        toast('Plan saved');
        navigation.goBack();
      }}
    >
      <TextField control={control} name="title" label="Title" placeholder="Change oil and filters" required />
      <Field
        label="Repeat"
        hint={metered ? undefined : 'To repeat by usage, log a reading on the asset first.'}
      >
        <Segmented
          label="Repeat"
          options={INTERVALS}
          value={interval}
          onChange={chooseInterval}
          disabled={!metered && !byUsage}
        />
      </Field>
      <NumberField
        key={interval}
        control={control}
        name={interval}
        label="Interval"
        decimals={byUsage ? 3 : 0}
        suffix={byUsage ? asset.usageUnit : 'days'}
        hint={`Counted from ${byUsage ? 'the reading at' : 'the day of'} each completion.`}
        required
      />
      <DateField
        control={control}
        name="nextDue"
        label={task ? 'Next due date' : 'First due date'}
        hint={waiting ? `${dueText(task, today)}, unless you set a date.` : undefined}
        required={!waiting}
        nullable={waiting}
      />
      <AssignmentFields control={control} />
    </FormScreen>
  );
}

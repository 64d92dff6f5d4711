import type { Control, FieldPath } from 'react-hook-form';
import { NumberField } from '@/components/kit/form/NumberField';
import { ReferenceField } from '@/components/references/ReferenceField';

/** Who does the work, and how early they are told. */
export function AssignmentFields<Values extends { assigneeId: string | null; leadDays: number }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  return (
    <>
      <ReferenceField
        kind="member"
        control={control}
        name={'assigneeId' as FieldPath<Values>}
        label="Assignee"
        placeholder="Unassigned"
        hint="With none, managers and administrators get the alerts."
        clearable
      />
      <NumberField
        control={control}
        name={'leadDays' as FieldPath<Values>}
        label="Lead days"
        suffix="days"
        hint="An alert comes at 09:00 this many days ahead, and again on the day."
        required
      />
    </>
  );
}

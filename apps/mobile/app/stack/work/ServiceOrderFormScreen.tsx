import { createOrder, editOrder } from '@fam/domain/api/service-orders';
import { withRules } from '@fam/domain/fields';
import { orderFields } from '@fam/domain/maintenance/inputs';
import { orderProblems } from '@fam/domain/maintenance/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { DateField } from '@/components/kit/form/DateField';
import { editsOf } from '@/components/kit/form/edits';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { TextField } from '@/components/kit/form/TextField';
import { joined } from '@/components/kit/joined';
import { toast } from '@/components/kit/toast';
import { AssignmentFields } from '@/components/maintenance/AssignmentFields';
import { WorkFormLoader, type WorkFormProps } from '@/components/maintenance/WorkFormLoader';
import { ReferenceField } from '@/components/references/ReferenceField';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';

export function ServiceOrderFormScreen({ route }: ScreenProps<'ServiceOrderForm'>) {
  const { assetId, orderId } = route.params;
  const title = orderId ? 'Edit service order' : 'Schedule service';
  return <WorkFormLoader title={title} assetId={assetId} editedId={orderId} Form={OrderForm} />;
}

function OrderForm({ title, asset, task }: WorkFormProps) {
  const navigation = useNavigation();
  const { today, books } = useOrganization();
  const initial = {
    providerId: task?.providerId ?? '',
    scheduledDate: task?.dueDate ?? today,
    description: task?.title ?? '',
    estCost: task?.estCost ?? '',
    assigneeId: task?.assigneeId ?? null,
    leadDays: task?.leadDays ?? 1,
  };
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(withRules(orderFields, (order) => orderProblems(asset, order, task, books))),
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      subtitle={joined(asset.tag, asset.name)}
      form={form}
      submitLabel="Save order"
      onSubmit={async (values) => {
        if (task?.serviceOrderId)
          await submit(editOrder, { params: { id: task.serviceOrderId }, body: editsOf(initial, values) });
        else await submit(createOrder, { body: { ...values, assetId: asset.id } });
        toast('Service order saved');
        navigation.goBack();
      }}
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Annual inspection"
        required
      />
      <ReferenceField kind="provider" control={control} name="providerId" required />
      <DateField control={control} name="scheduledDate" label="Scheduled date" required />
      <MoneyField
        control={control}
        name="estCost"
        label="Estimated cost"
        currency={books.currency}
        required
      />
      <AssignmentFields control={control} />
    </FormScreen>
  );
}

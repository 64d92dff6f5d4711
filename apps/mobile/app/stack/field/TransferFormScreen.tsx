import { requestTransfer } from '@fam/domain/api/transfers';
import type { Asset } from '@fam/domain/assets/asset';
import { withRules } from '@fam/domain/fields';
import { transferFields, transferProblems } from '@fam/domain/transfers/transfer';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { ActiveAsset } from '@/components/approvals/ActiveAsset';
import { RequestForm } from '@/components/approvals/RequestForm';
import { DateField } from '@/components/kit/form/DateField';
import { TextField } from '@/components/kit/form/TextField';
import { ReferenceField } from '@/components/references/ReferenceField';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { submit } from '@/lib/sync/submit';

const TITLE = 'Transfer';

function TransferForm({ asset }: { asset: Asset }) {
  const { books, today } = useOrganization();
  const { nameOf } = useReferences();
  const form = useForm({
    resolver: zodResolver(withRules(transferFields, (values) => transferProblems(asset, values, books))),
    defaultValues: { toLocationId: null, toDeptId: null, reason: '', effectiveDate: today },
  });
  const { control } = form;

  return (
    <RequestForm
      kind="transfer"
      title={TITLE}
      asset={asset}
      form={form}
      send={(body) => submit(requestTransfer, { body })}
    >
      <ReferenceField
        clearable
        kind="location"
        control={control}
        name="toLocationId"
        label="To location"
        placeholder="No change"
        hint={`Now in ${nameOf('location', asset.locationId)}`}
      />
      <ReferenceField
        clearable
        kind="department"
        control={control}
        name="toDeptId"
        label="To department"
        placeholder="No change"
        hint={`Now with ${nameOf('department', asset.departmentId)}`}
      />
      <TextField control={control} name="reason" label="Reason" required multiline />
      <DateField
        control={control}
        name="effectiveDate"
        label="Effective date"
        min={asset.purchaseDate}
        required
      />
    </RequestForm>
  );
}

export const TransferFormScreen = ({ route }: ScreenProps<'TransferForm'>) => (
  <ActiveAsset id={route.params.assetId} title={TITLE}>
    {(asset) => <TransferForm asset={asset} />}
  </ActiveAsset>
);

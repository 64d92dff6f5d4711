import { requestTransfer } from '@fam/domain/api/transfers';
import type { Asset } from '@fam/domain/assets/asset';
import { withRules } from '@fam/domain/fields';
import { type TransferFields, transferFields, transferProblems } from '@fam/domain/transfers/transfer';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { ActiveAsset } from '@/components/approvals/ActiveAsset';
import { DateField } from '@/components/kit/form/DateField';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { TextField } from '@/components/kit/form/TextField';
import { toast } from '@/components/kit/toast';
import { ReferenceField } from '@/components/references/ReferenceField';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { newId } from '@/lib/ids';
import { submit } from '@/lib/sync/submit';

const TITLE = 'Transfer';

function TransferForm({ asset, onDone }: { asset: Asset; onDone: () => void }) {
  const { books, today } = useOrganization();
  const { nameOf } = useReferences();
  const form = useForm({
    resolver: zodResolver(withRules(transferFields, (values) => transferProblems(asset, values, books))),
    defaultValues: { toLocationId: null, toDeptId: null, reason: '', effectiveDate: today },
  });
  const { control } = form;

  const request = async (values: TransferFields) => {
    await submit(requestTransfer, {
      body: { ...values, id: newId(), assetId: asset.id, version: asset.version },
    });
    toast('Transfer requested. The asset moves once it is approved.');
    onDone();
  };

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={`${asset.tag} · ${asset.name}`}
      submitLabel="Request transfer"
      onSubmit={request}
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
    </FormScreen>
  );
}

export function TransferFormScreen({ route: { params }, navigation }: ScreenProps<'TransferForm'>) {
  return (
    <ActiveAsset id={params.assetId} title={TITLE}>
      {(asset) => (
        <TransferForm asset={asset} onDone={() => navigation.popTo('AssetDetail', { id: asset.id })} />
      )}
    </ActiveAsset>
  );
}

import { editAsset } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { changedFields } from '@fam/domain/assets/changes';
import { type AssetFields, type NewAsset, newAsset } from '@fam/domain/assets/inputs';
import { restatementOf } from '@fam/domain/assets/restatement';
import { editProblems } from '@fam/domain/assets/rules';
import { withRules } from '@fam/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { confirm } from '@/components/kit/confirm';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';
import { AssetInputs } from './AssetInputs';
import { CorrectionPreview } from './previews';
import { blankSalvageIsZero, fieldsOf, type FormValues } from './values';

const isEmpty = (changes: Partial<AssetFields>) => Object.keys(changes).length === 0;

export function EditAssetForm({ asset: latest, onDone }: { asset: Asset; onDone: () => void }) {
  const { books } = useOrganization();
  // An edit is made against the copy that the user saw. A later one with the same fields serves as well.
  const [seen, setSeen] = useState(latest);
  const asset = isEmpty(changedFields(seen, fieldsOf(latest), books.currency)) ? latest : seen;

  const form = useForm<FormValues, unknown, NewAsset>({
    resolver: blankSalvageIsZero(
      zodResolver(withRules(newAsset, (input) => editProblems(asset, fieldsOf(input), books))),
    ),
    values: fieldsOf(seen),
  });
  // Until something is typed, the form follows the record.
  const { isDirty } = form.formState;
  if (asset !== latest && !isDirty) setSeen(latest);

  const save = async (input: NewAsset) => {
    const changes = changedFields(asset, fieldsOf(input), books.currency);
    if (isEmpty(changes)) return onDone();
    const message = restatementOf(asset, changes, books);
    if (message && !(await confirm({ title: 'Restate the past?', message, confirmLabel: 'Restate' }))) return;
    await submit(editAsset, { params: { id: asset.id }, body: { ...changes, version: asset.version } });
    toast('Changes saved');
    onDone();
  };

  return (
    <FormScreen
      title="Edit asset"
      subtitle={`${asset.tag} · ${asset.name}`}
      form={form}
      submitLabel="Save changes"
      onSubmit={save}
    >
      <AssetInputs
        form={form}
        assetId={asset.id}
        asset={asset}
        preview={<CorrectionPreview form={form} asset={asset} />}
      />
    </FormScreen>
  );
}

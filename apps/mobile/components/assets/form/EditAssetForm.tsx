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
import { Sheet } from '@/components/kit/Sheet';
import { toast } from '@/components/kit/toast';
import { ConflictDiff } from '@/components/sync/ConflictDiff';
import { useOrganization } from '@/context/organization';
import { ApiError } from '@/lib/api/errors';
import { submit } from '@/lib/sync/submit';
import { AssetInputs } from './AssetInputs';
import { CorrectionPreview } from './previews';
import { blankSalvageIsZero, fieldsOf, type FormValues } from './values';

type Changes = Partial<AssetFields>;

/** A save that met a newer copy, and waits for the user to say which of their changes still apply. */
interface Conflict {
  theirs: Asset;
  mine: Changes;
  settle: (chosen: Changes | null) => void;
}

const isEmpty = (changes: Changes) => Object.keys(changes).length === 0;

export function EditAssetForm({ asset: latest, onDone }: { asset: Asset; onDone: () => void }) {
  const { books } = useOrganization();
  const [conflict, setConflict] = useState<Conflict>();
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

  /** Resolves to false when the user would rather go on editing. */
  const send = async (base: Asset, changes: Changes): Promise<boolean> => {
    if (isEmpty(changes)) return true;
    const message = restatementOf(base, changes, books);
    if (message && !(await confirm({ title: 'Restate the past?', message, confirmLabel: 'Restate' })))
      return false;
    try {
      await submit(editAsset, { params: { id: base.id }, body: { ...changes, version: base.version } });
      toast('Changes saved');
      return true;
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'version_conflict')) throw error;
      const theirs = error.current as Asset;
      const chosen = await new Promise<Changes | null>((settle) =>
        setConflict({ theirs, mine: changes, settle }),
      );
      setConflict(undefined);
      return chosen !== null && send(theirs, chosen);
    }
  };
  const save = async (input: NewAsset) => {
    if (await send(asset, changedFields(asset, fieldsOf(input), books.currency))) onDone();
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
      {conflict && (
        <Sheet
          title="Changed meanwhile"
          subtitle="Someone else saved first"
          onClose={() => conflict.settle(null)}
        >
          <ConflictDiff
            theirs={conflict.theirs}
            mine={conflict.mine}
            onReapply={conflict.settle}
            onKeepTheirs={() => conflict.settle({})}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}

import { createAsset } from '@fam/domain/api/assets';
import { type NewAsset, newAsset } from '@fam/domain/assets/inputs';
import { newAssetProblems } from '@fam/domain/assets/rules';
import { withRules } from '@fam/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useSubmit } from '@/components/kit/form/useSubmit';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { newId } from '@/lib/ids';
import { submit } from '@/lib/sync/submit';
import { AssetInputs } from './AssetInputs';
import { OpeningBalance } from './OpeningBalance';
import { NewValuePreview } from './previews';
import { blankSalvageIsZero, type FormValues, type StartingValues } from './values';

export interface NewAssetFormProps {
  values: StartingValues;
  subtitle: string;
  onSaved: (id: string) => void;
  onAddAnother: (saved: NewAsset) => void;
}

export function NewAssetForm({ values, subtitle, onSaved, onAddAnother }: NewAssetFormProps) {
  const { books } = useOrganization();
  const [id] = useState(newId);
  const form = useForm<FormValues, unknown, NewAsset>({
    resolver: blankSalvageIsZero(zodResolver(withRules(newAsset, (input) => newAssetProblems(input, books)))),
    defaultValues: values,
  });

  const save = (input: NewAsset) => submit(createAsset, { body: { ...input, id } });
  const another = useSubmit({
    form,
    onSubmit: async (input) => {
      await save(input);
      toast(`${input.tag} saved`);
      onAddAnother(input);
    },
  });

  return (
    <FormScreen
      title="New asset"
      subtitle={subtitle}
      form={form}
      submitLabel="Save asset"
      footer={
        <Button
          small
          label="Save and add another"
          variant="plain"
          className="-my-1"
          disabled={another.isSubmitting}
          onPress={another.submit}
        />
      }
      onSubmit={async (input) => {
        await save(input);
        onSaved(id);
      }}
    >
      <AssetInputs form={form} assetId={id} preview={<NewValuePreview form={form} />} />
      <OpeningBalance form={form} />
    </FormScreen>
  );
}

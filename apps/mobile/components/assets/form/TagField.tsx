import { listAssets } from '@fam/domain/api/register';
import { LIMITS } from '@fam/domain/limits';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/kit/form/TextField';
import { useRead } from '@/hooks/useRead';
import { useSettled } from '@/hooks/useSettled';
import type { AssetForm } from './values';

/** Says that a tag is taken while it is typed, before the rest of the form is filled in for nothing. */
export function TagField({ form: { control }, assetId }: { form: AssetForm; assetId: string }) {
  const tag = useSettled(useWatch({ control, name: 'tag' }).trim());
  const enabled = tag !== '' && tag.length <= LIMITS.tagLength;
  const holder = useRead(listAssets, { query: { tag } }, { enabled }).data?.items[0];
  return (
    <TextField
      control={control}
      name="tag"
      label="Tag"
      required
      placeholder="As on its label"
      autoCapitalize="characters"
      autoCorrect={false}
      hint={holder && holder.id !== assetId ? `Taken by “${holder.name}”.` : undefined}
    />
  );
}

import { listAssets } from '@fam/domain/api/register';
import { assetFields } from '@fam/domain/assets/inputs';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { Scanner } from '@/components/scanning/Scanner';
import { useOrganization } from '@/context/organization';
import { usePagedRead } from '@/hooks/usePagedRead';

export function ScanTagScreen({ navigation }: ScreenProps<'ScanTag'>) {
  const { can } = useOrganization();
  const [scanned, setScanned] = useState<string>();
  const tag = assetFields.shape.tag.safeParse(scanned).data;
  const lookup = usePagedRead(listAssets, { query: { tag } }, { enabled: tag !== undefined });
  // An earlier answer may be out of date, as a tag can be added or corrected.
  const settled = tag !== undefined && !lookup.isFetching;
  const foundId = settled ? lookup.items[0]?.id : undefined;

  useEffect(() => {
    if (foundId) navigation.replace('AssetDetail', { id: foundId });
  }, [foundId, navigation]);

  const outcome = () => {
    if (tag === undefined)
      return (
        <Notice
          tone="warning"
          title="That code is not a tag"
          message="A tag is one line of up to 32 characters."
        />
      );
    if (!settled || foundId) return <Notice tone="neutral" icon="search" message={`Looking for ${tag}…`} />;
    if (lookup.error)
      return (
        <Notice
          tone="danger"
          message={lookup.error.message}
          action={{ label: 'Try again', onPress: () => void lookup.refetch() }}
        />
      );
    const where = lookup.savedAt === null ? 'the register' : "this device's copy of the register";
    return (
      <>
        <Notice tone="warning" title={`No asset has the tag ${tag}`} message={`It is not in ${where}.`} />
        {can('manageAssets') && (
          <Button
            icon="add"
            label="Add this asset"
            onPress={() => navigation.replace('AssetForm', { tag })}
          />
        )}
      </>
    );
  };

  return (
    <Screen title="Scan a tag" subtitle="Opens the asset that carries it" width="narrow">
      <Scanner onScan={setScanned} />
      {scanned !== undefined && outcome()}
    </Screen>
  );
}

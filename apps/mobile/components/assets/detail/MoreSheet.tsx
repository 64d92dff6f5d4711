import { deleteAsset } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { deletionProblems } from '@fam/domain/assets/rules';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/kit/Card';
import { confirm } from '@/components/kit/confirm';
import { ListRow } from '@/components/kit/ListRow';
import { Sheet } from '@/components/kit/Sheet';
import { toast, toastError } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { useTimeline } from '@/hooks/useAssetHistory';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { submit } from '@/lib/sync/submit';

export function MoreSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const navigation = useNavigation();
  const { books, can } = useOrganization();
  const { printAsset } = usePrintLabels();
  const hasHistory = useTimeline(asset.id).items.some(({ type }) => type !== 'asset.created');
  const obstacle =
    hasHistory && asset.status !== 'disposed'
      ? 'It has a history: dispose of it instead'
      : deletionProblems(asset, books)[0]?.message;

  const remove = async () => {
    const agreed = await confirm({
      title: `Delete ${asset.tag}?`,
      message: `“${asset.name}” leaves the register and every report, past ones too. Its tag becomes free.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await submit(deleteAsset, { params: { id: asset.id }, query: { version: asset.version } });
    toast(`${asset.tag} deleted`);
    navigation.goBack();
  };
  const closeAnd = (run: () => unknown) => () => {
    onClose();
    Promise.resolve(run()).catch(toastError);
  };

  return (
    <Sheet title="More actions" subtitle={asset.tag} onClose={onClose}>
      <Card divided>
        <ListRow
          icon="qr-code-outline"
          title="Print label"
          description="A QR code of the tag, for scanning"
          onPress={closeAnd(() => printAsset(asset))}
        />
        {can('readReports') && (
          <ListRow
            icon="document-text-outline"
            title="Record sheet"
            description="Its particulars and schedule"
            onPress={closeAnd(() =>
              navigation.navigate('Report', { kind: 'asset-sheet', assetId: asset.id }),
            )}
          />
        )}
        {can('manageAssets') && (
          <ListRow
            icon="copy-outline"
            title="Duplicate"
            description="Start a new asset from this one"
            onPress={closeAnd(() => navigation.navigate('AssetForm', { copyOf: asset.id }))}
          />
        )}
        {can('manageAssets') && (
          <ListRow
            icon="trash-outline"
            tone={obstacle ? 'neutral' : 'danger'}
            title="Delete"
            description={obstacle ?? 'For an asset entered by mistake'}
            onPress={obstacle ? undefined : closeAnd(remove)}
          />
        )}
      </Card>
    </Sheet>
  );
}

import { type AssetFilter, listAssets, type Sort } from '@fam/domain/api/register';
import { LIMITS } from '@fam/domain/limits';
import { Refusal } from '@fam/domain/refusal';
import { counted } from '@fam/domain/text';
import { useOrganization } from '@/context/organization';
import { call } from '@/lib/api/call';
import { type Labelled, labelSheet } from '@/lib/labels/label-sheet';
import { useDocuments } from './useDocuments';

async function assetsMatching(query: AssetFilter & { sort?: Sort }) {
  const { items, nextCursor } = await call(listAssets, { query: { ...query, limit: LIMITS.pageSize } });
  if (items.length === 0) throw new Refusal('invalid', 'No asset matches, so there are no labels to print.');
  if (nextCursor !== null)
    throw new Refusal(
      'too_large',
      `One print holds at most ${counted(LIMITS.pageSize, 'label')}. Filter the list, by location for example.`,
    );
  return items;
}

/** Opens a printable sheet of QR labels in the viewer, which shows the wait and any failure. */
export function usePrintLabels() {
  const { organization } = useOrganization();
  const { openDocument } = useDocuments();
  return {
    printAsset: (asset: Labelled) =>
      openDocument({
        title: `Label for ${asset.tag}`,
        fileName: `Label ${asset.tag}.pdf`,
        forPaper: true,
        load: () => labelSheet([asset], organization.name),
      }),
    printFiltered: (query: AssetFilter & { sort?: Sort }) =>
      openDocument({
        title: 'Asset labels',
        fileName: 'Asset labels.pdf',
        forPaper: true,
        load: async () => labelSheet(await assetsMatching(query), organization.name),
      }),
  };
}

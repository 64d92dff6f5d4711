import { exportAssets } from '@fam/domain/api/exchange';
import { REPORT_ENDPOINTS } from '@fam/domain/api/reports';
import { EARLIEST_DAY } from '@fam/domain/day';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import type { IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { useOrganization } from '@/context/organization';
import { useDownload } from '@/hooks/useDownload';
import { useOnline } from '@/hooks/useSync';

interface ExportRowProps {
  kind: 'assets' | 'disposals' | 'transfers';
  title: string;
  description: string;
  icon: IconName;
}

function ExportRow({ kind, ...row }: ExportRowProps) {
  const { today } = useOrganization();
  const { download, busy } = useDownload();
  const fileName = `${kind}-${today}.csv`;
  const save = () =>
    kind === 'assets'
      ? download(exportAssets, {}, fileName)
      : download(REPORT_ENDPOINTS[kind].csv, { query: { from: EARLIEST_DAY, to: today } }, fileName);
  return (
    <ListRow
      {...row}
      control={
        <Button
          small
          label="CSV"
          aria-label={`Export ${kind} as CSV`}
          icon="download-outline"
          variant="secondary"
          loading={busy}
          disabled={!useOnline()}
          onPress={save}
        />
      }
    />
  );
}

export function ExportCard() {
  return (
    <Card divided>
      <ExportRow
        kind="assets"
        title="Assets"
        description="Every field, with today's book value"
        icon="cube-outline"
      />
      <ExportRow
        kind="disposals"
        title="Disposals"
        description="Proceeds and gain or loss"
        icon="trash-outline"
      />
      <ExportRow
        kind="transfers"
        title="Transfers"
        description="Every approved move"
        icon="swap-horizontal"
      />
    </Card>
  );
}

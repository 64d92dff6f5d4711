import { LIMITS } from '@fam/domain/limits';
import { counted } from '@fam/domain/text';
import { useState } from 'react';
import { ExportCard } from '@/components/exchange/ExportCard';
import { FilePreview, type PickedFile } from '@/components/exchange/FilePreview';
import { ImportResult } from '@/components/exchange/ImportResult';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import type { ImportOutcome } from '@/hooks/useImport';
import { useOnline } from '@/hooks/useSync';
import { messageOf } from '@/lib/errors';
import { pickFile } from '@/lib/files/pick-file';

// Phones label CSV files in too many ways to list.
const ANY_TYPE = '*/*';

export function ImportExportScreen() {
  const online = useOnline();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const [failure, setFailure] = useState<unknown>();
  const reset = () => {
    setFile(null);
    setOutcome(undefined);
    setFailure(undefined);
  };

  if (file && outcome) return <ImportResult fileName={file.name} outcome={outcome} onDone={reset} />;
  if (file) return <FilePreview file={file} onImported={setOutcome} onCancel={reset} />;
  return (
    <Screen title="Import/Export" subtitle="CSV files for accounting, ERP and inventory" width="narrow">
      <NeedsConnection action="Importing or exporting" />
      <SectionCard title="Import assets" icon="cloud-upload-outline">
        <Text>
          Bring in a CSV file with a row for each asset: its tag, name, purchase date, cost and useful life.
          You check the columns and see any errors before anything is saved.
        </Text>
        {failure ? <Notice tone="danger" message={messageOf(failure)} /> : null}
        <Button
          label="Choose a CSV file"
          icon="document-text-outline"
          disabled={!online}
          onPress={() => void pickFile(ANY_TYPE, LIMITS.importBytes).then(setFile, setFailure)}
        />
        <Text variant="caption" className="text-center">
          Up to {counted(LIMITS.importRows, 'row')} and {LIMITS.importBytes / 2 ** 20} MB a file
        </Text>
      </SectionCard>
      <Text variant="heading" level={2}>
        Export
      </Text>
      <ExportCard />
    </Screen>
  );
}

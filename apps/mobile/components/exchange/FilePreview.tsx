import { UnreadableFile } from '@fam/domain/csv/decode';
import { counted } from '@fam/domain/text';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { IconButton } from '@/components/kit/IconButton';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { type ImportOutcome, useSheet } from '@/hooks/useImport';
import { type Encoding, EncodingField } from './EncodingField';
import { SheetPreview } from './SheetPreview';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

interface FilePreviewProps {
  file: PickedFile;
  onImported: (outcome: ImportOutcome) => void;
  onCancel: () => void;
}

export function FilePreview({ file, onImported, onCancel }: FilePreviewProps) {
  const [encoding, setEncoding] = useState<Encoding>('utf-8');
  const sheet = useSheet(file.bytes, encoding);
  const unreadable = sheet instanceof UnreadableFile;
  const page = {
    title: 'Import preview',
    width: 'narrow' as const,
    actions: <IconButton icon="close" label="Cancel the import" onPress={onCancel} />,
  };
  // Valid UTF-8 is not another encoding by chance, so the picker stays away from such a file.
  const encodingField = (encoding !== 'utf-8' || (unreadable && sheet.fault === 'encoding')) && (
    <EncodingField value={encoding} onChange={setEncoding} />
  );

  if (unreadable)
    return (
      <Screen {...page} subtitle={file.name}>
        <Notice tone="danger" title="This file cannot be read" message={sheet.message} />
        {encodingField}
        <Button label="Choose another file" variant="secondary" onPress={onCancel} />
      </Screen>
    );
  return (
    <SheetPreview
      {...page}
      subtitle={`${file.name} · ${counted(sheet.rows.length, 'row')}`}
      sheet={sheet}
      onImported={onImported}
    >
      {encodingField}
    </SheetPreview>
  );
}

import { counted } from '@fam/domain/text';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/kit/Button';
import { IconButton } from '@/components/kit/IconButton';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import type { ImportOutcome } from '@/hooks/useImport';
import { ImportTotals } from './ImportTotals';
import { SkippedRowsPage } from './SkippedRowsPage';

interface ImportResultProps {
  fileName: string;
  outcome: ImportOutcome;
  onDone: () => void;
}

export function ImportResult({
  fileName,
  outcome: { created, totalCost, errors },
  onDone,
}: ImportResultProps) {
  const navigation = useNavigation();
  const advice =
    errors.length === 0
      ? 'Every row was imported.'
      : 'Correct the skipped rows and import the file again. Assets already created are not created twice.';
  return (
    <SkippedRowsPage
      title="Import finished"
      subtitle={fileName}
      width="narrow"
      actions={<IconButton icon="close" label="Back to import and export" onPress={onDone} />}
      errors={errors}
      footer={
        <Button
          label="View assets"
          onPress={() => navigation.navigate('Tabs', { screen: 'Assets' }, { pop: true })}
        />
      }
    >
      <Notice tone="good" title={`${counted(created, 'asset')} created`} message={advice} />
      <ImportTotals label="Created" count={created} totalCost={totalCost} />
      {errors.length > 0 && (
        <Text variant="heading" level={2} className="pt-2">
          {counted(errors.length, 'row')} skipped
        </Text>
      )}
    </SkippedRowsPage>
  );
}

import { voidReading } from '@fam/domain/api/assets';
import { formatReading, type UsageEntry } from '@fam/domain/assets/usage';
import { formatDay } from '@fam/domain/day';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { TextField } from '@/components/kit/form/TextField';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { submit } from '@/lib/sync/submit';

interface VoidReadingSheetProps {
  entry: UsageEntry;
  unit: string;
  onClose: () => void;
}

export function VoidReadingSheet({ entry, unit, onClose }: VoidReadingSheetProps) {
  const form = useForm({ resolver: zodResolver(voidReading.body), defaultValues: { reason: '' } });
  return (
    <FormSheet
      title="Void reading"
      subtitle={`${formatReading(entry.reading, unit)} · ${formatDay(entry.date)}`}
      form={form}
      submitLabel="Void reading"
      destructive
      onClose={onClose}
      onSubmit={async (body) => {
        await submit(voidReading, { params: { id: entry.assetId, entryId: entry.id }, body });
        toast('Reading voided');
        onClose();
      }}
    >
      <Text className="text-quiet">
        It stays in the log, struck through, and the reading before it becomes the last one.
      </Text>
      <TextField control={form.control} name="reason" label="Reason" required autoFocus />
    </FormSheet>
  );
}

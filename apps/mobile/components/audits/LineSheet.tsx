import { CONDITION_LABELS } from '@fam/domain/assets/asset';
import { auditMark } from '@fam/domain/audits/marks';
import type { AuditLine } from '@fam/domain/audits/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { editsOf } from '@/components/kit/form/edits';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { optionsOf } from '@/components/kit/options';
import { type Marking, markLine } from '@/hooks/useAudits';

const findings = z.object({ condition: auditMark.shape.condition, note: auditMark.shape.note });

export function LineSheet({ line, onClose }: { line: AuditLine; onClose: () => void }) {
  const initial = { condition: line.condition, note: line.note };
  const form = useForm({ resolver: zodResolver(findings), defaultValues: initial });
  async function save(values: Omit<Marking, 'result'>) {
    const changes = editsOf(initial, values);
    if (Object.keys(changes).length > 0) await markLine(line, changes);
    onClose();
  }
  return (
    <FormSheet
      form={form}
      title={line.tag}
      subtitle={line.name}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    >
      {line.assetId !== null && (
        <SelectField
          control={form.control}
          name="condition"
          label="Condition"
          hint="Giving one marks the asset as found. It goes on the asset's record when the audit closes."
          noneLabel="Not recorded"
          options={optionsOf(CONDITION_LABELS)}
        />
      )}
      <TextField control={form.control} name="note" label="Note" multiline />
    </FormSheet>
  );
}

import { newAudit } from '@fam/domain/api/audits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { PickerField } from '@/components/kit/form/PickerField';
import { TextField } from '@/components/kit/form/TextField';
import { choicesOf } from '@/components/references/choices';
import { startAudit } from '@/hooks/useAudits';
import { useReferences } from '@/hooks/useReferences';
import { newId } from '@/lib/ids';

export function NewAuditSheet({
  onOpened,
  onClose,
}: {
  onOpened: (id: string) => void;
  onClose: () => void;
}) {
  // One id for every try, so that a lost reply cannot leave two audits.
  const [id] = useState(newId);
  const references = useReferences();
  const form = useForm({ resolver: zodResolver(newAudit), defaultValues: { name: '', locationIds: [] } });
  // An archived location can still hold assets, and those need counting too.
  const options = useMemo(() => choicesOf('location', references, 'all'), [references]);
  return (
    <FormSheet
      form={form}
      title="New audit"
      submitLabel="Open audit"
      onClose={onClose}
      onSubmit={async (fields) => {
        await startAudit({ ...fields, id });
        onOpened(id);
      }}
    >
      <TextField control={form.control} name="name" label="Name" required placeholder="Year-end count" />
      <PickerField
        control={form.control}
        name="locationIds"
        label="Locations"
        hint="The audit expects the active assets now in these locations and in those inside them."
        required
        multiple
        options={options}
        isLoading={references.isLoading}
      />
    </FormSheet>
  );
}

import { useMemo, useState } from 'react';
import { Chip } from '@/components/kit/Chip';
import { Field } from '@/components/kit/form/Field';
import { PickerButton } from '@/components/kit/form/PickerButton';
import { RecordPicker } from '@/components/kit/RecordPicker';
import { type ReferenceKind, useReferences } from '@/hooks/useReferences';
import { choicesOf, KIND_LABELS } from './choices';

interface ReferencePickerProps {
  kind: ReferenceKind;
  value: string | null | undefined;
  onChange: (id: string | null) => void;
  label?: string;
  /** Names the choice of none. The default is "Any location" and the like. */
  placeholder?: string;
  clearable?: boolean;
  /** Looks like a filter chip rather than a field. */
  chip?: boolean;
  /** Offers archived entries too, which a report on a past date may need. */
  withArchived?: boolean;
}

/** Chooses an entry outside a form, for a filter or a report's scope. */
export function ReferencePicker(props: ReferencePickerProps) {
  const { kind, value, onChange, clearable = true, chip, withArchived, label = KIND_LABELS[kind] } = props;
  const { placeholder = `Any ${label.toLowerCase()}` } = props;
  const references = useReferences();
  const [open, setOpen] = useState(false);
  const options = useMemo(
    () => (open ? choicesOf(kind, references, withArchived ? 'all' : [value]) : []),
    [open, kind, references, value, withArchived],
  );
  const text = references.nameOf(kind, value);

  return (
    <>
      {chip ? (
        <Chip
          label={references.locations.get(value ?? '')?.name ?? (text || label)}
          aria-label={`${label}: ${text || placeholder}`}
          selected={!!value}
          trailingIcon="chevron-down"
          onPress={() => setOpen(true)}
        />
      ) : (
        <Field label={label}>
          <PickerButton label={label} text={text} placeholder={placeholder} onPress={() => setOpen(true)} />
        </Field>
      )}
      <RecordPicker
        visible={open}
        title={label}
        options={options}
        isLoading={references.isLoading}
        value={value}
        noneLabel={clearable ? placeholder : undefined}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

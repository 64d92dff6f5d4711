import type { ListName } from '@fam/domain/references/records';
import { useMemo, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { LifeField } from '@/components/assets/LifeField';
import { PickerField } from '@/components/kit/form/PickerField';
import { LabelledInput, TextField } from '@/components/kit/form/TextField';
import { useReferences } from '@/hooks/useReferences';
import type { EntryFields as Values } from '@/lib/list-entries';
import { choicesOf } from './choices';

interface FieldsProps {
  control: Control<Values>;
  /** The entry being edited. */
  id?: string;
}

function ParentField({ control, id }: FieldsProps) {
  const references = useReferences();
  const options = useMemo(() => {
    const own = new Set(id ? references.tree.subtreeOf(id) : []);
    const parentId = references.locations.get(id ?? '')?.parentId;
    return choicesOf('location', references, [parentId]).filter(({ value }) => !own.has(value));
  }, [references, id]);
  return (
    <PickerField
      control={control}
      name="parentId"
      label="Inside"
      options={options}
      noneLabel="Nothing: it is a site"
    />
  );
}

function ServicesField({ control }: FieldsProps) {
  const { field, fieldState } = useController({ control, name: 'services' });
  const [text, setText] = useState(field.value?.join(', ') ?? '');
  return (
    <LabelledInput
      label="Services offered"
      hint="Separate them with commas."
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        field.onChange(typed.split(',').filter((service) => service.trim()));
      }}
      error={[fieldState.error].flat().find(Boolean)?.message}
    />
  );
}

/** The name, and whatever else an entry of this list has. */
export function EntryFields({ list, control, id }: FieldsProps & { list: ListName }) {
  const { defaultValues } = useFormState({ control });
  // A new entry may come with its name, typed into a picker.
  const named = !id && !!defaultValues?.name;
  return (
    <>
      <TextField control={control} name="name" label="Name" required autoFocus={!id && !named} />
      {list === 'locations' && <ParentField control={control} id={id} />}
      {list === 'categories' && (
        <LifeField
          control={control}
          name="defaultLifeMonths"
          label="Default useful life"
          autoFocus={named}
          hint="Fills in the life of a new asset. Existing assets keep theirs."
          required
        />
      )}
      {list === 'providers' && (
        <>
          <TextField control={control} name="contact" label="Contact" hint="A person, phone or e-mail." />
          <ServicesField control={control} />
        </>
      )}
    </>
  );
}

import { useMemo, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import type { BoundField } from '@/components/kit/form/Field';
import { PickerField } from '@/components/kit/form/PickerField';
import { useOrganization } from '@/context/organization';
import { type ReferenceKind, useReferences } from '@/hooks/useReferences';
import { addEntry } from '@/lib/list-entries';
import { choicesOf, KIND_LABELS, LIST_OF_KIND } from './choices';
import { EntrySheet } from './EntrySheet';

interface ReferenceFieldProps<Values extends FieldValues, Output> extends Omit<
  BoundField<Values, Output>,
  'label'
> {
  /** `member` offers those who can be given a task. */
  kind: ReferenceKind;
  label?: string;
  /** Offers a first choice, named by `placeholder`, that sets null. */
  clearable?: boolean;
  placeholder?: string;
  /** The form then holds an array of ids. */
  multiple?: boolean;
  onChosen?: (id: string | null) => void;
}

/** A form field that holds the id of an entry in a list. An admin can add the entry in place. */
export function ReferenceField<Values extends FieldValues, Output>(
  props: ReferenceFieldProps<Values, Output>,
) {
  const { kind, label = KIND_LABELS[kind], clearable, ...field } = props;
  const { can } = useOrganization();
  const references = useReferences();
  const value: unknown = useWatch({ control: field.control, name: field.name });
  const options = useMemo(() => choicesOf(kind, references, [value].flat()), [kind, references, value]);
  const [newCategory, setNewCategory] = useState<{ name: string; finish: (id?: string) => void }>();

  const mayAdd = kind !== 'member' && can('administer');
  const stuck = kind !== 'member' && !mayAdd && !references.isLoading && options.length === 0;

  const add = async (name: string) => {
    if (kind === 'member') return;
    if (kind !== 'category') return addEntry(LIST_OF_KIND[kind], { name });
    // A category needs its default life as well as a name, so it takes a form.
    const id = await new Promise<string | undefined>((finish) => setNewCategory({ name, finish }));
    setNewCategory(undefined);
    return id;
  };

  return (
    <>
      <PickerField
        {...field}
        label={label}
        options={options}
        isLoading={references.isLoading}
        noneLabel={clearable ? (field.placeholder ?? 'None') : undefined}
        hint={stuck ? 'There are none yet. An administrator adds them under More.' : field.hint}
        onAdd={mayAdd ? add : undefined}
      />
      {newCategory && (
        <EntrySheet list="categories" initial={{ name: newCategory.name }} onClose={newCategory.finish} />
      )}
    </>
  );
}

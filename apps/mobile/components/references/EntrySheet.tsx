import { LIST_ENDPOINTS } from '@fam/domain/api/references';
import { withRules } from '@fam/domain/fields';
import { ENTRY_NOUNS, type ListEntry, type ListName } from '@fam/domain/references/records';
import { entryProblems } from '@fam/domain/references/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { showFormError } from '@/components/kit/form/FormError';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { toast } from '@/components/kit/toast';
import { useReferences } from '@/hooks/useReferences';
import { addEntry, editEntry, type EntryFields as Values, removeEntry } from '@/lib/list-entries';
import { EntryFields } from './EntryFields';

interface EntrySheetProps {
  list: ListName;
  /** The entry to edit. Without one the sheet adds an entry, starting from `initial`. */
  entry?: ListEntry;
  initial?: Partial<Values>;
  /** With the entry's id when it was saved. */
  onClose: (id?: string) => void;
}

const fieldsOf = ({ id, orgId, archived, ...fields }: ListEntry): Values => fields;

/** Adds or edits one entry of a list, and removes or restores it. */
export function EntrySheet({ list, entry, initial, onClose }: EntrySheetProps) {
  const { lists } = useReferences();
  const noun = ENTRY_NOUNS[list];
  const schema = withRules(LIST_ENDPOINTS[list].create.body as z.ZodType<Values, Values>, (values) =>
    entryProblems(list, lists[list], { id: '', archived: false, ...entry, ...values }),
  );
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: entry ? fieldsOf(entry) : { name: '', ...initial },
  });
  const { dirtyFields } = form.formState;

  const save = async (values: Values) => {
    if (!entry) return onClose(await addEntry(list, values));
    // Entries have no version, so only what was changed is sent, and the rest cannot undo another's edit.
    const changed = Object.entries(values).filter(([name]) => name in dirtyFields);
    if (changed.length > 0) await editEntry(list, entry.id, Object.fromEntries(changed));
    onClose(entry.id);
  };

  const remove = async ({ id, name }: ListEntry) => {
    const message =
      'It is deleted if no record uses it. Otherwise it is archived: records keep it, but forms no longer offer it.';
    if (!(await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true })))
      return;
    toast(`${name} was ${await removeEntry(list, id)}.`);
    onClose();
  };

  const restore = async ({ id, name }: ListEntry) => {
    await editEntry(list, id, { archived: false });
    toast(`${name} was restored.`);
    onClose(id);
  };

  return (
    <FormSheet
      form={form}
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      subtitle={entry?.archived ? 'Archived' : undefined}
      submitLabel={entry ? 'Save' : `Add ${noun}`}
      onSubmit={save}
      onClose={() => onClose()}
      footer={
        entry && (
          <Button
            small
            label={`${entry.archived ? 'Restore' : 'Remove'} ${noun}`}
            variant={entry.archived ? 'secondary' : 'danger'}
            onPress={() =>
              void (entry.archived ? restore : remove)(entry).catch((error) => showFormError(form, error))
            }
          />
        )
      }
    >
      <EntryFields list={list} control={form.control} id={entry?.id} />
    </FormSheet>
  );
}

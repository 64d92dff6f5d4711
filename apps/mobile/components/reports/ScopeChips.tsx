import type { Scope } from '@fam/domain/api/register';
import { useState } from 'react';
import { Chip } from '@/components/kit/Chip';
import { RecordPicker } from '@/components/kit/RecordPicker';
import { useReferences } from '@/hooks/useReferences';

const PARTS = [
  { field: 'locationId', kind: 'location', list: 'locations', label: 'Location' },
  { field: 'departmentId', kind: 'department', list: 'departments', label: 'Department' },
  { field: 'categoryId', kind: 'category', list: 'categories', label: 'Category' },
] as const;

/** Archived entries are offered too, since a past date may have assets in them. */
export function ScopeChips({ scope, onChange }: { scope: Scope; onChange: (change: Scope) => void }) {
  const references = useReferences();
  const [open, setOpen] = useState<(typeof PARTS)[number]>();
  const optionsIn = ({ list }: (typeof PARTS)[number]) =>
    [...references[list].values()]
      .map(({ id, name, archived }) => ({
        value: id,
        label: list === 'locations' ? references.tree.pathOf(id) : name,
        description: archived ? 'Archived' : undefined,
      }))
      .sort((one, other) => one.label.localeCompare(other.label));

  return (
    <>
      {PARTS.map((part) => {
        const id = scope[part.field];
        const name = id && references[part.list].get(id)?.name;
        return (
          <Chip
            key={part.field}
            label={name ?? part.label}
            aria-label={`${part.label}: ${name ?? 'all'}`}
            selected={!!id}
            trailingIcon="chevron-down"
            onPress={() => setOpen(part)}
          />
        );
      })}
      {open && (
        <RecordPicker
          title={open.label}
          options={optionsIn(open)}
          noneLabel={`All ${open.list}`}
          value={scope[open.field]}
          onChange={(id) => onChange({ [open.field]: id ?? undefined })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

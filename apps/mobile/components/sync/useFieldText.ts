import { fieldLabel, fieldText } from '@fam/domain/activity/changes';
import type { EventValues } from '@fam/domain/activity/events';
import { useOrganization } from '@/context/organization';
import { type ReferenceKind, useReferences } from '@/hooks/useReferences';

export type Fields = Record<string, unknown>;

/** The body fields that hold ids from a list: that list, and the name under which the timeline shows them. */
export const REFERENCE_FIELDS: Record<string, { kind: ReferenceKind; shownAs: string }> = {
  categoryId: { kind: 'category', shownAs: 'category' },
  locationId: { kind: 'location', shownAs: 'location' },
  toLocationId: { kind: 'location', shownAs: 'location' },
  locationIds: { kind: 'location', shownAs: 'locations' },
  parentId: { kind: 'location', shownAs: 'parent' },
  departmentId: { kind: 'department', shownAs: 'department' },
  toDeptId: { kind: 'department', shownAs: 'department' },
  providerId: { kind: 'provider', shownAs: 'provider' },
  assigneeId: { kind: 'member', shownAs: 'assignee' },
};

/** Undefined for ids and other bookkeeping, which nobody typed. */
export const labelOf = (field: string) => fieldLabel(REFERENCE_FIELDS[field]?.shownAs ?? field);

/** Words a field of a write or a record as the timeline does. Null when it is blank. */
export function useFieldText(): (field: string, fields: Fields) => string | null {
  const { organization } = useOrganization();
  const { nameOf } = useReferences();
  return (field, fields) => {
    const reference = REFERENCE_FIELDS[field];
    if (!reference) return fieldText(field, fields as EventValues, organization.currency);
    const ids = [fields[field] ?? []].flat() as string[];
    return ids.map((id) => nameOf(reference.kind, id) || 'No longer listed').join(', ') || null;
  };
}

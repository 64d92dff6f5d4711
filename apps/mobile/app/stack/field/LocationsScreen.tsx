import { locationTotals } from '@fam/domain/api/register';
import { type Location, sortedByName } from '@fam/domain/references/records';
import { useMemo, useState } from 'react';
import { ListScreen } from '@/components/references/ListScreen';
import { LocationRow } from '@/components/references/LocationRow';
import { useRead } from '@/hooks/useRead';
import { useReferences } from '@/hooks/useReferences';

/** A larger tree starts with only its sites showing. */
const OPEN_UP_TO = 40;

const NO_ASSETS = { assetCount: 0, bookValue: 0 };

export function LocationsScreen() {
  const { tree, locations } = useReferences();
  const { data, refetch } = useRead(locationTotals, {});
  const totals = useMemo(() => data && new Map(data.items.map((item) => [item.locationId, item])), [data]);
  const [toggled, setToggled] = useState<Record<string, boolean>>({});

  const isOpen = (id: string) => toggled[id] ?? locations.size <= OPEN_UP_TO;
  const inside = (id: string | null) => tree.childrenOf(id).filter(({ archived }) => !archived);
  const outlineOf = (id: string | null): Location[] =>
    sortedByName(inside(id), ({ name }) => name).flatMap((location) => [
      location,
      ...(isOpen(location.id) ? outlineOf(location.id) : []),
    ]);
  const branchOf = (id: string) =>
    inside(id).length > 0
      ? { open: isOpen(id), toggle: () => setToggled({ ...toggled, [id]: !isOpen(id) }) }
      : undefined;

  return (
    <ListScreen
      list="locations"
      title="Locations"
      subtitle="Book value today, with everything inside"
      icon="location-outline"
      purpose="Start with a site, then add its buildings and rooms inside it."
      outline={outlineOf(null)}
      onRefresh={refetch}
      renderEntry={(location, { edit, inOutline }) => (
        <LocationRow
          location={location}
          totals={totals && (totals.get(location.id) ?? NO_ASSETS)}
          indented={inOutline}
          branch={inOutline ? branchOf(location.id) : undefined}
          onEdit={edit}
        />
      )}
    />
  );
}

import { formatDay } from '@fam/domain/day';
import type { ImportPlan } from '@fam/domain/exchange/plan-import';
import { counted } from '@fam/domain/text';
import { View } from 'react-native';
import { FactGrid } from '@/components/kit/FactGrid';
import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/SectionCard';
import { useOrganization } from '@/context/organization';

const FIRST_ROWS = 3;
const MOST_NAMES = 200;

const listed = (label: string, names: string[]) =>
  names.length > 0 && {
    label,
    full: true,
    value:
      names.slice(0, MOST_NAMES).join(', ') +
      (names.length > MOST_NAMES ? ` and ${counted(names.length - MOST_NAMES, 'other')}` : ''),
  };

/** The first assets as they were read, and the names that the import would add to the lists. */
export function PlanPreview({ plan: { accepted, added, addedPaths } }: { plan: ImportPlan }) {
  const { money } = useOrganization();
  if (accepted.length === 0) return null;
  const namesOf = (entries: { name: string }[]) => entries.map(({ name }) => name);
  const newNames = [
    listed('New categories', namesOf(added.categories)),
    listed('New locations', addedPaths),
    listed('New departments', namesOf(added.departments)),
  ];
  return (
    <>
      <SectionCard title="First assets" icon="eye-outline" testID="first-assets">
        <View>
          {accepted.slice(0, FIRST_ROWS).map(({ row, asset }) => (
            <ListRow
              key={row.row}
              title={`${row.tag} · ${row.name}`}
              description={`${formatDay(row.purchaseDate)} · ${counted(asset.usefulLifeMonths, 'month')} · ${row.location}`}
              value={money(row.cost)}
            />
          ))}
        </View>
      </SectionCard>
      {newNames.some(Boolean) && (
        <SectionCard title="Will be added to your lists" icon="add-circle-outline">
          <FactGrid facts={newNames} />
        </SectionCard>
      )}
    </>
  );
}

import type { Breakdowns } from '@fam/domain/api/reports';
import { useState } from 'react';
import { Grid } from '@/components/kit/Grid';
import type { IconName } from '@/components/kit/Icon';
import { SectionCard } from '@/components/kit/SectionCard';
import { Segmented } from '@/components/kit/Segmented';
import { useWide } from '@/components/kit/useWide';
import { ShareBars } from './ShareBars';

interface Division {
  value: Exclude<keyof Breakdowns, 'asOf' | 'attention'>;
  label: string;
  glyph: IconName;
}

const DIVISIONS: Record<'value' | 'count', [Division, ...Division[]]> = {
  value: [
    { value: 'byCategory', label: 'Category', glyph: 'albums-outline' },
    { value: 'byLocation', label: 'Location', glyph: 'location-outline' },
    { value: 'byDepartment', label: 'Department', glyph: 'people-outline' },
  ],
  count: [
    { value: 'byCondition', label: 'Condition', glyph: 'pulse-outline' },
    { value: 'byAge', label: 'Age', glyph: 'hourglass-outline' },
  ],
};

/** Book value, or the count of assets, divided in several ways: side by side when wide, else one at a time. */
export function BreakdownCards({ breakdowns, by }: { breakdowns: Breakdowns; by: 'value' | 'count' }) {
  const divisions = DIVISIONS[by];
  const [chosen, setChosen] = useState(divisions[0].value);
  const wide = useWide();
  const measure = by === 'value' ? 'Value' : 'Assets';

  return (
    <Grid columns={1} wideColumns={divisions.length} gap={16}>
      {divisions
        .filter(({ value }) => wide || value === chosen)
        .map(({ value, label, glyph }) => (
          <SectionCard
            key={wide ? value : by}
            title={`${measure} by ${label.toLowerCase()}`}
            icon={glyph}
            testID={value}
            className="grow"
          >
            {!wide && (
              <Segmented label={`${measure} by`} options={divisions} value={chosen} onChange={setChosen} />
            )}
            <ShareBars key={value} shares={breakdowns[value]} by={by} />
          </SectionCard>
        ))}
    </Grid>
  );
}

import { formatDay } from '@fam/domain/day';
import type { Minor } from '@fam/domain/money';
import { fiscalYearLabel, type SchedulePeriod } from '@fam/domain/value/schedule';
import { ScrollView, View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';

const CHARACTER_WIDTH = 7.5;

/** Periods with their total. Long amounts scroll sideways rather than break. */
export function ScheduleTable({ periods, by }: { periods: SchedulePeriod[]; by: 'year' | 'month' }) {
  const { today, money } = useOrganization();
  const wide = useWide();
  const sumOf = (part: 'charge' | 'adjustments') => periods.reduce((sum, period) => sum + period[part], 0);
  const total = {
    opening: periods[0]?.opening ?? 0,
    charge: sumOf('charge'),
    adjustments: sumOf('adjustments'),
    closing: periods.at(-1)?.closing ?? 0,
  };
  const columns = [
    ...(wide ? ([['opening', 'Opening']] as const) : []),
    ['charge', 'Charge'] as const,
    ...(periods.some(({ adjustments }) => adjustments !== 0) ? ([['adjustments', 'Adjusted']] as const) : []),
    ['closing', 'Closing'] as const,
  ];
  const heading = { minWidth: by === 'year' ? 54 : 64 };
  const cell = { minWidth: money(total.opening).length * CHARACTER_WIDTH };

  const row = (label: string, amounts: Record<keyof typeof total, Minor>, box: string, strong: boolean) => (
    <View key={label} role="row" className={cn('flex-row items-center gap-1 px-2 py-2', box)}>
      <Text role="rowheader" style={heading} className="font-semibold text-[13px]">
        {label}
      </Text>
      {columns.map(([part]) => (
        <Text
          key={part}
          role="cell"
          numeric
          style={cell}
          className={cn('flex-1 text-right text-[13px]', strong && 'font-bold')}
        >
          {part === 'adjustments' && amounts[part] === 0 ? '—' : money(amounts[part])}
        </Text>
      ))}
    </View>
  );

  return (
    <ScrollView horizontal tabIndex={0} className="-mx-2" contentContainerClassName="grow">
      <View role="table" aria-label="Depreciation schedule" className="grow">
        <View role="row" className="flex-row gap-1 px-2 pb-1">
          <Text role="columnheader" variant="label" style={heading}>
            {by}
          </Text>
          {columns.map(([part, label]) => (
            <Text key={part} role="columnheader" variant="label" style={cell} className="flex-1 text-right">
              {label}
            </Text>
          ))}
        </View>
        {periods.map((period) => {
          const current = period.from <= today && today <= period.to;
          const label = by === 'year' ? fiscalYearLabel(period) : formatDay(period.from, 'MMM YYYY');
          return row(label, period, current ? 'rounded-lg bg-good-tint' : 'bg-card', current);
        })}
        {row('Total', total, 'mt-1 border-t border-line', true)}
      </View>
    </ScrollView>
  );
}

import type { Summary } from '@fam/domain/api/reports';
import { type Day, formatDay, monthEnd } from '@fam/domain/day';
import { currencyPrefix } from '@fam/domain/money';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from '@/components/charts/LineChart';
import type { Series } from '@/components/charts/plot';
import { Badge } from '@/components/kit/Badge';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';
import { FigureList } from '../FigureList';
import { movementsIn } from './trend-figures';

const KEYS = [
  { label: 'Book value', line: 'border-brand' },
  { label: 'Cost', line: 'border-quiet' },
  { label: 'Projected', line: 'border-dashed border-brand' },
];

export function TrendChart({ summary }: { summary: Summary }) {
  const { money, today, books } = useOrganization();
  const wide = useWide();
  const [touched, setTouched] = useState<Day>();
  const { points, dates, series } = useMemo(() => {
    const points = [...summary.trend, ...summary.projection];
    const dashedFrom = Math.max(0, points.filter(({ date }) => date <= today).length - 1);
    // Doubles only place the lines; every figure that is read comes from the exact text.
    const series: Series[] = [
      {
        label: 'Book value',
        area: true,
        dashedFrom,
        values: points.map(({ bookValue }) => Number(bookValue)),
      },
      { label: 'Cost', tone: 'quiet', dashedFrom, values: points.map(({ cost }) => Number(cost)) },
    ];
    return { points, series, dates: points.map(({ date }) => date) };
  }, [summary, today]);

  const marked = summary.trend.length - 1;
  const selected = touched && dates.includes(touched) ? dates.indexOf(touched) : marked;
  const [first, point] = [points[0], points[selected]];
  if (!first || !point) return null;

  const month =
    point.date === monthEnd(point.date)
      ? formatDay(point.date, 'MMMM YYYY')
      : formatDay(point.date, 'MMMM YYYY, [to the] Do');
  const description = `${formatDay(point.date)}${point.date > today ? ', projected' : ''}: book value ${money(point.bookValue)}, cost ${money(point.cost)}`;

  return (
    <View className="gap-3">
      <View className="flex-row items-start justify-between gap-3">
        <View className="shrink">
          <Text variant="label">{formatDay(point.date)}</Text>
          <Text variant="figure" testID="trend-value">
            {money(point.bookValue)}
          </Text>
          <Text variant="caption" numeric>
            of {money(point.cost)} cost
          </Text>
        </View>
        {point.date > today && <Badge tone="info" label="Projection" />}
      </View>
      <LineChart
        dates={dates}
        series={series}
        marked={marked}
        selected={selected}
        onSelect={(index) => setTouched(dates[index])}
        axisPrefix={currencyPrefix(books.currency)}
        height={wide ? 240 : 190}
        summary={`Book value by month, from ${money(first.bookValue)} on ${formatDay(first.date)} to ${money(summary.totalBookValue)} on ${formatDay(summary.asOf)}, then 12 months more`}
        describe={() => description}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {KEYS.map(({ label, line }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={cn('w-4 border', line)} />
            <Text variant="caption" className="text-[12px]">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View className="gap-2 rounded-xl border border-line bg-ground p-3">
        <Text variant="strong" className="text-[14px]">
          {month}
        </Text>
        <FigureList
          figures={movementsIn(points).map(({ name, label }) => ({ label, text: money(point[name]) }))}
        />
      </View>
    </View>
  );
}

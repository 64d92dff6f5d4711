import type { Asset } from '@fam/domain/assets/asset';
import { formatReading } from '@fam/domain/assets/usage';
import { formatDay } from '@fam/domain/day';
import { useMemo, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { FactGrid } from '@/components/kit/FactGrid';
import type { UsageLog } from '@/hooks/useAssetHistory';

/** The meter over time, from the readings loaded, and the average use. */
export function UsageOverview({ asset, log }: { asset: Asset; log: UsageLog }) {
  const { usageUnit: unit } = asset;
  const [chosenDate, setChosenDate] = useState<string>();
  const { points, ...chart } = useMemo(() => {
    const standing = log.items.filter(({ voidReason }) => voidReason === null).reverse();
    // Of several readings on one day, the last is drawn.
    const points = [...new Map(standing.map((entry) => [entry.date, entry])).values()];
    const values = points.map(({ reading }) => Number(reading));
    return {
      points,
      dates: points.map(({ date }) => date),
      series: [{ label: 'Reading', values, area: true }],
    };
  }, [log.items]);

  const chosen = points.find(({ date }) => date === chosenDate);
  const shown = chosen ?? points.at(-1);
  if (!shown) return null;
  const describe = (index: number) => {
    const point = points.at(index);
    return point ? `${formatReading(point.reading, unit)} on ${formatDay(point.date)}` : '';
  };

  return (
    <>
      <FactGrid
        facts={[
          { label: `On ${formatDay(shown.date)}`, value: formatReading(shown.reading, unit), numeric: true },
          { label: 'Average a month', value: log.average && formatReading(log.average, unit), numeric: true },
        ]}
      />
      {points.length > 1 && (
        <LineChart
          {...chart}
          marked={points.length - 1}
          selected={chosen ? points.indexOf(chosen) : null}
          onSelect={(index) => setChosenDate(chart.dates[index])}
          fromZero={false}
          height={150}
          summary={`Readings, from ${describe(0)} to ${describe(-1)}`}
          describe={describe}
        />
      )}
    </>
  );
}

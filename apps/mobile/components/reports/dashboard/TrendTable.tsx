import type { Summary } from '@fam/domain/api/reports';
import type { Grid, Line } from '@fam/domain/reports/grid';
import type { Column } from '@fam/domain/reports/table';
import { useOrganization } from '@/context/organization';
import { GridView } from '../report/GridView';
import { movementsIn } from './trend-figures';

/** The chart's figures, month by month. */
export function TrendTable({ summary }: { summary: Summary }) {
  const { today, books } = useOrganization();
  const points = [...summary.trend, ...summary.projection];
  const movements = movementsIn(points);
  const columns: Column[] = [
    { label: 'Date', type: 'date', role: 'title' },
    ...movements.map(({ label }): Column => ({ label, type: 'money' })),
    { label: 'Cost', type: 'money' },
    { label: 'Book value', type: 'money', role: 'figure' },
  ];
  const firstProjected = points.find(({ date }) => date > today);
  const lines = points.flatMap((point): Line[] => [
    ...(point === firstProjected ? [{ kind: 'heading' as const, label: 'Projection', cells: [] }] : []),
    {
      kind: 'row',
      cells: [point.date, ...movements.map(({ name }) => point[name]), point.cost, point.bookValue],
    },
  ]);
  const grid: Grid = { columns: columns.map((column, at) => ({ ...column, at })), lines };
  return <GridView label="Book value by month" grid={grid} currency={books.currency} />;
}

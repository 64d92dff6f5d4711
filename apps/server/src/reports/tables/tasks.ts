import { daysBetween } from '@fam/domain/day';
import { twelveMonthsEnding } from '@fam/domain/reports/periods';
import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import { completedTasks, overdueTasks, type TaskLine } from '../work-records';
import { identityColumns, recordLines, type WithAsset } from './record-lines';
import type { RecordsRequest } from './request';

type Line = WithAsset<TaskLine>;

const { text, date, count, money } = columnsFor<Line>();

const taskColumns = (request: RecordsRequest) => [
  ...identityColumns(request),
  text('Task', (line) => line.title),
  text('Kind', (line) => (line.kind === 'service' ? 'Service' : 'Maintenance')),
];

export function overdueTasksReport(request: RecordsRequest): Report<Line> {
  const { caller, period } = request;
  return {
    ...recordLines(request, overdueTasks(caller, period.to)),
    columns: [
      ...taskColumns(request),
      date('Due date', (line) => line.dueDate, { role: 'figure' }),
      count('Days overdue', (line) => daysBetween(line.dueDate, period.to)),
    ],
    headline: ({ rowCount }) => [countFigure('Overdue tasks', rowCount)],
  };
}

export function maintenanceCostReport(request: RecordsRequest): Report<Line> {
  const period = twelveMonthsEnding(request.period.to);
  const cost = money('Cost', (line) => line.cost ?? 0, { role: 'figure' });
  return {
    heading: { period },
    ...recordLines(request, completedTasks(request.caller, period)),
    columns: [...taskColumns(request), date('Completed', (line) => line.endedOn), cost],
    headline: (totals) => [
      totalFigure(totals, cost, 'Maintenance cost'),
      countFigure('Tasks completed', totals.rowCount),
    ],
  };
}

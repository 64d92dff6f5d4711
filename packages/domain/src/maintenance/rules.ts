import type { Asset } from '../assets/asset';
import { notActiveProblems, readOnlyProblems } from '../assets/status';
import { amountProblems, type Books, closedBooksProblems, pastDayProblems } from '../books';
import { addDays, type Day, EARLIEST_DAY } from '../day';
import { type Problem, problemIf } from '../refusal';
import type { Completion, OrderEdit } from './inputs';
import type { Task } from './records';

const wrongStateIf = (broken: boolean, message: string): Problem[] =>
  broken ? [{ field: 'status', code: 'wrong_state', message }] : [];

export const endedProblems = ({ status, title, endedOn }: Task): Problem[] =>
  wrongStateIf(
    status !== 'open',
    `"${title}" was already ${status === 'done' ? 'completed' : 'cancelled'} on ${endedOn}.`,
  );

/** Closed periods keep their count of overdue tasks, so a due date moves neither into one nor out of it. */
export function dueDateProblems(
  field: string,
  dueDate: Day | null | undefined,
  was: Pick<Task, 'dueDate'> | undefined,
  books: Books,
): Problem[] {
  if (dueDate === undefined || dueDate === was?.dueDate) return [];
  const closed = (day?: Day | null) => closedBooksProblems(field, day ? addDays(day, 1) : null, books);
  const wasOverdue = closed(was?.dueDate).map((problem) => ({
    ...problem,
    message: `${problem.message} The task was overdue then: complete it, or cancel it and schedule another.`,
  }));
  return wasOverdue.length > 0 ? wasOverdue : closed(dueDate);
}

export const taskProblems = (
  asset: Pick<Asset, 'status' | 'tag'>,
  { dueDate }: Pick<Task, 'dueDate'>,
  was: Task | undefined,
  books: Books,
): Problem[] => [...readOnlyProblems(asset), ...dueDateProblems('dueDate', dueDate, was, books)];

/** Checks a plan as it would stand. `was` is its open task before an edit. */
export const planProblems = (
  asset: Pick<Asset, 'status' | 'tag' | 'usageUnit'>,
  plan: Pick<Task, 'intervalDays' | 'intervalUsage' | 'dueDate' | 'threshold'>,
  was: Task | undefined,
  books: Books,
): Problem[] => [
  ...readOnlyProblems(asset),
  ...problemIf(
    (plan.intervalDays === null) === (plan.intervalUsage === null),
    'intervalDays',
    'Give one interval: in days or in usage.',
  ),
  ...problemIf(
    plan.intervalUsage !== null && asset.usageUnit === 'none',
    'intervalUsage',
    `${asset.tag} has no meter yet. Log a reading first, or repeat by days.`,
  ),
  ...problemIf(plan.dueDate === null && plan.threshold === null, 'nextDue', 'Due date is required.'),
  ...dueDateProblems('nextDue', plan.dueDate, was, books),
];

export const orderProblems = (
  asset: Pick<Asset, 'status' | 'tag'>,
  { estCost, scheduledDate }: OrderEdit,
  was: Task | undefined,
  books: Books,
): Problem[] => [
  ...readOnlyProblems(asset),
  ...amountProblems('estCost', 'Estimated cost', estCost, books),
  ...dueDateProblems('scheduledDate', scheduledDate, was, books),
];

export const startProblems = (task: Task, asset: Pick<Asset, 'status' | 'tag'>): Problem[] => [
  ...endedProblems(task),
  ...wrongStateIf(task.orderStatus === 'in_progress', `"${task.title}" has already started.`),
  ...notActiveProblems(asset),
];

/** A device may not hold the asset yet; the server then checks the date against its purchase. */
export function completionProblems(
  task: Task,
  { date, cost }: Pick<Completion, 'date' | 'cost'>,
  books: Books,
  asset: Pick<Asset, 'purchaseDate'> = { purchaseDate: EARLIEST_DAY },
): Problem[] {
  const day = date ?? books.today;
  return [
    ...endedProblems(task),
    ...pastDayProblems('date', 'Completion date', day, asset, books),
    ...closedBooksProblems('date', day, books),
    ...problemIf(task.kind === 'service' && cost === null, 'cost', 'Actual cost is required.'),
    ...amountProblems('cost', 'Cost', cost, books),
  ];
}

import { addDays, type Day } from '../day';
import { can, type Role } from '../roles';
import type { Task } from './records';

export const TASK_GROUPS = ['overdue', 'thisWeek', 'later'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

export const GROUP_LABELS: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  thisWeek: 'Due this week',
  later: 'Later',
};

/** Where a task that waits for a reading sorts: after every real day. */
export const WAITING: Day = '9999-12-31';

/** The last day of "Due this week". */
export const weekEnd = (today: Day) => addDays(today, 6);

export function groupOf({ dueDate }: Pick<Task, 'dueDate'>, today: Day): TaskGroup {
  if (dueDate === null) return 'later';
  if (dueDate < today) return 'overdue';
  return dueDate <= weekEnd(today) ? 'thisWeek' : 'later';
}

/** Open tasks are listed in the order of this text. */
export const dueOrder = ({ dueDate, id }: Pick<Task, 'dueDate' | 'id'>) => `${dueDate ?? WAITING} ${id}`;

export interface Worker {
  id: string;
  role: Role;
}

export const maySee = ({ id, role }: Worker, { assigneeId }: Pick<Task, 'assigneeId'>) =>
  can(role, 'allTasks') || (can(role, 'doTasks') && assigneeId === id);

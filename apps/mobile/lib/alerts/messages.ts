import { formatReading } from '@fam/domain/assets/usage';
import { type Day, daysBetween } from '@fam/domain/day';
import { alertTime } from '@fam/domain/maintenance/alerts';
import type { Task } from '@fam/domain/maintenance/records';
import { counted } from '@fam/domain/text';

export interface Alert {
  /** Scheduling an id again replaces the earlier alert. */
  id: string;
  taskId: string;
  title: string;
  body: string;
  /** Milliseconds since 1970; null for at once. */
  at: number | null;
}

/** `refused` may be asked again; `blocked` can be changed only in the phone's settings. */
export type AlertAccess = 'granted' | 'unasked' | 'refused' | 'blocked' | 'unsupported';

const about = (task: Task, when: string) => ({
  taskId: task.id,
  title: task.title,
  body: `${when}: ${task.assetTag} ${task.assetName}`,
});

export function dayAlert(task: Task, day: Day): Alert {
  const days = daysBetween(day, task.dueDate ?? day);
  const when = days === 0 ? 'Due today' : `Due in ${counted(days, 'day')}`;
  return { ...about(task, when), id: `${task.id}/${day}`, at: alertTime(day).getTime() };
}

export const thresholdAlert = (task: Task): Alert => ({
  ...about(task, `Due now, at ${formatReading(task.threshold ?? '', task.usageUnit)}`),
  id: `${task.id}/threshold`,
  at: null,
});

import { formatReading } from '@fam/domain/assets/usage';
import { type Day, daysBetween, formatDay } from '@fam/domain/day';
import { type TaskGroup, weekEnd } from '@fam/domain/maintenance/due';
import type { Task, TaskKind } from '@fam/domain/maintenance/records';
import { counted } from '@fam/domain/text';
import type { IconName } from '@/components/kit/Icon';
import type { Tone } from '@/components/kit/tones';

export const GROUP_TONES: Record<TaskGroup, Tone> = {
  overdue: 'danger',
  thisWeek: 'warning',
  later: 'neutral',
};

export const KIND_ICONS: Record<TaskKind, IconName> = {
  maintenance: 'build-outline',
  service: 'construct-outline',
};

export function dueText({ dueDate, threshold, usageUnit }: Task, today: Day): string {
  if (dueDate === null) return `Due at ${formatReading(threshold ?? '', usageUnit)}`;
  const days = daysBetween(today, dueDate);
  if (days < 0) return `${counted(-days, 'day')} overdue`;
  if (dueDate > weekEnd(today)) return `Due ${formatDay(dueDate)}`;
  return ['Due today', 'Due tomorrow'][days] ?? `Due in ${days} days`;
}

/** How a plan repeats; null for a task that has no plan. */
export function repeatText({ intervalDays, intervalUsage, usageUnit }: Task): string | null {
  if (intervalDays !== null) return `Every ${counted(intervalDays, 'day')}`;
  return intervalUsage && `Every ${formatReading(intervalUsage, usageUnit)}`;
}

import { addDays, type Day } from '../day';
import { type Minor, toMinor } from '../money';
import type { Task } from './records';

export type Dated = Pick<Task, 'dueDate' | 'endedOn' | 'cost'>;

/** Summed over all days up to a date, `overdue` is the number of tasks overdue on that date. */
export interface TaskMovement {
  day: Day;
  overdue: number;
  cost: Minor;
}

/** A task is overdue from the day after its due date until the day before it ends, and costs on the day it is done. */
export function taskMovements({ dueDate, endedOn, cost }: Dated, currency: string): TaskMovement[] {
  const firstLate = dueDate && addDays(dueDate, 1);
  const everLate = firstLate !== null && (endedOn === null || endedOn > firstLate);
  const paid = cost === null ? 0 : toMinor(cost, currency);
  return [
    ...(everLate ? [{ day: firstLate, overdue: 1, cost: 0 }] : []),
    ...(endedOn && (everLate || paid) ? [{ day: endedOn, overdue: everLate ? -1 : 0, cost: paid }] : []),
  ];
}

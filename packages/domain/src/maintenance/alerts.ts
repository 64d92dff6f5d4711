import moment from 'moment';
import { addDays, type Day } from '../day';
import { dueOrder, maySee, type Worker } from './due';
import type { Task } from './records';

const ALERT_HOUR = 9;

/** iOS keeps the soonest 64 scheduled notifications and drops the rest. */
export const ALERT_WINDOW = 64;

type Timing = Pick<Task, 'status' | 'dueDate' | 'leadDays'>;

/** A person is alerted to their own tasks and, if they see all tasks, to those that nobody has. */
export const alertsReach = (worker: Worker, task: Pick<Task, 'assigneeId'>) =>
  maySee(worker, task) && (task.assigneeId === null || task.assigneeId === worker.id);

/** The lead day and the due date, once each. */
export const alertDays = ({ status, dueDate, leadDays }: Timing): Day[] =>
  status !== 'open' || dueDate === null ? [] : [...new Set([addDays(dueDate, -leadDays), dueDate])];

/** 09:00 on that day by the device's clock, whatever its offset from UTC is by then. */
export const alertTime = (day: Day): Date => moment(day).hour(ALERT_HOUR).toDate();

/** The first day whose alert time is still to come on the device's clock. */
export const firstAlertDay = (now: Date): Day =>
  moment(now)
    .add(now.getHours() < ALERT_HOUR ? 0 : 1, 'days')
    .format('YYYY-MM-DD');

export const nextAlertDay = (task: Timing, from: Day) => alertDays(task).find((day) => day >= from) ?? null;

/** The soonest alerts from a day on, as many as a phone holds. */
export const alertWindow = <T extends Timing>(tasks: readonly T[], from: Day): { task: T; day: Day }[] =>
  tasks
    .flatMap((task) => alertDays(task).map((day) => ({ task, day })))
    .filter(({ day }) => day >= from)
    .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day))
    .slice(0, ALERT_WINDOW);

/** How many of the usage tasks that have fallen due a device keeps track of. */
export const FALLEN_DUE_WINDOW = 40;

/** The latest usage tasks whose threshold a reading has reached. Each is announced at once. */
export const fallenDue = (tasks: readonly Task[]) =>
  tasks
    .filter(({ status, threshold, dueDate }) => status === 'open' && threshold !== null && dueDate !== null)
    .sort((a, b) => (dueOrder(a) < dueOrder(b) ? 1 : -1))
    .slice(0, FALLEN_DUE_WINDOW);

import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays } from '../day';
import { ALERT_WINDOW, alertDays, alertsReach, alertTime, alertWindow, firstAlertDay } from './alerts';
import { groupOf } from './due';
import { taskMovements } from './movements';

const open = (dueDate: string | null, leadDays = 0) => ({ status: 'open' as const, dueDate, leadDays });
const day = fc.integer({ min: 0, max: 40 }).map((days) => addDays('2026-10-01', days));

afterEach(() => vi.unstubAllEnvs());

test('"Due this week" is today and the six days after', () => {
  const groups = ['2026-12-28', '2026-12-29', '2027-01-04', '2027-01-05', null].map((dueDate) =>
    groupOf({ dueDate }, '2026-12-29'),
  );
  expect(groups).toEqual(['overdue', 'thisWeek', 'thisWeek', 'later', 'later']);
});

test('alerts stay at 09:00 in New York on both sides of the clock change', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const times = (task) => alertDays(task).map((day) => alertTime(day).toISOString());
  expect(times(open('2026-11-19', 3))).toEqual(['2026-11-16T14:00:00.000Z', '2026-11-19T14:00:00.000Z']);
  expect(times(open('2026-11-01', 1))).toEqual(['2026-10-31T13:00:00.000Z', '2026-11-01T14:00:00.000Z']);
  expect(firstAlertDay(new Date('2026-11-01T13:59:59Z'))).toBe('2026-11-01');
  expect(firstAlertDay(new Date('2026-11-01T14:00:00Z'))).toBe('2026-11-02');
});

test('a task alerts once with no lead days, and not at all while it waits or after it ends', () => {
  expect(alertDays(open('2026-11-19'))).toEqual(['2026-11-19']);
  expect(alertDays(open(null, 3))).toEqual([]);
  expect(alertDays({ ...open('2026-11-19'), status: 'done' })).toEqual([]);
});

test('alerts reach the assignee, and managers when there is none', () => {
  const reached = (role) =>
    ['me', 'other', null].map((assigneeId) => alertsReach({ id: 'me', role }, { assigneeId }));
  expect(reached('manager')).toEqual([true, false, true]);
  expect(reached('technician')).toEqual([true, false, false]);
  expect(reached('viewer')).toEqual([false, false, false]);
});

test('the window holds the soonest alerts that fit on a phone', () => {
  const tasks = fc.array(
    fc.tuple(day, fc.nat(10)).map(([due, lead]) => open(due, lead)),
    { maxLength: 80, size: 'max' },
  );
  fc.assert(
    fc.property(tasks, day, (tasks, from) => {
      const coming = tasks
        .flatMap(alertDays)
        .filter((day) => day >= from)
        .sort();
      expect(alertWindow(tasks, from).map(({ day }) => day)).toEqual(coming.slice(0, ALERT_WINDOW));
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('movements up to a day say whether the task was overdue on it, and what it had cost', () => {
  fc.assert(
    fc.property(fc.option(day), fc.option(day), day, (dueDate, endedOn, asOf) => {
      const movements = taskMovements({ dueDate, endedOn, cost: endedOn && '1.25' }, 'USD').filter(
        ({ day }) => day <= asOf,
      );
      const ended = endedOn !== null && endedOn <= asOf;
      expect(movements.reduce((sum, { overdue }) => sum + overdue, 0)).toBe(
        Number(dueDate !== null && dueDate < asOf && !ended),
      );
      expect(movements.reduce((sum, { cost }) => sum + cost, 0)).toBe(ended ? 125 : 0);
    }),
    { seed: 6, numRuns: 1_000 },
  );
});

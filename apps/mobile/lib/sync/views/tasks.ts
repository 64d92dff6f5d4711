import { countTasks, getTask, listAlertTasks, listTasks, serviceHistory } from '@fam/domain/api/tasks';
import { alertsReach } from '@fam/domain/maintenance/alerts';
import { dueOrder, groupOf, maySee } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import { countTasksByDay, findTasks, selectAlertTasks, selectTasks } from '../../store/tasks';
import type { Known } from '../known';
import { type Listing, listOverlay } from './list-overlay';
import { localPage, recordOverlay, view } from './view';

export const openTaskListing = ({ member }: Known, matches: (task: Task) => boolean): Listing<'task'> => ({
  kind: 'task',
  matches: (task) => task.status === 'open' && maySee(member, task) && matches(task),
  placeOf: (task) => [dueOrder(task)],
});

export const TASK_VIEWS = [
  view(getTask, {
    local: async ({ params }, { database }) => (await findTasks(database, 'id', params.id))[0],
    overlay: recordOverlay('task'),
  }),

  view(listTasks, {
    local: async ({ query: { assetId, limit } }, { database }, after: Task | undefined) =>
      localPage(await selectTasks(database, assetId, after, limit + 1), limit),
    overlay: (pages, { query: { assetId } }, known) =>
      listOverlay(
        pages,
        known.changes,
        openTaskListing(known, (task) => !assetId || task.assetId === assetId),
      ),
  }),

  view(listAlertTasks, {
    local: async ({ query }, { database, member, books }) => ({
      items: await selectAlertTasks(database, member.id, query.from ?? books.today),
    }),
    overlay: (pages, _, known) =>
      listOverlay(
        pages,
        known.changes,
        openTaskListing(known, (task) => alertsReach(known.member, task)),
      ),
  }),

  view(countTasks, {
    async local(_, known) {
      const { database, changes, copy, books } = known;
      const counts = { overdue: 0, thisWeek: 0, later: 0 };
      const changedIds = changes.keysSince('task', copy.asOf);
      for (const day of await countTasksByDay(database, changedIds))
        counts[groupOf(day, books.today)] += day.count;
      for (const id of changedIds)
        for (const task of await known.openTasks('id', id)) counts[groupOf(task, books.today)]++;
      return counts;
    },
  }),

  view(serviceHistory, {
    overlay: (pages, { params }, { changes }) =>
      // A line of the history is a task with fewer fields, and only a changed one is asked for the others.
      listOverlay(pages as Parameters<typeof listOverlay<'task'>>[0], changes, {
        kind: 'task',
        matches: ({ status, assetId }) => status === 'done' && assetId === params.id,
        placeOf: ({ endedOn, id }) => [endedOn ?? '', id],
        descending: true,
      }),
  }),
];

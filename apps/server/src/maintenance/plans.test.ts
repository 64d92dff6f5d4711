import { voidReading } from '@fam/domain/api/assets';
import { createPlan, editPlan, listPlans, stopPlan } from '@fam/domain/api/plans';
import { completeTask } from '@fam/domain/api/tasks';
import { alertDays } from '@fam/domain/maintenance/alerts';
import { beforeEach, describe, expect, test } from 'vitest';
import { closeBooks } from '../testing/books';
import { describeServer } from '../testing/engines';
import { TODAY, type Workshop, workshop } from './testing/work';

describeServer('maintenance plans', (server) => {
  let shop: Workshop;
  beforeEach(async () => void (shop = await workshop(server)));
  const edit = (plan, body) => shop.manager.attempt(editPlan, { params: plan, body });

  test('a 30-day plan completed late on 2026-10-20 in New York is next due 11-19, across the clock change', async () => {
    shop = await workshop(server, { timeZone: 'America/New_York' });
    const plan = await shop.plan({ nextDue: '2026-10-15' });
    server.setClock('2026-10-21T03:30:00Z');
    const { endedOn, next } = await shop.complete(plan.taskId);
    expect([endedOn, next.dueDate]).toEqual(['2026-10-20', '2026-11-19']);
    expect(alertDays(next)).toEqual(['2026-11-16', '2026-11-19']);
    expect(await shop.openTasks()).toEqual([next]);
  });

  test('a completion records its cost, notes and condition, and counts from its own date', async () => {
    const plan = await shop.plan();
    const work = { date: '2026-10-17', cost: '80.5', conditionAfter: 'fair', notes: 'Filter was clogged.' };
    const { next, ...done } = await shop.complete(plan.taskId, work);
    expect(done).toMatchObject({
      status: 'done',
      endedOn: '2026-10-17',
      cost: '80.50',
      completedBy: shop.manager.member.id,
    });
    expect(await shop.task(done.id)).toEqual(done);
    expect(next).toMatchObject({ dueDate: '2026-11-16', cost: null, notes: '', completedAt: null });
    expect((await shop.readAsset(shop.asset.id)).condition).toBe('fair');
    expect(await shop.events()).toMatchObject([
      { type: 'maintenance.planned', after: { title: 'Change oil', intervalDays: 30 } },
      { type: 'maintenance.completed', after: { cost: '80.50', notes: work.notes, nextDue: '2026-11-16' } },
      { type: 'condition.recorded', after: { condition: 'fair', source: 'task' } },
    ]);
  });

  test('of two simultaneous completions one wins, and one next task follows', async () => {
    const params = { id: (await shop.plan()).taskId };
    const answers = await Promise.all(
      [shop.manager, shop.admin].map((who) => who.attempt(completeTask, { params, body: { cost: '10' } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409).body).toMatchObject({
      code: 'wrong_state',
      message: `"Change oil" was already completed on ${TODAY}.`,
    });
    expect(await shop.openTasks()).toHaveLength(1);
  });

  test('a completion is refused when its date or cost is wrong, or the books are closed on that day', async () => {
    const params = { id: (await shop.plan()).taskId };
    await closeBooks(server, shop, '2026-09-30');
    const refusal = async (body) => (await shop.manager.attempt(completeTask, { params, body })).body;
    expect(await refusal({ date: '2026-10-21' })).toMatchObject({ code: 'invalid', field: 'date' });
    expect(await refusal({ date: '2023-01-01' })).toMatchObject({
      message: expect.stringContaining('purchase'),
    });
    expect(await refusal({ cost: '1.005' })).toMatchObject({ field: 'cost' });
    expect(await refusal({ date: '2026-09-30', cost: '5' })).toMatchObject({
      code: 'books_closed',
      message: expect.stringContaining('2026-09-30'),
    });
    expect((await shop.complete(params.id, { date: '2026-10-01', cost: '5' })).status).toBe('done');
  });

  test('a plan needs one interval, a meter for usage, an assignee who does tasks and an open period', async () => {
    const unmetered = await shop.addAsset();
    await closeBooks(server, shop, '2026-09-30');
    for (const [fields, field] of [
      [{ intervalDays: null }, 'intervalDays'],
      [{ intervalUsage: 250 }, 'intervalDays'],
      [{ intervalDays: null, intervalUsage: 0 }, 'intervalUsage'],
      [{ intervalDays: null, intervalUsage: 250, assetId: unmetered.id }, 'intervalUsage'],
      [{ assigneeId: shop.viewer.member.id }, 'assigneeId'],
      [{ nextDue: '2026-09-29' }, 'nextDue'],
    ])
      expect((await shop.manager.attempt(createPlan, { body: shop.planBody(fields) })).body.field).toBe(
        field,
      );
    expect(await shop.openTasks()).toEqual([]);
  });

  test("ids from the caller never replace another organization's plan or task", async () => {
    const theirs = await shop.plan();
    const other = await workshop(server);
    for (const ids of [{ id: theirs.id }, { taskId: theirs.taskId }])
      expect((await other.manager.attempt(createPlan, { body: other.planBody(ids) })).status).toBe(409);
    const params = { id: (await other.plan()).taskId };
    expect(
      (await other.manager.attempt(completeTask, { params, body: { nextTaskId: theirs.taskId } })).status,
    ).toBe(409);
    expect(await shop.openTasks()).toMatchObject([{ id: theirs.taskId, assetId: shop.asset.id }]);
  });

  test('an edit moves the open task and records only what changed', async () => {
    const plan = await shop.plan();
    await edit(plan, { nextDue: '2026-12-01', assigneeId: shop.technician.member.id, leadDays: 3 });
    await edit(plan, { title: 'Change oil' });
    expect(await shop.openTasks()).toMatchObject([
      { id: plan.taskId, dueDate: '2026-12-01', intervalDays: 30 },
    ]);
    const [, edited, ...rest] = await shop.events();
    expect(edited.before).toEqual({ nextDue: TODAY, assigneeId: null, assignee: null });
    expect(edited.after).toMatchObject({ nextDue: '2026-12-01', assignee: shop.technician.email });
    expect(rest).toEqual([]);
  });

  test('stopping a plan cancels its task, once', async () => {
    const [plan, other] = [await shop.plan(), await shop.plan({ title: 'Grease' })];
    const stopped = await shop.manager.call(stopPlan, { params: plan, body: {} });
    expect(stopped).toMatchObject({ active: false, nextDue: null, taskId: null });
    expect(await shop.task(plan.taskId)).toMatchObject({ status: 'cancelled', endedOn: TODAY });
    expect((await edit(plan, { leadDays: 1 })).body.code).toBe('wrong_state');
    expect((await shop.manager.call(listPlans, { query: { assetId: shop.asset.id } })).items).toEqual([
      stopped,
      other,
    ]);
  });

  describe('by usage', () => {
    async function lastDoneAt(reading: number) {
      const entry = await shop.read(reading);
      const plan = await shop.plan({ intervalDays: null, intervalUsage: 250 });
      return { plan, entry, task: (await shop.complete(plan.taskId)).next };
    }
    const voidEntry = (entry) =>
      shop.manager.call(voidReading, {
        params: { id: shop.asset.id, entryId: entry.id },
        body: { reason: 'Typo' },
      });

    test('a 250-hour plan last done at 1,000 is not due at 1,249 and is due at 1,250', async () => {
      const { task } = await lastDoneAt(1000);
      await shop.read(1249);
      expect(await shop.task(task.id)).toMatchObject({ dueDate: null, threshold: '1250' });
      await shop.read(1250);
      expect(await shop.task(task.id)).toMatchObject({ dueDate: TODAY, threshold: '1250' });
      server.setClock('2026-10-25T12:00:00Z');
      await shop.read(1300, '2026-10-25');
      expect((await shop.task(task.id)).dueDate).toBe(TODAY);
    });

    test('voiding the reading that made it due makes it wait again', async () => {
      const { task } = await lastDoneAt(1000);
      await voidEntry(await shop.read(11000));
      expect(await shop.task(task.id)).toEqual(task);
    });

    test('voiding the reading that it counted from brings the threshold back', async () => {
      await shop.read(990);
      const { task, entry } = await lastDoneAt(10000);
      await voidEntry(entry);
      expect((await shop.task(task.id)).threshold).toBe('1240');
    });

    test('a completion that arrives late counts from the reading of its day', async () => {
      const plan = await shop.plan({ intervalDays: null, intervalUsage: 250 });
      await shop.read(1000, '2026-10-01');
      await shop.read(1300, '2026-10-19');
      expect((await shop.complete(plan.taskId, { date: '2026-10-02' })).next).toMatchObject({
        threshold: '1250',
        dueDate: TODAY,
      });
    });

    test('a new interval moves the threshold, and days need a due date', async () => {
      const { plan, task } = await lastDoneAt(1000);
      await shop.read(1100);
      await edit(plan, { intervalUsage: '100' });
      expect(await shop.task(task.id)).toMatchObject({ threshold: '1100', dueDate: TODAY });
      await edit(plan, { intervalUsage: '500.5' });
      expect(await shop.task(task.id)).toMatchObject({ threshold: '1500.5', dueDate: null });
      expect((await edit(plan, { intervalDays: 7 })).body.field).toBe('nextDue');
      await edit(plan, { intervalDays: 7, nextDue: '2026-11-01' });
      expect(await shop.task(task.id)).toMatchObject({
        threshold: null,
        intervalUsage: null,
        dueDate: '2026-11-01',
      });
    });
  });
});

import { describeEvent } from '@fam/domain/activity/describe';
import { voidReading } from '@fam/domain/api/assets';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { changeMember, removeMember } from '@fam/domain/api/members';
import { createPlan, editPlan, listPlans, stopPlan } from '@fam/domain/api/plans';
import { completeOrder, editOrder, getOrder, startOrder } from '@fam/domain/api/service-orders';
import * as api from '@fam/domain/api/tasks';
import { addDays } from '@fam/domain/day';
import { alertWindow } from '@fam/domain/maintenance/alerts';
import { beforeEach, expect, test } from 'vitest';
import { closeBooks } from '../testing/books';
import { describeServer } from '../testing/engines';
import { taskTotals } from './task-totals';
import { TODAY, type Workshop, workshop } from './testing/work';

describeServer('tasks', (server) => {
  let shop: Workshop;
  beforeEach(async () => void (shop = await workshop(server)));

  async function allPages(endpoint, input) {
    const items = [];
    let cursor;
    do {
      const page = await shop.manager.call(endpoint, { ...input, query: { limit: 2, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  test('open tasks page by due date, those waiting for a reading last, and are counted by group', async () => {
    for (let waiting = 0; waiting < 3; waiting++)
      await shop.complete((await shop.plan({ intervalDays: null, intervalUsage: 5 })).taskId);
    for (const days of [7, 0, -1, 6, 0]) await shop.plan({ nextDue: addDays(TODAY, days) });
    const dueDates = (await allPages(api.listTasks, {})).map(({ dueDate }) => dueDate);
    expect(dueDates).toEqual(['2026-10-19', TODAY, TODAY, '2026-10-26', '2026-10-27', null, null, null]);
    expect(await shop.manager.call(api.countTasks)).toEqual({ overdue: 1, thisWeek: 3, later: 4 });
  });

  test('a task of no plan is edited, completed or cancelled, and nothing follows it', async () => {
    const { manager, technician } = shop;
    const body = { assetId: shop.asset.id, title: 'Fit a guard', dueDate: '2026-10-01' };
    const [task, spare] = [
      await manager.call(api.createTask, { body }),
      await manager.call(api.createTask, { body }),
    ];
    expect(await shop.task(task.id)).toEqual({ ...task, ...body, kind: 'maintenance', planId: null });
    await manager.call(api.editTask, { params: task, body: { assigneeId: technician.member.id } });
    await manager.call(api.cancelTask, { params: spare, body: {} });
    expect(await technician.call(api.completeTask, { params: task, body: { cost: '40' } })).toMatchObject({
      status: 'done',
      next: null,
    });
    expect(await shop.openTasks()).toEqual([]);
    expect((await manager.attempt(api.editTask, { params: task, body: { title: 'Late' } })).status).toBe(409);
    expect(
      (await shop.events()).map(
        (event) => describeEvent(event, { currency: 'USD', withSubject: false }).sentence,
      ),
    ).toEqual([
      'Planned maintenance',
      'Planned maintenance',
      'Changed a maintenance task',
      'Stopped a maintenance task',
      'Completed maintenance',
    ]);
    expect(await taskTotals(server.db, shop.org.id, '2026-01-01', '2026-10-19')).toEqual({
      overdue: 2,
      cost: 0n,
    });
    expect(await taskTotals(server.db, shop.org.id, '2026-01-01', TODAY)).toEqual({
      overdue: 0,
      cost: 4000n,
    });
  });

  test('editing a task edits its plan or order', async () => {
    const [plan, order] = [await shop.plan(), await shop.order()];
    const body = { title: 'Later', dueDate: '2026-12-01' };
    for (const { taskId } of [plan, order])
      await shop.manager.call(api.editTask, { params: { id: taskId }, body });
    expect((await shop.manager.call(listPlans, { query: { assetId: shop.asset.id } })).items).toEqual([
      { ...plan, title: 'Later', nextDue: '2026-12-01' },
    ]);
    expect(await shop.manager.call(getOrder, { params: order })).toEqual({
      ...order,
      description: 'Later',
      scheduledDate: '2026-12-01',
    });
  });

  test('a task that was overdue in closed books keeps its due date', async () => {
    const plan = await shop.plan({ nextDue: '2026-09-01' });
    const order = await shop.order({ scheduledDate: '2026-09-01' });
    await shop.complete((await shop.plan({ intervalDays: null, intervalUsage: 5 })).taskId);
    const typo = await shop.read(5000);
    server.setClock('2026-11-05T12:00:00Z');
    await closeBooks(server, shop, '2026-10-31');
    for (const [endpoint, params, body] of [
      [editPlan, plan, { nextDue: '2026-12-01' }],
      [editOrder, order, { scheduledDate: '2026-12-01' }],
      [api.editTask, { id: plan.taskId }, { dueDate: '2026-12-01' }],
    ])
      expect((await shop.manager.attempt(endpoint, { params, body })).body).toMatchObject({
        code: 'books_closed',
        message: expect.stringContaining('2026-10-31'),
      });
    await shop.manager.call(voidReading, {
      params: { id: shop.asset.id, entryId: typo.id },
      body: { reason: 'Typo' },
    });
    await shop.manager.call(editPlan, { params: plan, body: { title: 'Renamed' } });
    await shop.manager.call(stopPlan, { params: plan, body: {} });
    expect((await taskTotals(server.db, shop.org.id, '2026-01-01', '2026-10-31')).overdue).toBe(3);
  });

  test('a technician sees and completes only their own, on every route', async () => {
    const { technician } = shop;
    const colleague = await shop.addMember('technician', 'colleague');
    const own = await shop.plan({ assigneeId: technician.member.id });
    for (const assigneeId of [colleague.member.id, null]) {
      const task = { id: (await shop.plan({ assigneeId })).taskId };
      const order = await shop.order({ assigneeId });
      for (const [endpoint, params, body] of [
        [api.getTask, task],
        [api.completeTask, task, {}],
        [api.completeTask, { id: order.taskId }, { cost: '1' }],
        [getOrder, order],
        [startOrder, order, {}],
        [completeOrder, order, { actualCost: '1' }],
      ])
        expect((await technician.attempt(endpoint, { params, body })).status).toBe(403);
    }
    const query = { assetId: shop.asset.id };
    for (const [endpoint, input] of [[api.listTasks], [api.listTasks, { query }], [api.listAlertTasks]])
      expect((await technician.call(endpoint, input)).items).toMatchObject([{ id: own.taskId }]);
    expect(await technician.call(api.countTasks)).toEqual({ overdue: 0, thisWeek: 1, later: 0 });
    expect((await technician.attempt(listPlans, { query })).status).toBe(403);
    expect((await shop.viewer.attempt(api.listTasks)).status).toBe(403);
    const { next } = await technician.call(api.completeTask, { params: { id: own.taskId }, body: {} });
    expect(next.assigneeId).toBe(technician.member.id);
  });

  test("alerts cover one's own and unassigned tasks, soonest first, however early a lead day is", async () => {
    await shop.plan({ assigneeId: shop.technician.member.id });
    await shop.complete(
      (await shop.plan({ title: 'By meter', intervalDays: null, intervalUsage: 5 })).taskId,
    );
    await shop.read(5);
    await shop.plan({
      title: 'Long lead',
      nextDue: addDays(TODAY, 300),
      leadDays: 295,
      assigneeId: shop.manager.member.id,
    });
    for (let day = 1; day <= 66; day++) await shop.plan({ nextDue: addDays(TODAY, day), leadDays: 0 });

    const from = addDays(TODAY, 1);
    const { items } = await shop.manager.call(api.listAlertTasks, { query: { from } });
    const theirs = (await shop.openTasks({ limit: 100 })).filter(
      (task) => task.assigneeId !== shop.technician.member.id,
    );
    const alerts = (tasks) =>
      alertWindow<any>(tasks, from)
        .map(({ task, day }) => `${day} ${task.id}`)
        .sort();
    expect(alerts(items)).toEqual(alerts(theirs));
    expect(items).toHaveLength(65);
    expect(items.map(({ title }) => title)).toEqual(expect.arrayContaining(['Long lead', 'By meter']));
  });

  test('the service history holds all work done, latest first, and a viewer may read it', async () => {
    let { taskId } = await shop.plan();
    for (const [date, notes] of [
      ['2026-08-01', 'a'],
      [TODAY, 'c'],
      [TODAY, 'd'],
    ])
      taskId = (await shop.complete(taskId, { date, notes })).next.id;
    await shop.complete((await shop.order()).taskId, { date: '2026-09-01', cost: '450', notes: 'b' });
    expect((await allPages(api.serviceHistory, { params: shop.asset })).map(({ notes }) => notes)).toEqual([
      'd',
      'c',
      'b',
      'a',
    ]);
    const { items } = await shop.viewer.call(api.serviceHistory, { params: shop.asset });
    expect(items[2]).toMatchObject({ title: 'Overhaul', providerId: shop.provider.id, cost: '450.00' });
  });

  test('the daily totals give the overdue count and the cost of any past day', async () => {
    const late = await shop.plan({ nextDue: '2026-10-01', intervalDays: 5 });
    await shop.complete(late.taskId, { date: '2026-10-10', cost: '100' });
    await shop.manager.call(stopPlan, { params: await shop.plan({ nextDue: '2026-10-05' }), body: {} });
    await shop.manager.call(editPlan, {
      params: await shop.plan({ nextDue: '2026-09-01' }),
      body: { nextDue: '2026-12-01' },
    });
    await shop.complete((await shop.order()).taskId, { cost: '0.25' });

    const on = (to, from = '2026-01-01') => taskTotals(server.db, shop.org.id, from, to);
    const days = ['01', '02', '06', '09', '10', '16', '20'].map((day) => `2026-10-${day}`);
    const totals = await Promise.all(days.map((day) => on(day)));
    expect(totals.map(({ overdue }) => overdue)).toEqual([0, 1, 2, 2, 1, 2, 1]);
    expect(totals.map(({ cost }) => Number(cost))).toEqual([0, 0, 0, 0, 10000, 10000, 10025]);
    expect((await on(TODAY, '2026-10-11')).cost).toBe(25n);
  });

  test('disposal ends plans, cancels tasks and orders, and admits no new ones', async () => {
    const [plan, order] = [await shop.plan(), await shop.order()];
    const body = { assetId: shop.asset.id, version: 1, method: 'sale', date: TODAY, recoveredAmount: '1' };
    await shop.admin.call(approveDisposal, {
      params: await shop.manager.call(requestDisposal, { body }),
      body: {},
    });
    expect(await shop.openTasks()).toEqual([]);
    expect((await shop.manager.call(getOrder, { params: order })).status).toBe('cancelled');
    expect((await shop.manager.call(listPlans, { query: { assetId: shop.asset.id } })).items).toMatchObject([
      { id: plan.id, active: false },
    ]);
    expect((await shop.manager.attempt(createPlan, { body: shop.planBody() })).body.code).toBe('wrong_state');
  });

  test.each([
    ['removed', removeMember, undefined],
    ['made a viewer', changeMember, { role: 'viewer' }],
  ])('the work of a member who is %s becomes unassigned', async (_, endpoint, body) => {
    const assigneeId = shop.technician.member.id;
    const plan = await shop.plan({ assigneeId });
    await shop.order({ assigneeId });
    await shop.admin.call(endpoint, { params: { id: assigneeId }, body });
    expect((await shop.manager.call(api.listAlertTasks)).items).toMatchObject([
      { assigneeId: null },
      { assigneeId: null },
    ]);
    expect((await shop.complete(plan.taskId)).next.assigneeId).toBeNull();
  });
});

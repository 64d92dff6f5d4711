import { editProvider } from '@fam/domain/api/references';
import * as api from '@fam/domain/api/service-orders';
import { completeTask } from '@fam/domain/api/tasks';
import { requestTransfer } from '@fam/domain/api/transfers';
import { beforeEach, expect, test } from 'vitest';
import { TODAY, type Workshop, workshop } from '../maintenance/testing/work';
import { describeServer } from '../testing/engines';

describeServer('service orders', (server) => {
  let shop: Workshop;
  beforeEach(async () => void (shop = await workshop(server)));
  const act = (endpoint, order, body = {}) => shop.manager.attempt(endpoint, { params: order, body });
  const assetStatus = async () => (await shop.readAsset(shop.asset.id)).status;

  test('its assignee starts and completes it, and the asset is in service in between', async () => {
    const order = await shop.order({ assigneeId: shop.technician.member.id });
    expect([order.status, order.estCost, await assetStatus()]).toEqual(['scheduled', '500.00', 'active']);
    await shop.technician.call(api.startOrder, { params: order, body: {} });
    expect(await assetStatus()).toBe('in_service');
    const done = await shop.technician.call(api.completeOrder, {
      params: order,
      body: { actualCost: '612.4' },
    });
    expect(done).toMatchObject({ status: 'completed', actualCost: '612.40' });
    expect(await shop.task(order.taskId)).toMatchObject({ status: 'done', cost: '612.40', endedOn: TODAY });
    expect(await assetStatus()).toBe('active');
    expect(await shop.events()).toMatchObject([
      { type: 'service.scheduled', after: { provider: 'Fixit', assignee: shop.technician.email } },
      { type: 'service.started' },
      { type: 'service.completed', after: { actualCost: '612.40' } },
    ]);
  });

  test('completing its task completes it, and needs the actual cost', async () => {
    const order = await shop.order();
    expect((await act(completeTask, { id: order.taskId })).body.field).toBe('cost');
    expect((await shop.complete(order.taskId, { cost: '0' })).next).toBeNull();
    expect(await shop.manager.call(api.getOrder, { params: order })).toMatchObject({
      status: 'completed',
      actualCost: '0.00',
    });
    for (const endpoint of [api.startOrder, api.cancelOrder, api.editOrder])
      expect((await act(endpoint, order)).body.code).toBe('wrong_state');
  });

  test('only the order that put the asset in service returns it', async () => {
    const [first, second, third] = [await shop.order(), await shop.order(), await shop.order()];
    await act(api.startOrder, first);
    expect((await act(api.startOrder, first)).body.message).toContain('already started');
    expect((await act(api.startOrder, second)).body.message).toContain('is in service');
    await act(api.cancelOrder, second);
    await act(api.completeOrder, third, { actualCost: '1' });
    expect(await assetStatus()).toBe('in_service');
    expect((await act(api.cancelOrder, first)).body.status).toBe('cancelled');
    expect([await assetStatus(), await shop.openTasks()]).toEqual(['active', []]);
  });

  test('a pending transfer is named as what stops the start', async () => {
    const order = await shop.order();
    const toLocationId = (await shop.addEntry('locations', { name: 'Depot' })).id;
    const body = { assetId: shop.asset.id, version: 1, toLocationId, reason: 'Move', effectiveDate: TODAY };
    await shop.manager.call(requestTransfer, { body });
    expect(await act(api.startOrder, order)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('transfer waiting') },
    });
  });

  test('an edit reaches its task; an archived provider stays on it but takes no new order', async () => {
    const order = await shop.order();
    await shop.admin.call(editProvider, { params: shop.provider, body: { archived: true } });
    await act(api.editOrder, order, {
      providerId: shop.provider.id,
      scheduledDate: '2026-11-02',
      estCost: '7',
    });
    expect(await shop.openTasks()).toMatchObject([
      { dueDate: '2026-11-02', estCost: '7.00', title: 'Overhaul' },
    ]);
    expect((await shop.manager.attempt(api.createOrder, { body: shop.orderBody() })).body.field).toBe(
      'providerId',
    );
  });
});

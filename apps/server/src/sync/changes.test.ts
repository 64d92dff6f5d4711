import { createAsset, deleteAsset, editAsset } from '@fam/domain/api/assets';
import { closeAudit, markAuditLine, openAudit } from '@fam/domain/api/audits';
import { createPlan, editPlan } from '@fam/domain/api/plans';
import { createDepartment } from '@fam/domain/api/references';
import { listAssets } from '@fam/domain/api/register';
import { readChanges } from '@fam/domain/api/sync';
import { completeTask } from '@fam/domain/api/tasks';
import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { describeServer } from '../testing/engines';

/** Follows the feed. Each call gives all that came since the last, as one page. */
function follower(client: Client, limit = 2) {
  let cursor: string | undefined;
  return async () => {
    const all: any = { reset: false, references: null };
    for (let more = true; more;) {
      const page = await client.call(readChanges, { query: { cursor, limit } });
      ({ cursor, more } = page);
      for (const [key, value] of Object.entries(page))
        all[key] = Array.isArray(value) ? [...(all[key] ?? []), ...value] : value || all[key];
    }
    return all;
  };
}

const NOTHING = {
  reset: false,
  references: null,
  assets: [],
  deletedAssetIds: [],
  tasks: [],
  endedTaskIds: [],
  audits: [],
  lines: [],
};

describeServer('the change feed', (server) => {
  test("brings the organization's own register once, and then only what changes", async () => {
    const [company, stranger] = [await server.company(), await server.company()];
    await stranger.addAsset();
    const assets = [await company.addAsset(), await company.addAsset(), await company.addAsset()];
    const pull = follower(company.viewer);
    expect(await pull()).toMatchObject({
      reset: true,
      assets,
      references: { departments: [{ name: 'Production' }] },
    });
    expect(await pull()).toMatchObject(NOTHING);

    const edited = await company.admin.call(editAsset, {
      params: assets[0],
      body: { version: 1, name: 'Mill' },
    });
    await company.admin.call(deleteAsset, { params: assets[1], query: { version: 1 } });
    expect(await pull()).toMatchObject({ ...NOTHING, assets: [edited], deletedAssetIds: [assets[1].id] });
    await company.admin.call(createDepartment, { body: { name: 'Sales' } });
    expect(await pull()).toMatchObject({ ...NOTHING, references: { departments: { length: 2 } } });
  });

  test('a new asset that reuses a deleted id is not deleted with it', async () => {
    const company = await server.company();
    const { id } = await company.addAsset();
    const pull = follower(company.viewer);
    await pull();
    await company.admin.call(deleteAsset, { params: { id }, query: { version: 1 } });
    await company.admin.attempt(createAsset, { body: company.assetBody({ id }) });
    const { assets, deletedAssetIds } = await pull();
    expect([...assets.map((asset) => asset.id), ...deletedAssetIds]).toEqual([id]);
  });

  test('a technician gets their own open tasks, and loses those that end or are reassigned', async () => {
    const company = await server.company();
    const { manager, technician, viewer } = company;
    const { id: assetId } = await company.addAsset();
    const plan = (title: string, assigneeId: string | null) =>
      manager.call(createPlan, {
        body: { assetId, title, assigneeId, intervalDays: 30, nextDue: '2025-01-01' },
      });
    const [oil, belts] = [
      await plan('Oil', technician.member.id),
      await plan('Belts', technician.member.id),
      await plan('Other', null),
    ];
    const pull = follower(technician);
    expect(await pull()).toMatchObject({ tasks: [{ title: 'Oil' }, { title: 'Belts' }], endedTaskIds: [] });
    expect((await follower(viewer)()).tasks).toEqual([]);

    const { next } = await technician.call(completeTask, { params: { id: oil.taskId }, body: {} });
    await manager.call(editPlan, { params: belts, body: { assigneeId: manager.member.id } });
    expect(await pull()).toMatchObject({ tasks: [next], endedTaskIds: [oil.taskId, belts.taskId] });
    expect((await follower(manager)()).tasks).toHaveLength(3);
  });

  test('audits go to those who may read them, with lines only while open', async () => {
    const company = await server.company();
    const { auditor, technician } = company;
    const [asset] = [await company.addAsset(), await company.addAsset(), await company.addAsset()];
    const audit = await auditor.call(openAudit, {
      body: { name: 'Spring', locationIds: [company.location.id] },
    });
    const pull = follower(auditor);
    expect(await pull()).toMatchObject({ audits: [audit], lines: { length: 3 } });
    expect(await follower(technician)()).toMatchObject({ audits: [], lines: [] });

    const line = await auditor.call(markAuditLine, {
      params: audit,
      body: { assetId: asset.id, result: 'found' },
    });
    expect(await pull()).toMatchObject({ audits: [{ counts: { found: 1 } }], lines: [line] });
    await auditor.call(closeAudit, { params: audit, body: {} });
    expect(await pull()).toMatchObject({ audits: [{ status: 'closed' }], lines: [], assets: { length: 2 } });
    expect((await follower(auditor)()).lines).toEqual([]);
  });

  test("a change of role, another member's cursor and an unreadable one each start the copy afresh", async () => {
    const { manager, viewer } = await server.company();
    const { cursor } = await manager.call(readChanges);
    const resets = async (client: Client, given = cursor) =>
      (await client.call(readChanges, { query: { cursor: given } })).reset;
    expect([await resets(manager), await resets(viewer), await resets(manager, 'junk')]).toEqual([
      false,
      true,
      true,
    ]);
    await server.db
      .updateTable('members')
      .set({ role: 'technician' })
      .where('id', '=', manager.member.id)
      .execute();
    expect(await resets(manager)).toBe(true);
  });

  test('a follower misses nothing while others write', async () => {
    const company = await server.company();
    const pull = follower(company.viewer, 3);
    const copy = new Map();
    const catchUp = async () => {
      const { assets, deletedAssetIds } = await pull();
      for (const asset of assets) copy.set(asset.id, asset);
      for (const id of deletedAssetIds) copy.delete(id);
    };
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 16 }, async (_, n) => {
        const params = await company.addAsset();
        if (n % 4 === 0) return company.admin.call(deleteAsset, { params, query: { version: 1 } });
        for (const version of [1, 2])
          await company.manager.call(editAsset, { params, body: { version, name: `Edit ${version}` } });
      }),
    ).finally(() => (writing = false));
    while (writing) await catchUp();
    await writers;
    await catchUp();
    const { items } = await company.viewer.call(listAssets);
    expect(copy).toEqual(new Map(items.map((asset) => [asset.id, asset])));
  });
});

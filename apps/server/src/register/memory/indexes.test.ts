import { deleteAsset, editAsset } from '@fam/domain/api/assets';
import { expect, test, vi } from 'vitest';
import { describeServer } from '../../testing/engines';
import { importMany } from '../testing/import-many';
import { RegisterIndexes } from './indexes';

const namesIn = ({ rows, live }) =>
  [...live.keys()]
    .filter((row) => live[row])
    .map((row) => rows.labelsOf(row).name)
    .sort();

// These indexes hear of no write, like those of a second server on the same database.
describeServer('the register indexes', (server) => {
  function indexesWith(limits?) {
    const indexes = new RegisterIndexes(server.db, (error) => expect.unreachable(String(error)), limits);
    return async ({ org }) =>
      indexes.viewOf(
        await server.db
          .selectFrom('organizations')
          .selectAll()
          .where('id', '=', org.id)
          .executeTakeFirstOrThrow(),
      );
  }
  const rename = async (company, { id }, name) =>
    company.manager.call(editAsset, {
      params: { id },
      body: { version: (await company.readAsset(id)).version, name },
    });

  test('catch up with changes and deletions, and leave earlier views as they were', async () => {
    const viewOf = indexesWith();
    const company = await server.company();
    const [first, second] = [await company.addAsset({ name: 'A' }), await company.addAsset({ name: 'B' })];
    const before = await viewOf(company);
    await rename(company, first, 'C');
    await company.manager.call(deleteAsset, { params: second, query: { version: 1 } });
    await company.addAsset({ name: 'D', tag: second.tag });
    expect([namesIn(await viewOf(company)), namesIn(before)]).toEqual([
      ['C', 'D'],
      ['A', 'B'],
    ]);
  });

  test('never show part of an import', async () => {
    const viewOf = indexesWith();
    const company = await server.company();
    const counts = new Set();
    let done = false;
    const importing = importMany(company, 2_500).then(() => (done = true));
    const watch = async () => {
      for (let last = false; !last; await new Promise(setImmediate)) {
        last = done;
        counts.add(namesIn(await viewOf(company)).length);
      }
    };
    await Promise.all([importing, watch(), watch()]);
    expect([...counts].filter((count) => count !== 0)).toEqual([2_500]);
  });

  test('drop the least recently read organization when over budget, and load it again', async () => {
    const viewOf = indexesWith({ bytes: 150_000, deadRows: 1_000 });
    const [a, b, c] = [await server.company(), await server.company(), await server.company()];
    await b.addAsset({ name: 'Kept' });
    const [first, second] = [await viewOf(a), await viewOf(b)];
    await viewOf(a);
    await viewOf(c);
    expect((await viewOf(a)).rows).toBe(first.rows);
    const again = await viewOf(b);
    expect([again.rows === second.rows, namesIn(again)]).toEqual([false, ['Kept']]);
  });

  test.each([
    ['beside the old one', 10_000_000],
    ['in its place', 1],
  ])('shed dead rows by building an index %s', async (_, bytes) => {
    const viewOf = indexesWith({ bytes, deadRows: 2 });
    const company = await server.company();
    const asset = await company.addAsset();
    for (const name of ['A', 'B', 'C', 'D']) {
      await rename(company, asset, name);
      expect(namesIn(await viewOf(company))).toEqual([name]);
    }
    await vi.waitFor(async () => expect((await viewOf(company)).rows.length).toBe(1), 10_000);
    expect(namesIn(await viewOf(company))).toEqual(['D']);
  });
});

import type { NewAudit } from '@fam/domain/api/audits';
import { countsOf, openingLine } from '@fam/domain/audits/opening';
import { type Audit, expectedCount } from '@fam/domain/audits/records';
import { LocationTree } from '@fam/domain/references/location-tree';
import { insertRows } from '../db/bulk';
import { among } from '../db/engine';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import { readList } from '../references/lists';
import type { Write } from '../writes/write';
import { auditRow, insertLines } from './rows';

export async function openAudit(write: Write, { id = newId(), name, ...input }: NewAudit): Promise<Audit> {
  const { db, org } = write;
  const locationIds = [...new Set(input.locationIds)];
  for (const locationId of locationIds) await findOwned(write, 'locations', locationId, 'locationIds');
  const tree = new LocationTree(await readList(write, 'locations'));
  const paths = new Map(locationIds.flatMap((top) => tree.subtreeOf(top)).map((at) => [at, tree.pathOf(at)]));

  const assets = await db
    .selectFrom('assets')
    .select(['id', 'tag', 'name', 'status', 'locationId'])
    .where('orgId', '=', org.id)
    .where(among(db, 'locationId', [...paths.keys()]))
    .where('status', '!=', 'disposed')
    .execute();
  const lines = assets.map((asset) =>
    openingLine(newId(), id, Object.assign(asset, { location: paths.get(asset.locationId) ?? '' })),
  );
  const audit: Audit = {
    id,
    orgId: org.id,
    name,
    locationIds,
    locations: locationIds.map((locationId) => tree.pathOf(locationId)),
    status: 'open',
    startedAt: write.at,
    closedAt: null,
    counts: countsOf(lines),
    foundRate: null,
  };
  await insertRows(db, 'audits', [auditRow(write, audit)]);
  await insertLines(write, lines);
  write.record({
    type: 'audit.opened',
    subject: name,
    after: { auditId: id, locations: audit.locations, expected: expectedCount(audit.counts) },
  });
  return audit;
}

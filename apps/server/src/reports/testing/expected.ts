import { termsOf } from '@fam/domain/assets/asset';
import { addDays } from '@fam/domain/day';
import { toDecimal, toMinorSum } from '@fam/domain/money';
import { yearBefore } from '@fam/domain/reports/periods';
import { bookValueOn } from '@fam/domain/value/book-value';

// The definitions, asset by asset and in the plainest way, with neither the ledger nor the index.

export const sumOf = (amounts: string[]) =>
  toDecimal(
    amounts.reduce((sum, amount) => sum + toMinorSum(amount, 'USD'), 0n),
    'USD',
  );

export const valueOf = (asset, day) => toDecimal(bookValueOn(termsOf(asset, 'USD'), day), 'USD');

export function assetsIn(
  { assets, transfers, locations },
  { categoryId, locationId, departmentId }: any,
  day,
) {
  return assets.filter((asset) => {
    const nextMove = transfers.find(({ assetId, movedOn }) => assetId === asset.id && movedOn > day);
    const location = locations.find(({ id }) => id === (nextMove?.fromLocationId ?? asset.locationId));
    return (
      (!categoryId || categoryId === asset.categoryId) &&
      (!locationId || [location.id, location.parentId].includes(locationId)) &&
      (!departmentId || departmentId === (nextMove?.fromDeptId ?? asset.departmentId))
    );
  });
}

const heldOn = (day) => (asset) => asset.purchaseDate <= day && (asset.disposalDate ?? '9999') > day;

export function holdings(assets, day) {
  const held = assets.filter(heldOn(day));
  return {
    assetCount: held.length,
    totalCost: sumOf(held.map(({ cost }) => cost)),
    totalBookValue: sumOf(held.map((asset) => valueOf(asset, day))),
  };
}

export function indicators(history, scope, day) {
  const assets = assetsIn(history, scope, day);
  const inScope = ({ assetId }) => assets.some(({ id }) => id === assetId);
  const inYear = (date) => date > yearBefore(day) && date <= day;
  const tasks = history.tasks.filter(inScope);
  const audits = history.audits.filter(({ closedOn }) => inYear(closedOn)).map(({ id }) => id);
  const lines = history.auditLines.filter((line) => audits.includes(line.auditId) && inScope(line));
  const [found, missing] = ['found', 'missing'].map(
    (kind) => lines.filter(({ result }) => result === kind).length,
  );
  return {
    ...holdings(assets, day),
    overdueTasks: tasks.filter(({ dueDate, endedOn }) => dueDate < day && (endedOn ?? '9999') > day).length,
    maintenanceCost12m: sumOf(
      tasks
        .filter(({ status, endedOn }) => status === 'done' && inYear(endedOn))
        .map(({ cost }) => toDecimal(cost, 'USD')),
    ),
    auditFoundRate: found + missing === 0 ? null : found / (found + missing),
  };
}

export function rollForward(history, scope, { from, to }) {
  const assets = assetsIn(history, scope, to);
  const within = (day) => day >= from && day <= to;
  const [opening, closing] = [holdings(assets, addDays(from, -1)), holdings(assets, to)];
  const disposed = assets.filter(({ disposalDate }) => within(disposalDate));
  const writtenDown = assets.flatMap((asset) =>
    asset.revisions.flatMap(({ effectiveDate, bookValue }, at) =>
      within(effectiveDate) && bookValue !== null
        ? [valueOf({ ...asset, revisions: asset.revisions.slice(0, at) }, effectiveDate), `-${bookValue}`]
        : [],
    ),
  );
  return {
    openingCost: opening.totalCost,
    openingBookValue: opening.totalBookValue,
    additions: sumOf(assets.filter(({ purchaseDate }) => within(purchaseDate)).map(({ cost }) => cost)),
    adjustments: sumOf(writtenDown),
    disposedCost: sumOf(disposed.map(({ cost }) => cost)),
    disposedDepreciation: sumOf(disposed.flatMap((asset) => [asset.cost, `-${asset.bookValueAtDisposal}`])),
    closingCost: closing.totalCost,
    closingBookValue: closing.totalBookValue,
  };
}

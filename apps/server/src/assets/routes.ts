import * as api from '@fam/domain/api/assets';
import { findOwned } from '../db/owned';
import { readRoute, writeRoute } from '../http/route';
import { withCondition } from './condition';
import { createAsset } from './create-asset';
import { deleteAsset } from './delete-asset';
import { editAsset } from './edit-asset';
import { loadForChange } from './load';
import { logUsage } from './log-usage';
import { reviseValue, withdrawRevision } from './revise-value';
import { toAsset } from './rows';
import { saveAsset } from './save';
import { listUsage } from './usage-entries';
import { voidReading } from './void-reading';

export const assetRoutes = [
  writeRoute(api.createAsset, (write, { body }) => createAsset(write, body)),
  readRoute(api.getAsset, async (scope, { params, query }) =>
    toAsset(await findOwned(scope, 'assets', params.id), scope.books, query.asOf),
  ),
  writeRoute(api.editAsset, (write, { params, body }) => editAsset(write, params.id, body)),
  writeRoute(api.deleteAsset, (write, { params, query }) => deleteAsset(write, params.id, query.version)),
  writeRoute(api.reviseValue, (write, { params, body }) => reviseValue(write, params.id, body)),
  writeRoute(api.withdrawRevision, (write, { params, query }) =>
    withdrawRevision(write, params.id, params.revisionId, query.version),
  ),
  writeRoute(api.recordCondition, async (write, { params, body }) => {
    const asset = await loadForChange(write, params.id);
    return saveAsset(write, asset, withCondition(write, asset, body.condition, 'check', body.note));
  }),
  writeRoute(api.logUsage, (write, { params, body }) => logUsage(write, params.id, body)),
  readRoute(api.listUsage, (scope, { params, query }) => listUsage(scope, params.id, query)),
  writeRoute(api.voidReading, (write, { params, body }) =>
    voidReading(write, params.id, params.entryId, body.reason),
  ),
];

import * as api from '@fam/domain/api/exchange';
import { readRoute, type Route, writeRoute } from '../http/route';
import { sendCsv } from '../reports/respond';
import { inSnapshot } from '../reports/table-routes';
import { assetsCsv } from './export-assets';
import { importAssets, takenTags } from './import-assets';

export const exchangeRoutes: Route[] = [
  writeRoute(api.importAssets, (write, { body }) => importAssets(write, body.rows)),
  readRoute(api.findTakenTags, async (scope, { body }) => ({ taken: await takenTags(scope, body.tags) })),
  readRoute(api.exportAssets, async (scope, { reply }) =>
    sendCsv(reply, `assets-${scope.books.today}.csv`, assetsCsv(await inSnapshot(scope, reply))),
  ),
];

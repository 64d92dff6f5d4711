import * as api from '@fam/domain/api/exchange';
import { CSV_TYPE } from '@fam/domain/csv/write';
import { Readable } from 'node:stream';
import { readRoute, type Route, writeRoute } from '../http/route';
import { assetsCsv } from './export-assets';
import { importAssets, takenTags } from './import-assets';

export const exchangeRoutes: Route[] = [
  writeRoute(api.importAssets, (write, { body }) => importAssets(write, body.rows)),
  readRoute(api.findTakenTags, async (scope, { body }) => ({ taken: await takenTags(scope, body.tags) })),
  readRoute(api.exportAssets, async (scope, { reply }) => {
    reply
      .type(CSV_TYPE)
      .header('content-disposition', `attachment; filename="assets-${scope.books.today}.csv"`);
    return Readable.from(assetsCsv(scope), { objectMode: false });
  }),
];

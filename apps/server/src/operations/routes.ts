import * as api from '@fam/domain/api/operations';
import { readMeta } from '../db/meta';
import { publicRoute, readRoute } from '../http/route';

export const operationRoutes = [
  publicRoute(api.health, async ({ database, demo }) => {
    await readMeta(database.db, 'epoch');
    return { status: 'ok' as const, demo };
  }),
  readRoute(api.backupStatus, async ({ db, services }) => {
    const failure = await readMeta(db, 'backupFailure');
    return {
      enabled: !services.demo,
      lastGoodAt: await readMeta(db, 'lastGoodBackup'),
      failure: failure ? (JSON.parse(failure) as { at: string; message: string }) : null,
    };
  }),
];

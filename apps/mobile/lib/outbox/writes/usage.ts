import { listUsage, logUsage, voidReading } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { readOnlyProblems } from '@fam/domain/assets/status';
import { readingProblems, withReading } from '@fam/domain/assets/usage';
import { atReading } from '@fam/domain/maintenance/changes';
import type { Known } from '../../sync/known';
import { added, type Change, changed } from '../changes';
import { queued, withAsset } from './declaration';

/** A moved meter also moves the usage tasks that wait on it. */
async function meterChanges(known: Known, before: Asset, after: Asset): Promise<Change[]> {
  const waiting = (await known.openTasks('assetId', before.id)).filter(({ threshold }) => threshold !== null);
  return [
    changed('asset', before, after),
    ...waiting.map((task) =>
      changed('task', task, atReading(task, after.lastUsageReading, known.books.today)),
    ),
  ];
}

export const USAGE_WRITES = [
  queued(logUsage, async ({ params: { id }, body }, known) => {
    const { unit, ...fields } = body;
    const entry = { ...fields, assetId: id, actorId: known.member.id, voidReason: null };
    return {
      label: 'Log usage',
      touches: [id],
      ...(await withAsset(known, id, async (asset) => ({
        problems: readingProblems(asset, body, known.books),
        changes: [added('reading', entry), ...(await meterChanges(known, asset, withReading(asset, body)))],
      }))),
    };
  }),

  queued(voidReading, async ({ params: { id, entryId }, body }, known) => ({
    label: 'Void reading',
    touches: [id],
    ...(await withAsset(known, id, async (asset) => {
      const log = (await known.read(listUsage, { params: { id } }))?.items ?? [];
      const [latest, previous] = log.filter(({ voidReason }) => voidReason === null);
      const problems = readOnlyProblems(asset);
      if (latest?.id !== entryId) return { problems };
      const rewound = {
        ...asset,
        lastUsageReading: previous?.reading ?? null,
        lastUsageDate: previous?.date ?? null,
      };
      return {
        problems,
        changes: [
          changed('reading', latest, { ...latest, voidReason: body.reason }),
          ...(await meterChanges(known, asset, rewound)),
        ],
      };
    })),
  })),
];

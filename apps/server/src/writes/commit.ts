import type { Member } from '@fam/domain/people/records';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { type Attempt, onlyOnce } from './idempotency';
import { inTurn } from './turns';
import { Write } from './write';

export interface Outcome<T> {
  reply: T;
  /** The value of `ASSET_VERSION_HEADER`, where one asset's version moved. */
  assetVersion?: string;
}

/**
 * Runs `work` as `member` inside a transaction that the caller began. Updating the organization's row
 * first makes its writes take turns on every server, so `seq` order is commit order.
 */
export async function writeWithin<T>(
  transaction: Db,
  services: Services,
  member: Member,
  work: (write: Write) => Promise<T>,
): Promise<T> {
  const org = await transaction
    .updateTable('organizations')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', member.orgId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const write = new Write(services, transaction, org, member);
  const result = await work(write);
  await write.flush();
  return result;
}

function assetVersionOf({ versionMoves }: Write): string | undefined {
  const [only] = versionMoves.size === 1 ? versionMoves : [];
  return only && `${only[0]} ${only[1].from} ${only[1].to}`;
}

/** The one write path: a change, its events, its ledger movements and its idempotency record commit together. */
export async function commitWrite<T>(
  services: Services,
  member: Member,
  work: (write: Write) => Promise<T>,
  attempt: Attempt | null = null,
): Promise<Outcome<T>> {
  let changes = 0;
  const outcome = await inTurn(member.orgId, () =>
    services.database.db.transaction().execute((transaction) =>
      writeWithin(transaction, services, member, (write) =>
        onlyOnce(transaction, attempt, write.at, async () => {
          const reply = await work(write);
          changes = write.changeCount;
          return { reply, assetVersion: assetVersionOf(write) };
        }),
      ),
    ),
  );
  services.commits.emit('commit', member.orgId, changes);
  return outcome;
}

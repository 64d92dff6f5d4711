import { type EventType, type EventValues, kindOf } from '@fam/domain/activity/events';
import type { Books } from '@fam/domain/books';
import { LIMITS } from '@fam/domain/limits';
import { booksOf, type Member } from '@fam/domain/people/records';
import { Refusal } from '@fam/domain/refusal';
import type { Db, Tables } from '../db/database';
import { insertRows } from '../db/bulk';
import { newId } from '../ids';
import type { Scope } from '../scope';
import type { Services } from '../services';
import { LedgerChange, postToLedger } from './ledger';

/** An event about an asset, or about another record that `subject` names. */
export type NewEvent = { type: EventType; before?: EventValues; after?: EventValues } & (
  { asset: { id: string; tag: string } } | { subject: string }
);

/** One change in progress: a transaction that holds its organization's turn, and what must commit with it. */
export class Write implements Scope {
  readonly books: Books;
  /** The instant of everything in this write. */
  readonly at: string;
  readonly ledger = new LedgerChange();
  /** For each asset whose version moved: the first and the last. */
  readonly versionMoves = new Map<string, { from: number; to: number }>();
  private readonly events: Tables['events'][] = [];
  private seq: number;
  private referencesSeq: number;

  constructor(
    readonly services: Services,
    readonly db: Db,
    readonly org: Tables['organizations'],
    readonly member: Member,
  ) {
    const now = services.now();
    this.at = now.toISOString();
    this.books = booksOf(org, now);
    this.seq = org.seq;
    this.referencesSeq = org.referencesSeq;
  }

  /** The number for a row that this write changes. Copies of the register catch up by these. */
  nextSeq(): number {
    return ++this.seq;
  }

  get changeCount(): number {
    return this.seq - this.org.seq;
  }

  /** Tells devices to reload the reference lists and members. */
  touchReferences(): void {
    this.referencesSeq = this.nextSeq();
  }

  record(event: NewEvent): void {
    this.events.push({
      id: newId(),
      orgId: this.org.id,
      seq: this.nextSeq(),
      assetId: 'asset' in event ? event.asset.id : null,
      actorId: this.member.id,
      kind: kindOf(event.type),
      type: event.type,
      subject: 'asset' in event ? event.asset.tag : event.subject,
      before: event.before ? JSON.stringify(event.before) : null,
      after: event.after ? JSON.stringify(event.after) : null,
      at: this.at,
    });
  }

  /** Stores the events, the ledger's movements and the counters. `commitWrite` calls it last. */
  async flush(): Promise<void> {
    if (this.changeCount === 0) return;
    const lifetimeCost = String(BigInt(this.org.lifetimeCost) + this.ledger.additions);
    if (lifetimeCost.length > LIMITS.totalCostDigits)
      throw new Refusal(
        'invalid',
        `This would take the organization's total cost past the limit of ${LIMITS.totalCostDigits} digits.`,
        { field: 'cost' },
      );
    await insertRows(this.db, 'events', this.events);
    await postToLedger(this.db, this.ledger.rows(this.org.id));
    await this.db
      .updateTable('organizations')
      .set({ seq: this.seq, referencesSeq: this.referencesSeq, lifetimeCost })
      .where('id', '=', this.org.id)
      .execute();
  }
}

import { getAsset } from '@fam/domain/api/assets';
import { type Endpoint, type InputOf, type Page, type ReplyOf } from '@fam/domain/api/endpoint';
import { listAssets } from '@fam/domain/api/register';
import type { Asset } from '@fam/domain/assets/asset';
import { addresses, type AuditMark } from '@fam/domain/audits/marks';
import type { AuditLine } from '@fam/domain/audits/records';
import type { Books } from '@fam/domain/books';
import type { Task } from '@fam/domain/maintenance/records';
import { booksOf, type Membership } from '@fam/domain/people/records';
import { LocationTree } from '@fam/domain/references/location-tree';
import { givenFields, type Input } from '../api/http';
import type { Changes } from '../outbox/changes';
import type { SavedAnswers } from '../store/answers';
import { findLines } from '../store/audits';
import type { CopyState } from '../store/copy';
import type { Database } from '../store/database';
import { findTasks } from '../store/tasks';
import { listOverlay } from './views/list-overlay';
import { referencesOverlay } from './views/references';
import { viewFor } from './views/registry';
import { openTaskListing } from './views/tasks';
import { type Asked, type Dated, LOCAL_CURSOR } from './views/view';

export const cursorOf = ({ query }: Input) => (query as { cursor?: string } | undefined)?.cursor;

/** Undefined for a query that the server would refuse. */
function askedOf(endpoint: Endpoint, { params, query }: Input): Asked<Endpoint> | undefined {
  const parsed = endpoint.query?.safeParse(givenFields(query));
  return parsed?.error ? undefined : ({ params, query: parsed?.data } as Asked<Endpoint>);
}

/** An answer's pages as one reply, untouched. */
export function joined(pages: readonly Dated[]): unknown {
  const [first] = pages;
  if (pages.length < 2) return first?.reply ?? undefined;
  return { ...(first?.reply as object), items: pages.flatMap(({ reply }) => (reply as Page<unknown>).items) };
}

/** What the device knows at one moment: its copy, its saved answers, and its own changes on top of both. */
export class Known {
  private locations: LocationTree | undefined;
  private latest: { books: Books; second: number; of: object } | undefined;

  constructor(
    readonly database: Database,
    private readonly answers: SavedAnswers,
    readonly copy: CopyState,
    readonly changes: Changes,
    private readonly membership: () => Membership,
  ) {}

  get member(): Membership {
    return this.membership();
  }

  /** Asked for once per row of a list, and a time zone's date is slow to work out. */
  get books(): Books {
    const [of, second] = [this.member.organization, Math.floor(Date.now() / 1000)];
    if (this.latest?.second !== second || this.latest.of !== of)
      this.latest = { books: booksOf(of, new Date()), second, of };
    return this.latest.books;
  }

  get now(): string {
    return new Date().toISOString();
  }

  get tree(): LocationTree {
    const { references: reply, asOf } = this.copy;
    return (this.locations ??= new LocationTree(referencesOverlay({ reply, asOf }, this.changes).locations));
  }

  /** The newer of the saved answer and the copy's, without this device's changes. */
  async answer(endpoint: Endpoint, input: Input, after?: unknown): Promise<Dated | undefined> {
    const view = viewFor(endpoint);
    const saved = cursorOf(input) === LOCAL_CURSOR ? undefined : await this.answers.find(endpoint, input);
    // A saved total cannot take in unsent changes, while the copy's does.
    const savedWillDo = saved && (view?.overlay ? saved.asOf > this.copy.asOf : this.copy.asOf === 0);
    const asked = savedWillDo || !this.copy.cursor ? undefined : askedOf(endpoint, input);
    const reply = asked && (await view?.local?.(asked, this, after as never));
    return reply ? { reply, asOf: this.copy.asOf } : saved;
  }

  /** Pages from any source as one reply, with this device's changes. Undefined when they removed the record. */
  overlay(endpoint: Endpoint, input: Input, pages: Dated[]): unknown {
    const view = viewFor(endpoint);
    const asked = view?.overlay && askedOf(endpoint, input);
    return asked ? view.overlay?.(pages as Dated<never>[], asked, this) : joined(pages);
  }

  async read<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E> | undefined> {
    const page = (await this.answer(endpoint, input as Input)) ?? { reply: null, asOf: 0 };
    return this.overlay(endpoint, input as Input, [page]) as ReplyOf<E> | undefined;
  }

  asset(id: string): Promise<Asset | undefined> {
    return this.read(getAsset, { params: { id } });
  }

  async assetsTagged(tag: string): Promise<Asset[]> {
    return (await this.read(listAssets, { query: { tag } }))?.items ?? [];
  }

  async openTasks(column: 'id' | 'assetId' | 'sourceId', id: string): Promise<Task[]> {
    const items = await findTasks(this.database, column, id);
    const idOf = (task: Task) =>
      column === 'sourceId' ? (task.planId ?? task.serviceOrderId) : task[column];
    const listing = openTaskListing(this, (task) => idOf(task) === id);
    return listOverlay([{ reply: { items }, asOf: this.copy.asOf }], this.changes, listing).items;
  }

  async line(auditId: string, mark: AuditMark): Promise<AuditLine | undefined> {
    const items = await findLines(this.database, auditId, mark);
    const matches = (line: AuditLine) => line.auditId === auditId && addresses(mark, line);
    const listing = { kind: 'line', matches, placeOf: () => [] } as const;
    return listOverlay([{ reply: { items }, asOf: this.copy.asOf }], this.changes, listing).items[0];
  }
}

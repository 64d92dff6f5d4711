import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { givenFields, type Input } from '../api/http';
import type { Database, Statements } from './database';

interface SavedAnswer {
  reply: unknown;
  /** When it was asked for. */
  asOf: number;
}

interface Entry {
  key: [op: string, input: string];
  /** Null forgets the answer. */
  answer: SavedAnswer | null;
}

/** For each endpoint, so that a scroll through photos cannot crowd out the last report. */
const ANSWERS_KEPT = 500;
const GATHER_MS = 50;

const keyOf = (endpoint: Endpoint, { params, query }: Input): Entry['key'] => [
  endpointKey(endpoint),
  JSON.stringify([givenFields(params), givenFields(query)]),
];

async function write(statements: Statements, entries: Entry[]): Promise<void> {
  for (const { key, answer } of entries)
    await (answer
      ? statements.query('replace into answers values (?, ?, ?, ?)', [
          ...key,
          answer.asOf,
          JSON.stringify(answer.reply),
        ])
      : statements.query('delete from answers where op = ? and input = ?', key));
  for (const op of new Set(entries.map(({ key }) => key[0])))
    await statements.query(
      'delete from answers where op = ? and asOf <= (select asOf from answers where op = ? order by asOf desc limit 1 offset ?)',
      [op, op, ANSWERS_KEPT],
    );
}

/** The server's latest replies, so that a screen can show offline what it last loaded. */
export class SavedAnswers {
  private readonly unwritten = new Map<string, Entry>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly database: Database) {}

  async find(endpoint: Endpoint, input: Input): Promise<SavedAnswer | undefined> {
    const key = keyOf(endpoint, input);
    const unwritten = this.unwritten.get(key.join());
    if (unwritten) return unwritten.answer ?? undefined;
    const [row] = await this.database.query<{ asOf: number; doc: string }>(
      'select asOf, doc from answers where op = ? and input = ?',
      key,
    );
    return row && { asOf: row.asOf, reply: JSON.parse(row.doc) };
  }

  /** A screen's reads arrive together, so they share one transaction. */
  save(endpoint: Endpoint, input: Input, answer: SavedAnswer | null): void {
    const key = keyOf(endpoint, input);
    this.unwritten.set(key.join(), { key, answer });
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const entries = [...this.unwritten.values()];
    this.unwritten.clear();
    // The user has the answers on screen; with a full disk they are merely not kept.
    if (entries.length > 0)
      await this.database.transaction((statements) => write(statements, entries)).catch(() => undefined);
  }
}

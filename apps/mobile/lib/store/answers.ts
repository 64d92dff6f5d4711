import { type Database, deleteRows } from './database';

export interface SavedAnswer {
  reply: unknown;
  /** When it was asked for. */
  asOf: number;
}

const ANSWERS_KEPT = 1_000;
const GATHER_MS = 50;

/** The server's latest replies, so that a screen can show offline what it last loaded. */
export class SavedAnswers {
  private readonly unwritten = new Map<string, SavedAnswer | null>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly database: Database) {}

  async find(key: string): Promise<SavedAnswer | undefined> {
    if (this.unwritten.has(key)) return this.unwritten.get(key) ?? undefined;
    const [row] = await this.database.query<{ asOf: number; doc: string }>(
      'select asOf, doc from answers where id = ?',
      [key],
    );
    return row && { asOf: row.asOf, reply: JSON.parse(row.doc) };
  }

  /** Null forgets the answer. A screen's reads arrive together, so they share one transaction. */
  save(key: string, answer: SavedAnswer | null): void {
    this.unwritten.set(key, answer);
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const entries = [...this.unwritten];
    this.unwritten.clear();
    if (entries.length === 0) return;
    await this.database
      .transaction(async (statements) => {
        for (const [key, answer] of entries)
          if (!answer) await deleteRows(statements, 'answers', 'id', [key]);
          else
            await statements.query('replace into answers values (?, ?, ?)', [
              key,
              answer.asOf,
              JSON.stringify(answer.reply),
            ]);
        await statements.exec(
          `delete from answers where asOf < (select asOf from answers order by asOf desc limit 1 offset ${ANSWERS_KEPT})`,
        );
      })
      // The user has the answer on screen; with a full disk it is merely not kept.
      .catch(() => undefined);
  }
}

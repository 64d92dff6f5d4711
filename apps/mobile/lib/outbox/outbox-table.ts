import type { Input } from '../api/http';
import { type Database, deleteRows, putRows } from '../store/database';
import type { OutboxItem } from './item';

type Row = Omit<OutboxItem, 'lastError' | 'effect'> & { lastError: string | null; effect: string };

export interface TableEdit {
  put?: OutboxItem[];
  remove?: OutboxItem[];
  payload?: { id: string; input: Input };
}

export async function loadItems(database: Database): Promise<OutboxItem[]> {
  const rows = await database.query<Row>('select * from outbox order by position');
  return rows.map((row) => ({
    ...row,
    lastError: row.lastError && JSON.parse(row.lastError),
    effect: JSON.parse(row.effect),
  }));
}

export async function loadPayload(database: Database, id: string): Promise<Input> {
  const [input] = await database.docs<Input>('select doc from payloads where id = ?', [id]);
  if (!input) throw new Error('The change is no longer on this device.');
  return input;
}

const rowOf = ({ id, lastError, effect, ...rest }: OutboxItem): Row => ({
  id,
  position: rest.position,
  op: rest.op,
  createdAt: rest.createdAt,
  attempts: rest.attempts,
  state: rest.state,
  sentAt: rest.sentAt,
  lastError: lastError && JSON.stringify(lastError),
  effect: JSON.stringify(effect),
});

export const editTable = (database: Database, { put = [], remove = [], payload }: TableEdit) =>
  database.transaction(async (statements) => {
    const idsOf = (items: OutboxItem[]) => items.map(({ id }) => id);
    const sent = put.filter(({ state }) => state === 'sent');
    await deleteRows(statements, 'outbox', 'id', idsOf(remove));
    await deleteRows(statements, 'payloads', 'id', idsOf([...remove, ...sent]));
    await putRows(statements, 'outbox', put.map(rowOf));
    if (payload)
      await statements.query('replace into payloads values (?, ?)', [
        payload.id,
        JSON.stringify(payload.input),
      ]);
  });

import { secureStorage } from '../secure-storage';
import { deleteStore } from './open-store';

/** One member's store, which is named after the member's id. The latest opened comes first. */
interface Entry {
  name: string;
  userId: string;
  unsent: number;
  /** To be deleted by whichever tab holds the files. */
  condemned?: true;
}

const KEY = 'stores';
/** The browser's SQLite has six file slots, and a transaction needs one. */
const STORES_KEPT = 5;

const entries = () => JSON.parse(secureStorage.getItem(KEY) ?? '[]') as Entry[];
const save = (list: Entry[]) => secureStorage.setItem(KEY, JSON.stringify(list));

export function condemn(isDone: (entry: Entry) => boolean): void {
  save(entries().map((entry) => (isDone(entry) ? { ...entry, condemned: true } : entry)));
}

export async function deleteCondemned(): Promise<void> {
  for (const { name } of entries().filter(({ condemned }) => condemned)) {
    await deleteStore(name);
    save(entries().filter((entry) => entry.name !== name));
  }
}

/** Lists a store, and makes room for it by deleting the least used one that holds no unsent change. */
export async function enter(name: string, userId: string): Promise<void> {
  await deleteCondemned();
  const others = entries().filter((entry) => entry.name !== name);
  if (others.length >= STORES_KEPT) {
    const spare = others.filter(({ unsent }) => unsent === 0).at(-1);
    if (!spare) throw new Error(`This device holds unsent changes for ${STORES_KEPT} other accounts.`);
    condemn((entry) => entry.name === spare.name);
    return enter(name, userId);
  }
  save([entries().find((entry) => entry.name === name) ?? { name, userId, unsent: 0 }, ...others]);
}

export function noteUnsent(name: string, unsent: number): void {
  save(entries().map((entry) => (entry.name === name ? { ...entry, unsent } : entry)));
}

export const unsentOf = (userId: string | undefined) =>
  entries().reduce((sum, entry) => sum + (entry.userId === userId && !entry.condemned ? entry.unsent : 0), 0);

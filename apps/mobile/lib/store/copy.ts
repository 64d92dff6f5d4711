import type { ChangesPage } from '@fam/domain/api/sync';
import type { References } from '@fam/domain/references/records';
import { assetKeysRow } from './assets';
import { lineRow } from './audits';
import { type Database, deleteRows, putRows, type Statements } from './database';
import { taskRow } from './tasks';

/** Where the device's copy of the register stands in the server's change feed. */
export interface CopyState {
  cursor: string | undefined;
  /** The copy holds everything up to this moment; 0 until it has been whole once. */
  asOf: number;
  references: References | null;
}

const COPY_TABLES = ['assets', 'assetKeys', 'tasks', 'audits', 'lines'];

export async function loadCopyState(database: Database): Promise<CopyState> {
  const parts = await database.docs<Partial<CopyState>>('select doc from meta');
  return Object.assign({ cursor: undefined, asOf: 0, references: null }, ...parts) as CopyState;
}

const docRows = (records: { id: string }[]) =>
  records.map((record) => ({ id: record.id, doc: JSON.stringify(record) }));

async function writePage(statements: Statements, page: ChangesPage) {
  await putRows(statements, 'assets', docRows(page.assets));
  await putRows(
    statements,
    'assetKeys',
    page.assets.map((asset) => assetKeysRow(asset, page.currency)),
  );
  await deleteRows(statements, 'assets', 'id', page.deletedAssetIds);
  await deleteRows(statements, 'assetKeys', 'id', page.deletedAssetIds);
  await putRows(statements, 'tasks', page.tasks.map(taskRow));
  await deleteRows(statements, 'tasks', 'id', page.endedTaskIds);
  await putRows(statements, 'audits', docRows(page.audits));
  await putRows(statements, 'lines', page.lines.map(lineRow));
  const closed = page.audits.filter(({ status }) => status === 'closed').map(({ id }) => id);
  await deleteRows(statements, 'lines', 'auditId', closed);
}

/** Stores a page with its cursor in one transaction, so that the copy resumes wherever it was cut off. */
export async function storePage(
  database: Database,
  before: CopyState,
  page: ChangesPage,
  askedAt: number,
): Promise<CopyState> {
  const { cursor, references } = page;
  const asOf = !page.more ? askedAt : page.reset ? 0 : before.asOf;
  await database.transaction(async (statements) => {
    // After a restore or a change of role, saved answers are as untrustworthy as the copy.
    if (page.reset && before.cursor)
      await statements.exec([...COPY_TABLES, 'answers'].map((table) => `delete from ${table};`).join(''));
    await writePage(statements, page);
    await putRows(statements, 'meta', [
      { id: 'position', doc: JSON.stringify({ cursor, asOf }) },
      ...(references ? [{ id: 'references', doc: JSON.stringify({ references }) }] : []),
    ]);
  });
  return { cursor, asOf, references: references ?? before.references };
}

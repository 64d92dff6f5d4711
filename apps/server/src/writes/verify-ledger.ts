import { counted } from '@fam/domain/text';
import { MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import { TERM_COLUMNS, termsOfRow } from '../assets/rows';
import { bySeq } from '../db/batches';
import type { Db, Tables } from '../db/database';
import { exactSum } from '../db/engine';
import { LedgerChange, WHOLE_MONTH } from './ledger';

/** Recomputes an organization's ledger from its assets, and says where the stored one differs. */
export async function verifyLedger(db: Db, org: Tables['organizations']) {
  const ledger = new LedgerChange();
  let assets = 0;
  const terms = db
    .selectFrom('assets')
    .select(['seq', ...TERM_COLUMNS])
    .where('orgId', '=', org.id);
  for await (const batch of bySeq(terms)) {
    for (const row of batch) ledger.add(termsOfRow(row, org.currency));
    assets += batch.length;
  }
  const stored = await db
    .selectFrom('ledger')
    .select(['day', ...MOVEMENT_KINDS.map((kind) => exactSum(kind).as(kind))])
    .where('orgId', '=', org.id)
    .groupBy('day')
    .execute();

  const textOf = (row?: Record<MovementKind, string | bigint>) =>
    MOVEMENT_KINDS.map((kind) => row?.[kind] ?? 0).join();
  const expected = new Map(ledger.rows(org.id).map((row) => [row.day, row]));
  const actual = new Map(stored.map((row) => [row.day, row]));
  const wrong = [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((day) => textOf(expected.get(day)) !== textOf(actual.get(day)))
    .sort();
  const wrongMonth = wrong.find((day) => Number(day.slice(8)) === WHOLE_MONTH);
  const wrongDays = wrong.filter((day) => Number(day.slice(8)) !== WHOLE_MONTH);

  const faults = [];
  if (wrongDays.length > 0)
    faults.push(
      `the ledger differs from the assets on ${counted(wrongDays.length, 'day')}, from ${wrongDays[0]}`,
    );
  else if (wrongMonth)
    faults.push(`the ledger's totals for ${wrongMonth.slice(0, 7)} differ from the assets`);
  if (String(ledger.additions) !== org.lifetimeCost) faults.push('the total cost differs from the assets');
  return { assets, faults };
}

import { Refusal } from '@fam/domain/refusal';
import { z } from 'zod';
import { readMeta } from '../db/meta';
import { decodeCursor } from '../http/paging';
import type { Scope } from '../scope';

const seq = z.int().min(0);

/** How far a copy has got: for each kind of row, the `seq` up to which it holds every change. */
const position = z.object({
  /** Whose copy it is, and of which database. If that differs, the numbers mean nothing. */
  of: z.string(),
  /** When the copy began. What ended before then was never in it. */
  began: seq,
  references: seq.nullable(),
  tasks: seq,
  audits: seq,
  auditLines: seq,
  assets: seq,
  tombstones: seq,
});

type Position = z.output<typeof position>;

function decoded(cursor: string | undefined): Position | undefined {
  try {
    return decodeCursor(cursor, position);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** Where a cursor stands, or the start for one that no longer holds, as after a restore or a change of role. */
export async function positionOf({ db, org, member }: Scope, cursor: string | undefined) {
  const of = [await readMeta(db, 'epoch'), member.id, member.role].join(' ');
  const given = decoded(cursor);
  // A copy that is ahead of the database means that its files were put back by hand, with the old epoch.
  const holds = given?.of === of && Math.max(given.assets, given.tasks, given.began) <= org.seq;
  const start = {
    of,
    began: org.seq,
    references: null,
    tasks: 0,
    audits: 0,
    auditLines: 0,
    assets: 0,
    tombstones: org.seq,
  };
  return holds ? { from: given, reset: false } : { from: start as Position, reset: true };
}

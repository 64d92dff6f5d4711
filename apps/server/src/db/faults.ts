import { Refusal } from '@fam/domain/refusal';

const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|53100)$/;
const UNREACHABLE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|SQLITE_BUSY|08...$|57P0.$|53300$|55000$)/;
const DUPLICATE = /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505)$/;

/** What to tell the caller about a database error that is not a bug; null for any other error. */
export function databaseRefusal({ code = '', message }: Error & { code?: string }): Refusal | null {
  // Use cases check names and tags themselves, so only a caller's own id is left to collide.
  if (DUPLICATE.test(code))
    return new Refusal('duplicate', 'A record with this id already exists.', { field: 'id' });
  if (DISK_FULL.test(code))
    return new Refusal(
      'unavailable',
      "The server's disk is full, so nothing was saved. Try again once there is room.",
    );
  // The PostgreSQL driver gives its own connection errors no code.
  if (UNREACHABLE.test(code) || /^Connection terminated|connection error|trying to connect/.test(message))
    return new Refusal('unavailable', 'The server cannot reach its database. Try again in a moment.');
  return null;
}

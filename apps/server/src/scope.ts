import type { Books } from '@fam/domain/books';
import type { Member } from '@fam/domain/people/records';
import type { Db, Tables } from './db/database';
import type { Services } from './services';

/** Who is asking, and of which organization. Every query is limited to `org.id`. */
export interface Scope {
  services: Services;
  db: Db;
  org: Tables['organizations'];
  member: Member;
  books: Books;
}

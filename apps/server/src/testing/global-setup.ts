import { buildServer } from '../../../../scripts/checkout.mjs';
import { findPostgres, startPostgres } from './postgres';

/** Builds the program, and starts one private PostgreSQL in which each test server makes a database of its own. */
export default async function setUp() {
  await buildServer();
  if (!findPostgres()) {
    if (process.env.CI) throw new Error('PostgreSQL is not installed, and CI does not skip its tests.');
    return;
  }
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}

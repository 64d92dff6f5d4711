import { expect, test } from 'vitest';
import { refuseUnsafeServing, refuseUnsafeStorage } from './safe-settings';
import { readSettings } from './settings';

// These only read settings: nothing listens or connects.
function check(env: Record<string, string>) {
  const settings = readSettings(env);
  refuseUnsafeStorage(settings);
  refuseUnsafeServing(settings);
}

const postgres = { FAM_KEY_FILE: '/keys/key', FAM_STORAGE_ENCRYPTED: 'true' };
const smtp = { SMTP_URL: 'smtp://127.0.0.1:2525' };

test.each([
  [{ HOST: '0.0.0.0', ...smtp }, /needs TLS/],
  [{ PUBLIC_URL: 'https://assets.example.com', ...smtp }, /needs TLS/],
  [{ TRUST_PROXY: 'true' }, /needs SMTP_URL/],
  [{ TRUST_PROXY: 'true', PUBLIC_URL: 'http://assets.example.com', ...smtp }, /must start with https/],
  [{ TLS_CERT: '/cert.pem' }, /both TLS_CERT and TLS_KEY/],
  [{ TLS_CERT: '/no/cert.pem', TLS_KEY: '/no/key.pem' }, /readable PEM/],
  [{ FAM_DATA_DIR: '/data', FAM_KEY_FILE: '/data/..key' }, /not be inside the data folder/],
  [{ FAM_DATA_DIR: '/data', FAM_BACKUP_DIR: '/data/backups' }, /FAM_BACKUP_DIR/],
  [{ DATABASE_URL: 'postgres://localhost/fam', FAM_STORAGE_ENCRYPTED: 'true' }, /set FAM_KEY_FILE/],
  [{ DATABASE_URL: 'postgres://localhost/fam', FAM_KEY_FILE: '/keys/key' }, /FAM_STORAGE_ENCRYPTED/],
  [{ DATABASE_URL: 'postgres://db.example.com/fam', ...postgres }, /needs TLS/],
  [{ DATABASE_URL: 'postgres://localhost/fam?host=db.example.com&sslmode=prefer', ...postgres }, /needs TLS/],
  [{ DATABASE_URL: 'mysql://localhost/fam' }, /DATABASE_URL must start with postgres/],
  [{ DATABASE_URL: 'postgres://fam:pass#word@localhost/fam' }, /DATABASE_URL is not a valid URL/],
  [{ TRUST_PROXY: 'nginx', ...smtp }, /TRUST_PROXY must be true, or/],
  [{ PORT: 'eighty' }, /PORT must be a whole number/],
])('refuses %o', (env, message) => {
  expect(() => check(env)).toThrow(message);
});

test.each([
  [{}],
  [{ TRUST_PROXY: 'false' }],
  [{ TRUST_PROXY: '10.0.0.0/8, ::1', ...smtp }],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'true', PUBLIC_URL: 'https://assets.example.com', ...smtp }],
  [{ DATABASE_URL: 'postgres://db.example.com/fam?sslmode=verify-full', ...postgres }],
  [{ DATABASE_URL: 'postgres://fam@/fam?host=/run/postgresql', ...postgres }],
])('accepts %o', (env) => {
  expect(() => check(env)).not.toThrow();
});

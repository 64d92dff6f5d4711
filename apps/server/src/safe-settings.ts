import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isAbsolute, relative, sep } from 'node:path';
import { isLoopback } from './network';
import { OperatorError } from './operator-error';
import { readableDatabaseUrl, type Settings } from './settings';

function refuseIf(unsafe: unknown, message: string): void {
  if (unsafe) throw new OperatorError(message);
}

function isInside(path: string, folder: string): boolean {
  const route = relative(folder, path);
  return route.split(sep)[0] !== '..' && !isAbsolute(route);
}

function lacksTls(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(readableDatabaseUrl(databaseUrl));
  const host =
    searchParams.get('host') ?? (decodeURIComponent(hostname) || process.env.PGHOST || 'localhost');
  const local = host.startsWith('/') || isLoopback(host);
  return !local && !['require', 'verify-ca', 'verify-full'].includes(searchParams.get('sslmode') ?? '');
}

/** Refuses settings under which stored data could be read, or lost together with its key or backups. */
export function refuseUnsafeStorage(settings: Settings): void {
  const { keyFile, dataDir, backupDir, databaseUrl } = settings;
  refuseIf(
    isInside(keyFile, dataDir),
    'FAM_KEY_FILE must not be inside the data folder, or a copy of one holds both.',
  );
  refuseIf(
    isInside(keyFile, backupDir),
    'FAM_KEY_FILE must not be inside the backup folder, or a copy of one holds both.',
  );
  refuseIf(
    isInside(backupDir, dataDir),
    'FAM_BACKUP_DIR must not be inside the data folder, or both are lost together.',
  );
  if (!databaseUrl) return;
  refuseIf(
    !settings.keyFileIsExplicit,
    'With DATABASE_URL, set FAM_KEY_FILE: every server needs the same key.',
  );
  refuseIf(
    !settings.storageEncrypted,
    'PostgreSQL does not encrypt its own files. Put them on encrypted storage, then set FAM_STORAGE_ENCRYPTED=true.',
  );
  refuseIf(
    lacksTls(databaseUrl),
    'A PostgreSQL on another machine needs TLS: add sslmode=verify-full to DATABASE_URL.',
  );
}

function refuseUnusableCertificate(certFile: string, keyFile: string): void {
  let matches: boolean;
  try {
    matches = new X509Certificate(readFileSync(certFile)).checkPrivateKey(
      createPrivateKey(readFileSync(keyFile)),
    );
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY must be readable PEM files: ${(error as Error).message}.`);
  }
  refuseIf(!matches, 'TLS_KEY is not the key of the certificate in TLS_CERT.');
}

/** Refuses to serve other machines in plain text, or with sign-in codes that only the console shows. */
export function refuseUnsafeServing({
  host,
  publicUrl,
  tlsCert,
  tlsKey,
  trustProxy,
  smtpUrl,
}: Settings): void {
  refuseIf(!tlsCert !== !tlsKey, 'Set both TLS_CERT and TLS_KEY, or neither.');
  const published = publicUrl !== undefined && !isLoopback(new URL(publicUrl).hostname);
  if (!isLoopback(host) || published || trustProxy) {
    refuseIf(
      !tlsCert && !trustProxy,
      'Serving other machines needs TLS: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that provides it.',
    );
    refuseIf(
      published && !publicUrl.startsWith('https:'),
      'PUBLIC_URL must start with https://, since TLS is required.',
    );
    refuseIf(
      !smtpUrl,
      'Serving other machines needs SMTP_URL and MAIL_FROM, so that sign-in codes go by e-mail.',
    );
  }
  if (tlsCert && tlsKey) refuseUnusableCertificate(tlsCert, tlsKey);
}

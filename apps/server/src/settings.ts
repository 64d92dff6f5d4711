import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const optional = z.string().optional();
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}` }).optional();
const whole = (min: number, max: number) => {
  const range = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(range).int(range).min(min, range).max(max, range);
};

const isProxyAddress = (entry: string) =>
  isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0 || ['loopback', 'linklocal', 'uniquelocal'].includes(entry);

/** `true` stands for one proxy, wherever it is. */
const proxies = z
  .union([z.stringbool(), list])
  .refine(
    (given) => typeof given === 'boolean' || given.every(isProxyAddress),
    "must be true, or the proxies' IP addresses or ranges",
  );

/** One with a user but no host, as used for a socket, is not one that URL reads. */
export const readableDatabaseUrl = (databaseUrl: string) => databaseUrl.replace('@/', '@localhost/');

const environment = z.object({
  PORT: whole(0, 65_535).default(4000),
  HOST: z.string().default('localhost'),
  FAM_DATA_DIR: optional,
  FAM_BACKUP_DIR: optional,
  FAM_BACKUP_DAYS: whole(1, 36_500).default(30),
  FAM_KEY_FILE: optional,
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(
      (text) => URL.canParse(readableDatabaseUrl(text)),
      'is not a valid URL; signs such as # or / in a password must be percent-encoded',
    )
    .optional(),
  FAM_STORAGE_ENCRYPTED: optional,
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: optional,
  PUBLIC_URL: url(/^https?$/, 'https://assets.example.com'),
  TLS_CERT: optional,
  TLS_KEY: optional,
  TRUST_PROXY: proxies.default(false),
  FAM_ORG_CREATORS: list,
  FAM_SIGN_IN_RATE: whole(1, 1_000_000).default(60),
  FAM_IOS_APP_IDS: list,
  FAM_ANDROID_PACKAGE: optional,
  FAM_ANDROID_CERT_SHA256: list,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(variables: Record<string, string | undefined>) {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  const [issue] = parsed.error?.issues ?? [];
  if (!parsed.success) throw new OperatorError(`${issue?.path.join('.')} ${issue?.message}.`);
  const env = parsed.data;

  const folders = envPaths('fixed-assets', { suffix: '' });
  const dataDir = resolve(env.FAM_DATA_DIR ?? folders.data);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    backupDir: resolve(env.FAM_BACKUP_DIR ?? `${dataDir}-backups`),
    backupDays: env.FAM_BACKUP_DAYS,
    keyFile: resolve(env.FAM_KEY_FILE ?? join(folders.config, 'key')),
    keyFileIsExplicit: env.FAM_KEY_FILE !== undefined,
    databaseUrl: env.DATABASE_URL,
    storageEncrypted: env.FAM_STORAGE_ENCRYPTED === 'true',
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    tlsCert: env.TLS_CERT,
    tlsKey: env.TLS_KEY,
    trustProxy: env.TRUST_PROXY,
    /** Addresses, or `@domain`; empty lets anyone who can sign in create an organization. */
    orgCreators: env.FAM_ORG_CREATORS.map((entry) => entry.toLowerCase()),
    signInRate: env.FAM_SIGN_IN_RATE,
    iosAppIds: env.FAM_IOS_APP_IDS,
    androidPackage: env.FAM_ANDROID_PACKAGE,
    androidCertFingerprints: env.FAM_ANDROID_CERT_SHA256,
    logLevel: env.LOG_LEVEL,
  };
}

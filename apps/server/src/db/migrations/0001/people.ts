import type { Ddl } from '../ddl';

export async function createPeopleTables(ddl: Ddl) {
  await ddl(`create table users (id KEY primary key, email KEY not null unique, "createdAt" KEY not null)`);
  await ddl(`create table sessions (
    "tokenHash" KEY primary key,
    "userId" KEY not null references users (id),
    "createdAt" KEY not null,
    "expiresAt" KEY not null)`);
  await ddl(`create index "sessionsByUser" on sessions ("userId")`);
  await ddl(`create table passkeys (
    id KEY primary key,
    "userId" KEY not null references users (id),
    "credentialId" KEY not null unique,
    "publicKey" text not null,
    counter bigint not null,
    name text not null,
    "createdAt" KEY not null,
    "lastUsedAt" KEY)`);
  await ddl(`create index "passkeysByUser" on passkeys ("userId")`);
  await ddl(`create table "passkeyChallenges" (
    "challengeHash" KEY primary key,
    "userId" KEY references users (id),
    "expiresAt" KEY not null)`);
  await ddl(`create table "signInCodes" (
    id KEY primary key,
    email KEY not null,
    "codeHash" text not null,
    "wrongTries" integer not null,
    "createdAt" KEY not null,
    "usedAt" KEY)`);
  await ddl(`create index "signInCodesByEmail" on "signInCodes" (email, "createdAt")`);
  await ddl(`create table organizations (
    id KEY primary key,
    name text not null,
    currency text not null,
    "fiscalStartMonth" integer not null,
    "timeZone" text not null,
    "closedThrough" KEY,
    "createdAt" KEY not null,
    seq bigint not null,
    "referencesSeq" bigint not null,
    "lifetimeCost" text not null)`);
  await ddl(`create table members (
    id KEY primary key,
    "orgId" KEY not null references organizations (id),
    "userId" KEY references users (id),
    email KEY not null,
    role text not null,
    status text not null,
    "createdAt" KEY not null,
    unique ("orgId", email))`);
  await ddl(`create index "membersByUser" on members ("userId")`);
  await ddl(`create index "membersByEmail" on members (email)`);
}

import { z } from 'zod';
import { assetRecord, revisionRecord } from '../assets/asset';
import { assetEdit, newAsset, newCondition, newRevision } from '../assets/inputs';
import { newReading, usageEntryRecord } from '../assets/usage';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';

const versionQuery = z.strictObject({ version: field.queryNumber('Version', 1, 2_000_000_000) });

export const createAsset = endpoint({
  method: 'POST',
  path: '/assets',
  summary: 'Register an asset, with an opening balance if it comes from another ledger',
  access: 'manageAssets',
  body: newAsset,
  reply: assetRecord,
  creates: true,
});

export const getAsset = endpoint({
  method: 'GET',
  path: '/assets/:id',
  summary: 'Read an asset, with its book value today or on another day',
  access: 'readAssets',
  query: z.strictObject({ asOf: field.day('As-of date').optional() }),
  reply: assetRecord,
});

export const editAsset = endpoint({
  method: 'PATCH',
  path: '/assets/:id',
  summary: 'Correct an asset; a change to cost, salvage, life or dates restates its past',
  access: 'manageAssets',
  body: assetEdit,
  reply: assetRecord,
});

export const deleteAsset = endpoint({
  method: 'DELETE',
  path: '/assets/:id',
  summary: 'Delete an asset that has no events besides its creation',
  access: 'manageAssets',
  query: versionQuery,
});

export const reviseValue = endpoint({
  method: 'POST',
  path: '/assets/:id/revisions',
  summary: 'Set a new life, salvage or stated value from a date on',
  access: 'manageAssets',
  body: newRevision,
  reply: revisionRecord,
  creates: true,
});

export const withdrawRevision = endpoint({
  method: 'DELETE',
  path: '/assets/:id/revisions/:revisionId',
  summary: 'Withdraw the latest revision',
  access: 'manageAssets',
  query: versionQuery,
  reply: assetRecord,
});

export const recordCondition = endpoint({
  method: 'POST',
  path: '/assets/:id/condition',
  summary: "Record an asset's condition",
  access: 'fieldWork',
  body: newCondition,
  reply: assetRecord,
});

export const logUsage = endpoint({
  method: 'POST',
  path: '/assets/:id/usage',
  summary: 'Log a meter reading',
  access: 'fieldWork',
  body: newReading,
  reply: usageEntryRecord,
  creates: true,
});

export const listUsage = endpoint({
  method: 'GET',
  path: '/assets/:id/usage',
  summary: 'List readings, latest first, with the earliest that stands',
  access: 'readAssets',
  query: z.strictObject(pageQuery),
  reply: pageOf(usageEntryRecord).extend({ first: usageEntryRecord.nullable() }),
});

export const voidReading = endpoint({
  method: 'POST',
  path: '/assets/:id/usage/:entryId/void',
  summary: 'Void the latest reading',
  access: 'manageAssets',
  body: z.strictObject({ reason: field.requiredText('Reason', LIMITS.notesLength) }),
  reply: assetRecord,
});

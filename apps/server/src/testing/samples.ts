import { addAttachment } from '@fam/domain/api/attachments';
import { createAsset, getAsset, logUsage, reviseValue } from '@fam/domain/api/assets';
import { closeAudit, openAudit } from '@fam/domain/api/audits';
import { requestDisposal } from '@fam/domain/api/disposals';
import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { inviteMember } from '@fam/domain/api/members';
import { createPlan } from '@fam/domain/api/plans';
import * as lists from '@fam/domain/api/references';
import { createOrder } from '@fam/domain/api/service-orders';
import { requestTransfer } from '@fam/domain/api/transfers';
import { addDays } from '@fam/domain/day';
import type { z } from 'zod';
import { newId } from '../ids';
import type { Client } from './client';

/** An organization to make samples in. Its `admin` creates what each one needs. */
export interface World {
  admin: Client;
  orgId: string;
  technicianId: string;
  /** Goes into every name, so that a leak can be recognized. */
  marker: string;
}

export interface Sample {
  params: Record<string, string>;
  query?: Record<string, any>;
  body?: Record<string, any>;
}

/** Optional fields that a sample needs to be valid. Optional ids are always set. */
const ADDED: Record<string, string[]> = {
  'PATCH /assets/:id': ['name'],
  'PATCH /tasks/:id': ['title'],
  'POST /plans': ['intervalDays'],
  'POST /audits/:id/marks': ['result'],
};

/** The record that a path's `:id`, or a field such as `toLocationId`, stands for. */
const CREATES: Record<string, Endpoint> = {
  asset: createAsset,
  usage: logUsage,
  revision: reviseValue,
  attachment: addAttachment,
  audit: openAudit,
  transfer: requestTransfer,
  disposal: requestDisposal,
  member: inviteMember,
  plan: createPlan,
  order: createOrder,
  location: lists.createLocation,
  department: lists.createDepartment,
  category: lists.createCategory,
  provider: lists.createProvider,
};

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const fieldsOf = (schema?: z.ZodType): Record<string, z.ZodType> =>
  (schema as z.ZodObject)?.shape ?? {};

/** A valid request for any endpoint, on records made for it alone. A field it does not know fails the test. */
export async function sampleOf(
  target: Endpoint,
  { admin, orgId, technicianId, marker }: World,
): Promise<Sample> {
  const unique = () => `${marker}-${newId().slice(-12)}`;
  const yesterday = addDays(new Date().toISOString().slice(0, 10), -1);
  const made: Record<string, any> = {};
  const record = async (kind: string) =>
    (made[kind] ??= await admin.call(CREATES[kind]!, await build(CREATES[kind]!)));

  async function idOf(kind: string, endpoint: Endpoint): Promise<string> {
    if (kind === 'organization') return orgId;
    if (kind === 'passkey') return newId();
    if (kind === 'task') return (await record('plan')).taskId;
    const { id } = await record(kind);
    if (kind === 'audit' && endpoint.path.startsWith('/reports'))
      await admin.call(closeAudit, { params: { id } });
    return id;
  }

  const newEntry = async (create: Endpoint) => (await admin.call(create, { body: { name: unique() } })).id;
  const fixed: Record<string, unknown> = {
    purchaseDate: addDays(yesterday, -400),
    closedThrough: '2020-01-01',
    cost: '12000',
    salvageValue: '0',
    estCost: '100',
    actualCost: '90',
    recoveredAmount: '10',
    reading: '10',
    usefulLifeMonths: 24,
    defaultLifeMonths: 60,
    intervalDays: 30,
    fiscalStartMonth: 1,
    currency: 'USD',
    condition: 'fair',
    method: 'sale',
    result: 'found',
    role: 'viewer',
    code: '000000',
    credential: {},
    assigneeId: technicianId,
    actorId: technicianId,
    data: PIXEL,
  };

  async function valueOf(name: string, endpoint: Endpoint): Promise<unknown> {
    if (name in fixed) return fixed[name];
    if (['id', 'taskId', 'nextTaskId'].includes(name)) return newId();
    if (['name', 'tag', 'title', 'reason', 'description'].includes(name)) return unique();
    if (/^date$|Date$|Due$/.test(name)) return yesterday;
    if (name === 'email') return `${unique()}@example.com`;
    if (name === 'tags') return [unique()];
    if (name === 'rows')
      return [
        { row: 2, tag: unique(), name: unique(), purchaseDate: yesterday, cost: '5', usefulLifeMonths: 12 },
      ];
    if (name === 'version') return (await admin.call(getAsset, { params: await record('asset') })).version;
    if (name === 'parentId' || name === 'toLocationId') return newEntry(lists.createLocation);
    if (name === 'toDeptId') return newEntry(lists.createDepartment);
    if (name === 'locationIds') return [(await record('asset')).locationId];
    const kind = name.replace(/^exactL/, 'l').replace(/Id$/, '');
    if (!(kind in CREATES)) throw new Error(`No sample value for ${name} of ${endpointKey(endpoint)}.`);
    return idOf(kind, endpoint);
  }

  async function fill(schema: z.ZodType | undefined, endpoint: Endpoint) {
    const values: Record<string, unknown> = {};
    const key = endpointKey(endpoint);
    for (const [name, field] of Object.entries(fieldsOf(schema))) {
      const wanted =
        !field.safeParse(undefined).success || /^id$|Id$/.test(name) || ADDED[key]?.includes(name);
      if (wanted) values[name] = await valueOf(name, endpoint);
    }
    if (endpoint === createAsset) values.usageUnit = 'hours';
    return schema && values;
  }

  async function build(endpoint: Endpoint): Promise<Sample> {
    const params: Record<string, string> = {};
    for (const [, segment = '', name = ''] of endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g))
      params[name] = await idOf(segment.replace(/ies$/, 'y').replace(/s$/, ''), endpoint);
    return { params, query: await fill(endpoint.query, endpoint), body: await fill(endpoint.body, endpoint) };
  }

  return build(target);
}

export const worldOf = (
  company: { admin: Client; org: { id: string }; technician: { member: { id: string } } },
  marker = 'Ours',
): World => ({
  admin: company.admin,
  orgId: company.org.id,
  technicianId: company.technician.member.id,
  marker,
});

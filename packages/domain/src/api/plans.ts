import { z } from 'zod';
import * as field from '../fields';
import { newPlan, planEdit } from '../maintenance/inputs';
import { planRecord } from '../maintenance/records';
import { endpoint, noFields, pageOf, pageQuery } from './endpoint';

export const createPlan = endpoint({
  method: 'POST',
  path: '/plans',
  summary: 'Plan maintenance by days or by usage, and open its first task',
  access: 'manageAssets',
  body: newPlan,
  reply: planRecord,
  creates: true,
});

export const listPlans = endpoint({
  method: 'GET',
  path: '/plans',
  summary: "List an asset's plans, stopped ones included",
  access: 'manageAssets',
  query: z.strictObject({ assetId: field.id('Asset'), ...pageQuery }),
  reply: pageOf(planRecord),
});

export const editPlan = endpoint({
  method: 'PATCH',
  path: '/plans/:id',
  summary: 'Change a plan and its open task',
  access: 'manageAssets',
  body: planEdit,
  reply: planRecord,
});

export const stopPlan = endpoint({
  method: 'POST',
  path: '/plans/:id/stop',
  summary: 'End a plan and cancel its open task',
  access: 'manageAssets',
  body: noFields,
  reply: planRecord,
});

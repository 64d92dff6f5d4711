import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';

const MAX_SERVICES = 50;

const id = field.id().optional();
const archived = z.boolean('Archived must be true or false.').optional();

const department = z.strictObject({ name: field.requiredText('Name') });
const location = department.extend({ parentId: field.id('Parent location').nullable() });
const category = department.extend({
  defaultLifeMonths: field.wholeNumber('Default useful life', 1, LIMITS.lifeMonths),
});
const provider = department.extend({
  contact: field.text('Contact', 1_000),
  services: z
    .array(field.requiredText('Service'), 'Services must be a list of names.')
    .max(MAX_SERVICES, `A provider can list at most ${MAX_SERVICES} services.`),
});

export const newLocation = location.extend({ id, parentId: location.shape.parentId.default(null) });
export const newDepartment = department.extend({ id });
export const newCategory = category.extend({ id });
export const newProvider = provider.extend({
  id,
  contact: provider.shape.contact.default(''),
  services: provider.shape.services.default([]),
});

export const locationEdit = location.partial().extend({ archived });
export const departmentEdit = department.partial().extend({ archived });
export const categoryEdit = category.partial().extend({ archived });
export const providerEdit = provider.partial().extend({ archived });

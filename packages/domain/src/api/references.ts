import { z } from 'zod';
import * as input from '../references/inputs';
import {
  categoryRecord,
  departmentRecord,
  ENTRY_NOUNS,
  type ListName,
  locationRecord,
  providerRecord,
  referencesRecord,
} from '../references/records';
import { endpoint } from './endpoint';

export const getReferences = endpoint({
  method: 'GET',
  path: '/references',
  summary: 'Read all locations, departments, categories, providers and members',
  access: 'readAssets',
  reply: referencesRecord,
});

const listEndpoints = <L extends ListName, R extends z.ZodType, N extends z.ZodType, E extends z.ZodType>(
  list: L,
  record: R,
  newEntry: N,
  edit: E,
) => ({
  list: endpoint({
    method: 'GET',
    path: `/${list}` as const,
    summary: `List ${list} by name, archived ones included`,
    access: 'readAssets',
    reply: z.object({ items: z.array(record) }),
  }),
  create: endpoint({
    method: 'POST',
    path: `/${list}` as const,
    summary: `Add a ${ENTRY_NOUNS[list]}`,
    access: 'administer',
    body: newEntry,
    reply: record,
    creates: true,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: `/${list}/:id` as const,
    summary: `Edit, archive or restore a ${ENTRY_NOUNS[list]}`,
    access: 'administer',
    body: edit,
    reply: record,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: `/${list}/:id` as const,
    summary: `Delete a ${ENTRY_NOUNS[list]}, or archive it if any record uses it, history included`,
    access: 'administer',
    reply: z.object({ outcome: z.enum(['deleted', 'archived']) }),
  }),
});

export const LIST_ENDPOINTS = {
  locations: listEndpoints('locations', locationRecord, input.newLocation, input.locationEdit),
  departments: listEndpoints('departments', departmentRecord, input.newDepartment, input.departmentEdit),
  categories: listEndpoints('categories', categoryRecord, input.newCategory, input.categoryEdit),
  providers: listEndpoints('providers', providerRecord, input.newProvider, input.providerEdit),
};

export const {
  list: listLocations,
  create: createLocation,
  edit: editLocation,
  remove: removeLocation,
} = LIST_ENDPOINTS.locations;

export const { create: createDepartment, edit: editDepartment } = LIST_ENDPOINTS.departments;

export const { create: createCategory, edit: editCategory } = LIST_ENDPOINTS.categories;

export const {
  create: createProvider,
  edit: editProvider,
  remove: removeProvider,
} = LIST_ENDPOINTS.providers;

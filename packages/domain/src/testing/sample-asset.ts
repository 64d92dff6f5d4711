import type { Asset } from '../assets/asset';
import { created } from '../assets/changes';
import { type NewAsset, newAsset } from '../assets/inputs';
import type { Books } from '../books';

const ID = '01900000-0000-7000-8000-000000000001';

export const BOOKS: Books = { currency: 'USD', today: '2026-01-15', closedThrough: null };

/** 12,000 falling to 2,000 over 60 months from 2024-01-15, so worth 8,000 on `BOOKS.today`. */
export const sampleInput = (fields: Partial<NewAsset> = {}) =>
  newAsset.parse({
    tag: 'FL-001',
    name: 'Forklift',
    categoryId: ID,
    locationId: ID,
    departmentId: ID,
    purchaseDate: '2024-01-15',
    cost: '12000',
    salvageValue: '2000',
    usefulLifeMonths: 60,
    ...fields,
  });

export const sampleAsset = (fields: Partial<Asset> = {}): Asset => ({
  ...created(sampleInput(), { id: ID, orgId: ID, at: '2024-01-15T09:00:00.000Z' }, BOOKS),
  ...fields,
});

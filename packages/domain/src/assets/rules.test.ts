import { describe, expect, it } from 'vitest';
import type { Problem } from '../refusal';
import { BOOKS, sampleAsset, sampleInput } from '../testing/sample-asset';
import { changedFields, created, edited } from './changes';
import { restatementOf } from './restatement';
import {
  deletionProblems,
  editProblems,
  newAssetProblems,
  newRevisionProblems,
  withdrawalProblems,
} from './rules';

const CLOSED = { ...BOOKS, closedThrough: '2024-12-31' };
const terms = {
  effectiveDate: '2025-06-30',
  usefulLifeMonths: 60,
  salvageValue: '2000.00',
  bookValue: null,
  reason: 'Review',
};
const writeDown = { ...terms, id: 'first', bookValue: '5000.00' };
const asset = sampleAsset();
const revised = sampleAsset({ revisions: [writeDown] });

const only = (field: string, words: string) => [
  expect.objectContaining({ field, message: expect.stringContaining(words) }) as Problem,
];

describe('a new asset', () => {
  it.each([
    [{ salvageValue: '12000.01' }, 'salvageValue', 'more than the cost'],
    [{ cost: '10.005' }, 'cost', 'more decimals'],
    [{ purchaseDate: '2026-01-16' }, 'purchaseDate', 'future'],
    [{ inServiceDate: '2024-01-14' }, 'inServiceDate', 'before the purchase'],
    [{ openingBookValue: '5000' }, 'openingDate', 'needs its date'],
    [{ openingDate: '2025-12-31' }, 'openingBookValue', 'needs its book value'],
    [{ openingDate: '2023-12-31', openingBookValue: '5000' }, 'openingDate', 'before the purchase'],
    [{ openingDate: '2025-12-31', openingBookValue: '12001' }, 'openingBookValue', 'more than the cost'],
    [{ openingDate: '2025-12-31', openingBookValue: '1999' }, 'openingBookValue', 'less than the salvage'],
    [
      { openingDate: '2025-12-31', openingBookValue: '5000', usefulLifeMonths: 12 },
      'remainingLifeMonths',
      'remaining life',
    ],
  ])('is refused with %j', (fields, field, words) => {
    expect(newAssetProblems(sampleInput(fields), BOOKS)).toEqual(only(field, words));
  });

  it('may be bought today, keep its whole cost and enter service later', () => {
    const input = sampleInput({
      purchaseDate: BOOKS.today,
      salvageValue: '12000',
      inServiceDate: '2027-01-01',
    });
    expect(newAssetProblems(input, BOOKS)).toEqual([]);
  });

  it('runs an opening balance down over its remaining life', () => {
    const input = sampleInput({
      usefulLifeMonths: 12,
      openingDate: '2025-12-31',
      openingBookValue: '5000',
      remainingLifeMonths: 10,
    });
    expect(newAssetProblems(input, BOOKS)).toEqual([]);
    expect(created(input, { id: 'a', orgId: 'o', at: '' }, BOOKS).bookValue).toBe('4700.00');
  });

  it('cannot be bought inside closed books', () => {
    expect(newAssetProblems(sampleInput(), CLOSED)).toEqual(only('purchaseDate', '2024-12-31'));
    expect(newAssetProblems(sampleInput({ purchaseDate: '2025-01-01' }), CLOSED)).toEqual([]);
  });
});

describe('an edit', () => {
  it('holds only what differs', () => {
    expect(changedFields(asset, { cost: '12000', name: 'Reach truck', version: 1 }, 'USD')).toEqual({
      name: 'Reach truck',
    });
  });

  it('applies the formula to the new fields', () => {
    expect(edited(asset, { usefulLifeMonths: 48 }, BOOKS).bookValue).toBe('7000.00');
  });

  it('says what it restates, and that a stated value stands', () => {
    expect(restatementOf(asset, { name: 'Reach truck' }, BOOKS)).toBeNull();
    expect(restatementOf(asset, { usefulLifeMonths: 48 }, BOOKS)).toMatch(
      /15 Feb 2024.*\$8,000.00 to \$7,000.00/,
    );
    expect(restatementOf(revised, { cost: '13000' }, BOOKS)).toMatch(
      /stays.*30 Jun 2025, \$5,000.00, still stands/,
    );
  });

  it('restates nothing before the first charge', () => {
    const boughtToday = sampleAsset({ purchaseDate: BOOKS.today });
    expect(restatementOf(boughtToday, { usefulLifeMonths: 48 }, BOOKS)).toBeNull();
  });

  it('is judged with the fields it leaves alone', () => {
    expect(editProblems(asset, { cost: '1999' }, BOOKS)).toEqual(only('salvageValue', 'more than the cost'));
    expect(editProblems(revised, { cost: '4000' }, BOOKS)).toEqual(only('cost', 'revision of 2025-06-30'));
  });

  it('cannot restate or regroup closed books, but can rename', () => {
    expect(editProblems(asset, { usefulLifeMonths: 48 }, CLOSED)).toEqual(
      only('usefulLifeMonths', 'from 2024-02-15'),
    );
    expect(editProblems(asset, { categoryId: 'other' }, CLOSED)).toEqual(only('categoryId', 'closed'));
    expect(editProblems(asset, { name: 'Reach truck', cost: '12000' }, CLOSED)).toEqual([]);
  });

  it('corrects the place only until the first transfer', () => {
    const move = { locationId: 'other' };
    expect(editProblems(asset, move, BOOKS)).toEqual([]);
    expect(editProblems({ ...asset, movedOn: '2025-01-01' }, move, BOOKS)).toEqual(
      only('locationId', 'transfer'),
    );
    expect(editProblems({ ...asset, status: 'pending_transfer' }, move, BOOKS)).toEqual(
      only('locationId', 'transfer'),
    );
  });

  it('keeps the unit once a reading exists', () => {
    const metered = sampleAsset({ usageUnit: 'km', lastUsageReading: '0', lastUsageDate: '2025-01-01' });
    expect(editProblems(metered, { usageUnit: 'hours' }, BOOKS)).toEqual(only('usageUnit', 'fixed'));
    expect(editProblems({ ...metered, usageUnit: 'none' }, { usageUnit: 'hours' }, BOOKS)).toEqual([]);
  });

  it('leaves values alone while a disposal is pending, and everything once it is approved', () => {
    const pending = sampleAsset({ status: 'pending_disposal' });
    expect(editProblems(pending, { name: 'Old' }, BOOKS)).toEqual([]);
    expect(editProblems(pending, { cost: '9000' }, BOOKS)).toEqual(only('status', 'waiting for approval'));
    expect(editProblems(sampleAsset({ status: 'disposed' }), { name: 'Old' }, BOOKS)).toEqual(
      only('status', 'read-only'),
    );
  });
});

describe('a revision', () => {
  it('can keep or extend a life that an opening balance took past 600 months', () => {
    const opening = { ...writeDown, effectiveDate: '2025-01-15', usefulLifeMonths: 780 + 120 };
    const old = sampleAsset({ purchaseDate: '1960-01-15', revisions: [opening] });
    const lasting = (usefulLifeMonths) => newRevisionProblems(old, { ...terms, usefulLifeMonths }, BOOKS);
    expect(lasting(900)).toEqual([]);
    expect(lasting(785 + 600)).toEqual([]);
    expect(lasting(785 + 601)).toEqual(only('usefulLifeMonths', 'at most 1,385 months'));
  });

  it.each([
    [{ effectiveDate: '2026-01-16' }, 'effectiveDate', 'future'],
    [{ effectiveDate: '2024-01-14' }, 'effectiveDate', 'before the purchase'],
    [{ bookValue: '12000.01' }, 'bookValue', 'more than the cost'],
    [{ bookValue: '1999.99' }, 'bookValue', 'less than the salvage'],
    [{ salvageValue: '9500' }, 'salvageValue', '$9,166.67'],
    [{ usefulLifeMonths: 17 }, 'usefulLifeMonths', '17 months have passed'],
    [{ usefulLifeMonths: 601 }, 'usefulLifeMonths', 'at most 600 months'],
  ])('is refused with %j', (fields, field, words) => {
    expect(newRevisionProblems(asset, { ...terms, ...fields }, BOOKS)).toEqual(only(field, words));
  });

  it('needs no life when no value is left to charge', () => {
    expect(newRevisionProblems(asset, { ...terms, usefulLifeMonths: 1, bookValue: '2000' }, BOOKS)).toEqual(
      [],
    );
  });

  it('follows the one before it', () => {
    expect(newRevisionProblems(revised, terms, BOOKS)).toEqual(only('effectiveDate', 'earlier revision'));
    expect(newRevisionProblems(revised, { ...terms, effectiveDate: '2025-07-01' }, BOOKS)).toEqual([]);
  });

  it('stops at 100', () => {
    const full = sampleAsset({ revisions: Array(100).fill(writeDown) });
    expect(newRevisionProblems(full, terms, BOOKS)).toEqual(only('effectiveDate', 'at most 100'));
  });

  it('may be dated on the closing day when it moves no closed figure', () => {
    const onClosing = { ...terms, effectiveDate: '2024-12-31', usefulLifeMonths: 96 };
    expect(newRevisionProblems(asset, onClosing, CLOSED)).toEqual([]);
    expect(newRevisionProblems(asset, { ...onClosing, bookValue: '5000' }, CLOSED)).toEqual(
      only('effectiveDate', 'closed'),
    );
  });

  it('is withdrawn only when it is the latest and outside closed books', () => {
    expect(withdrawalProblems(revised, 'first', CLOSED)).toEqual([]);
    expect(withdrawalProblems(revised, 'other', BOOKS)).toEqual(only('id', 'latest'));
    expect(withdrawalProblems(revised, 'first', { ...BOOKS, closedThrough: '2025-06-30' })).toEqual(
      only('id', 'closed'),
    );
  });
});

it('does not delete an asset out of closed books', () => {
  expect(deletionProblems(asset, BOOKS)).toEqual([]);
  expect(deletionProblems(asset, CLOSED)).toEqual(only('id', 'closed'));
});

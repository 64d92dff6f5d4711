import { BOOKS, sampleAsset } from '@fam/domain/testing/sample-asset';
import { expect, it } from 'vitest';
import { copiedValues } from './values';

it('copies a purchase, unless the books of its day are closed', () => {
  const source = sampleAsset({
    purchaseDate: '2024-01-15',
    inServiceDate: '2024-02-01',
    invoiceRef: 'INV-1',
  });
  const copyWhenClosed = (closedThrough) => copiedValues(source, { ...BOOKS, closedThrough });
  expect(copyWhenClosed('2024-01-14')).toMatchObject({ purchaseDate: '2024-01-15', invoiceRef: 'INV-1' });
  expect(copyWhenClosed('2024-01-15')).toMatchObject({
    purchaseDate: BOOKS.today,
    inServiceDate: null,
    invoiceRef: null,
  });
});

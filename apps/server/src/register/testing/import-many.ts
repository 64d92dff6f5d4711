import { importAssets } from '@fam/domain/api/exchange';
import type { Company } from '../../testing/company';

/** Assets `T-00000` onwards, spread over three categories. */
export const importMany = (company: Company, count: number) =>
  company.admin.call(importAssets, {
    body: {
      rows: Array.from({ length: count }, (_, n) => ({
        ...{ row: n + 2, tag: `T-${String(n).padStart(5, '0')}`, name: `Thing ${n}` },
        ...{ category: `Kind ${n % 3}`, location: 'Plant', department: 'Production' },
        ...{ purchaseDate: '2024-01-15', cost: '100', usefulLifeMonths: 3 },
      })),
    },
  });

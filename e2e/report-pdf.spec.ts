import { queryFor, REPORT_ENDPOINTS, type ReportQuery } from '@fam/domain/api/reports';
import { tablesHtml } from '@fam/domain/documents/table-html';
import { pagedForWebKit } from '@fam/domain/documents/webkit-pages';
import { REPORT_KINDS, type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import type { Company } from '@fam/server/testing/company';
import { expect, test } from './support/fixtures';
import { clippedText, printedPages } from './support/pdf';
import { seedMany, seedWork, seedYear } from './support/report-books';

async function documentOf({ viewer, org }: Company, kind: ReportKind, query: ReportQuery = {}) {
  const table = await viewer.call(REPORT_ENDPOINTS[kind].table, {
    query: { ...queryFor(kind, query), rows: 'print' },
  });
  return tablesHtml([table], org.timeZone);
}

const NAMES = {
  a: '<b>x</b>&lt;',
  b: '旋盤 Станок',
  c: `</td>${'Unbroken'.repeat(23)} END`,
  d: 'شاحنة Φορτηγό',
  depot: '"<i>Köln',
};

const EXPECTED: Record<ReportKind, string[]> = {
  register: [
    'As of 31 Dec 2025',
    NAMES.b,
    'Φορτηγό',
    '</td>Unbroken',
    'END',
    NAMES.depot,
    'Total 59,600.00 35,478.95 24,121.05',
  ],
  'roll-forward': [
    '1 Jan 2025 to 31 Dec 2025',
    '65,600.00 6,000.00 12,000.00 59,600.00',
    '25,008.33 6,762.29 6,375.00 2,666.67 35,478.95',
    '40,591.67 24,121.05',
  ],
  depreciation: ['June 2025', '6,762.29', '6,375.00'],
  additions: [NAMES.b, '10 Mar 2025', 'Total 6,000.00'],
  disposals: [NAMES.a, '12,000.00 2,666.67 9,333.33 9,000.00 -333.33'],
  transfers: ['10 Jan 2026', NAMES.a, NAMES.depot],
  'asset-sheet': ['D-1', 'Φορτηγό', '6,375.00', '18,421.05'],
  'overdue-tasks': ['Brake check', '5 Jan 2026'],
  'maintenance-cost': ['Oil change', NAMES.b, 'Total 150.25'],
  'found-rate': ['Depot count', '50%'],
  audit: ['Depot count', '50%', 'C-1', 'D-1', 'Missing'],
};

test('every report prints its figures, and awkward names stay text', async ({ page, server }) => {
  const name = 'Ωmega "</style><script>" & Söhne\\';
  const company = await server.company({ name, timeZone: 'Asia/Tokyo' });
  const year = await seedYear(company, NAMES);
  const audit = await seedWork(company, year);
  const queries: Partial<Record<ReportKind, ReportQuery>> = {
    register: { asOf: '2025-12-31' },
    transfers: { from: '2026-01-01', to: '2026-01-31', locationId: year.depot.id },
  };

  for (const kind of REPORT_KINDS) {
    const query = queries[kind] ?? {
      from: '2025-01-01',
      to: '2025-12-31',
      assetId: year.d.id,
      auditId: audit.id,
    };
    const { html, widthMm } = await documentOf(company, kind, query);
    const pages = await printedPages(page, html, kind);
    for (const text of [
      name,
      REPORTS[kind].title,
      'Currency USD',
      '(Asia/Tokyo)',
      'Scope',
      ...EXPECTED[kind],
    ])
      expect.soft(pages.join('\n'), kind).toContain(text);
    expect
      .soft(pages.at(-1), kind)
      .toMatch(new RegExp(`Söhne\\\\ · .* Page ${pages.length} of ${pages.length}`));
    expect.soft(await clippedText(page, html, widthMm), kind).toEqual([]);
  }
});

test('a long report repeats its header on each page, also when it is cut for iOS', async ({
  page,
  company,
}) => {
  await seedMany(company, 150);
  const document = await documentOf(company, 'register');
  // Chromium stands in for WebKit by being told not to repeat headers.
  const asOnIos = pagedForWebKit(document).replace('</style>', 'thead { display: table-row-group; }</style>');

  for (const [name, html] of [
    ['plain', document.html],
    ['cut', asOnIos],
  ]) {
    const pages = await printedPages(page, html, name);
    expect(pages.length).toBeGreaterThan(2);
    for (const text of pages) expect(text.match(/Tag Name Location/g), name).toHaveLength(1);
    expect(pages.join('').match(/N-\d{4}/g)).toEqual(
      Array.from({ length: 150 }, (_, index) => `N-${String(index + 1).padStart(4, '0')}`),
    );
    expect(pages.at(-1)).toContain('Total 15,000.00 0.00 15,000.00');
  }
});

test('the widest totals are cut into bands and lose no digit', async ({ page, company }) => {
  await seedMany(company, 900, '9999999999999.99');
  const { html, widthMm } = await documentOf(company, 'roll-forward');
  const text = (await printedPages(page, html, 'widest')).join('\n');
  expect(text.match(/^ ?Total/gm)!.length).toBeGreaterThan(1);
  expect(text.match(/ 8,999,999,999,999,991\.00/g)).toHaveLength(4);
  expect(await clippedText(page, html, widthMm)).toEqual([]);
});

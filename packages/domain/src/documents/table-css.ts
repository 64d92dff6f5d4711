export const TABLE_FONT_PT = 8;

/** Any text as a CSS string: every character but a letter, digit or space is escaped. */
const cssString = (text: string) =>
  `"${text.replace(/[^A-Za-z0-9 ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16).padStart(6, '0')} `)}"`;

/** The look of a printed report. `footer` stands at the foot of each page, beside its number. */
export const tableCss = (footer: string) => `
  @page {
    @bottom-left { content: ${cssString(footer)}; font: 7pt Arial, sans-serif; color: #666; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7pt Arial, sans-serif; color: #666; white-space: nowrap; }
  }
  body { font-size: 9pt; line-height: 1.35; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
  section + section { break-before: page; }
  @media screen { section + section { margin-top: 36pt; } }
  header { padding-bottom: 8pt; border-bottom: 1.5pt solid #2f9459; }
  h1, h2, p, dl, dd { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.2; letter-spacing: -0.3pt; }
  h2 { margin-top: 14pt; font-size: 10.5pt; break-after: avoid; }
  dt { color: #666; }
  .organization { color: #26784a; font-weight: 700; font-size: 10pt; }
  .period { font-size: 10.5pt; }
  .particulars { display: flex; flex-wrap: wrap; gap: 0 16pt; margin-top: 5pt; font-size: 8pt; }
  .particulars b { color: #666; font-weight: 400; }
  .projection { margin-left: 4pt; padding: 1pt 6pt; border-radius: 8pt; background: #dbeafe; color: #1d4ed8; font-size: 8pt; font-weight: 700; }
  .boxes { display: flex; flex-wrap: wrap; gap: 7pt; margin-top: 11pt; }
  .boxes > div { flex: 1 1 auto; padding: 7pt 9pt; border: 0.75pt solid #dde3ea; border-radius: 6pt; }
  .boxes > :only-child { flex: 0 1 auto; min-width: 25%; }
  .boxes > :first-child { background: #e6ffee; border-color: #2f9459; }
  .boxes dt, .facts dt { font-size: 7.5pt; }
  .boxes dd { font-size: 13pt; font-weight: 700; }
  .facts { display: flex; flex-wrap: wrap; gap: 7pt 0; margin-top: 12pt; }
  .facts > div { width: 25%; padding-right: 9pt; break-inside: avoid; }
  .facts > .long { width: 100%; break-inside: auto; }
  .facts dd { white-space: pre-wrap; }
  .note { margin-top: 11pt; color: #666; }
  table { width: 100%; margin-top: 11pt; border-collapse: collapse; table-layout: fixed; font-size: ${TABLE_FONT_PT}pt; }
  h2 + table { margin-top: 4pt; }
  tr { break-inside: avoid; }
  th, td { padding: 0.35em 0.6em; text-align: left; vertical-align: top; unicode-bidi: isolate; }
  thead th { background: #111b21; color: #fff; vertical-align: bottom; }
  td { border-bottom: 0.5pt solid #dde3ea; }
  .number { text-align: right; }
  td.number, td.date { white-space: nowrap; }
  .heading { break-after: avoid; }
  .heading td { padding-top: 0.9em; color: #26784a; font-weight: 700; }
  .subtotal, .total { break-before: avoid; font-weight: 700; }
  .subtotal td { background: #f7f7f7; }
  .total td { border-top: 1pt solid #111b21; border-bottom: 2.25pt double #111b21; background: #ececec; }`;

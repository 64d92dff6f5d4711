import { dayIn, formatDay } from '../day';
import { LIMITS } from '../limits';
import { fitColumns, type FittedColumn, widthsOf } from '../reports/fit-columns';
import {
  countRows,
  type Grid,
  labelSpan,
  type Line,
  rowLines,
  rowsLeftOut,
  shownColumns,
  subtotalGrid,
  subtotalsTitle,
} from '../reports/grid';
import {
  type CellType,
  type Figure,
  formatCell,
  formatPeriod,
  isNumeric,
  type ReportTable,
} from '../reports/table';
import { counted } from '../text';
import { html, type Printable, printable } from './html';
import { TABLE_FONT_PT, tableCss } from './table-css';

const MARGIN_MM = 12;
const emsAcross = (paperMm: number) => ((paperMm - 2 * MARGIN_MM) / 25.4) * (72 / TABLE_FONT_PT);
const ROOM = { portrait: emsAcross(210), landscape: emsAcross(297) };

/** Portrait is kept while text wraps only a little. */
const TOLERATED_WRAPPING = 1.15;
const LONG_FACT = 80;

const classOf = (type: CellType) => (isNumeric(type) ? 'number' : type);

function lineHtml(line: Line, columns: readonly FittedColumn[]) {
  const span = line.kind === 'row' ? 0 : labelSpan(columns, line);
  const cells = columns.slice(span).map(({ at, type }) => {
    const cell = line.cells[at] ?? null;
    return html`<td class="${classOf(type)}">
      ${(cell !== null || line.kind === 'row') && formatCell(cell, type)}
    </td>`;
  });
  return html`<tr class="${line.kind}">
    ${line.kind !== 'row' && html`<td colspan="${span}">${line.label}</td>`}${cells}
  </tr>`;
}

const gridHtml = (grid: Grid, room: number) =>
  fitColumns(grid, room).map(
    (columns) =>
      html`<table>
        <thead>
          <tr>
            ${columns.map(({ label, type, share }) => html`<th class="${classOf(type)}" style="width: ${(share * 100).toFixed(2)}%">${label}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${grid.lines.map((line) => lineHtml(line, columns))}
        </tbody>
      </table>`,
  );

function figuresHtml(className: string, figures: readonly Figure[], currency: string) {
  const items = figures.map(({ label, type, value }) => {
    const text = formatCell(value, type, currency) || '–';
    return html`<div class="${text.length > LONG_FACT && 'long'}">
      <dt>${label}</dt>
      <dd>${text}</dd>
    </div>`;
  });
  return items.length > 0 && html`<dl class="${className}">${items}</dl>`;
}

function madeIn(timeZone: string, instant: Date): string {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  return `${formatDay(dayIn(timeZone, instant))}, ${clock.format(instant)} (${timeZone})`;
}

function gridsOf(table: ReportTable) {
  const leftOut = rowsLeftOut(table);
  return {
    subtotals: leftOut || table.subtotals.length > 1 ? subtotalGrid(table) : null,
    rows: leftOut || table.rowCount === 0 ? null : { columns: shownColumns(table), lines: rowLines(table) },
  };
}

function sectionHtml(table: ReportTable, timeZone: string, room: number) {
  const { subtotals, rows } = gridsOf(table);
  const note = rowsLeftOut(table)
    ? `This report has ${countRows(table)}, and a PDF lists at most ${counted(LIMITS.pdfRows, 'row')}. The totals above cover them all, and the CSV lists each one.`
    : table.rowCount === 0 && 'There is nothing to list.';
  return html`<section>
    <header>
      <p class="organization">${table.organization}</p>
      <h1>${table.title}</h1>
      <p class="period">
        ${formatPeriod(table.period)} ${table.projected && html`<span class="projection">Projection</span>`}
      </p>
      <p class="particulars">
        <span><b>Scope</b> ${table.scope.join(' · ') || 'Whole organization'}</span>
        <span><b>Currency</b> ${table.currency}</span>
        <span><b>Made</b> ${madeIn(timeZone, new Date(table.madeAt))}</span>
      </p>
    </header>
    ${figuresHtml('boxes', table.headline, table.currency)}
    ${figuresHtml('facts', table.facts, table.currency)}
    ${subtotals && [html`<h2>${subtotalsTitle(table)}</h2>`, gridHtml(subtotals, room)]}
    ${subtotals && rows && html`<h2>${countRows(table)}</h2>`} ${rows && gridHtml(rows, room)}
    ${note && html`<p class="note">${note}</p>`}
  </section>`;
}

function needsLandscape(table: ReportTable): boolean {
  return Object.values(gridsOf(table)).some((grid) => {
    const widths = grid && widthsOf(grid);
    return widths && (widths.least > ROOM.portrait || widths.wanted > ROOM.portrait * TOLERATED_WRAPPING);
  });
}

/** Reports as one A4 document, each starting on a new page. Times are given in `timeZone`. */
export function tablesHtml(
  tables: readonly [ReportTable, ...ReportTable[]],
  timeZone: string,
  title?: string,
): Printable {
  const [first] = tables;
  const name = title ?? `${first.title} · ${formatPeriod(first.period)}`;
  const landscape = tables.some(needsLandscape);
  const room = landscape ? ROOM.landscape : ROOM.portrait;
  return printable({
    title: name,
    css: tableCss(`${first.organization} · ${name} · ${first.currency}`),
    body: html`${tables.map((table) => sectionHtml(table, timeZone, room))}`,
    landscape,
    marginMm: MARGIN_MM,
  });
}

import type { Grid, GridColumn } from './grid';
import { formatCell } from './table';

// Widths are in ems and are estimated from the text, generously, since no font can be measured here.
const CHARACTER = 0.62;
const PADDING = 1.2;
const TEXT_WIDTH = { least: 8, most: 22 };

/** A column with its share of the table's width, from 0 to 1. */
export type FittedColumn = GridColumn & { share: number };

interface Measured {
  column: GridColumn;
  /** Amounts and dates never wrap, so for them this is the full width. */
  least: number;
  wanted: number;
}

const sum = (measured: readonly Measured[], width: 'least' | 'wanted') =>
  measured.reduce((total, each) => total + each[width], 0);

function measure({ columns, lines }: Grid): Measured[] {
  return columns.map((column) => {
    let longest = 0;
    for (const { cells } of lines) {
      const cell = cells[column.at] ?? null;
      longest = Math.max(longest, column.type === 'date' ? 10 : formatCell(cell, column.type).length);
    }
    const heading = Math.max(...column.label.split(' ').map((word) => word.length)) * CHARACTER;
    const content = longest * CHARACTER;
    const upTo = (limit: number) =>
      PADDING + Math.max(heading, column.type === 'text' ? Math.min(content, limit) : content);
    return { column, least: upTo(TEXT_WIDTH.least), wanted: upTo(TEXT_WIDTH.most) };
  });
}

/** The width that a table needs to be drawn in one piece, and the width at which little of its text wraps. */
export function widthsOf(grid: Grid) {
  const measured = measure(grid);
  return { least: sum(measured, 'least'), wanted: sum(measured, 'wanted') };
}

/** Room beyond the least goes first to text that would wrap, then to all columns alike. */
function share(band: readonly Measured[], room: number): FittedColumn[] {
  const [least, wanted] = [sum(band, 'least'), sum(band, 'wanted')];
  const growth = wanted === least ? 0 : Math.max(0, Math.min(1, (room - least) / (wanted - least)));
  const total = least + growth * (wanted - least);
  return band.map((each) => ({
    ...each.column,
    share: (each.least + growth * (each.wanted - each.least)) / total,
  }));
}

function sectionsOf(measured: readonly Measured[]): Measured[][] {
  const sections: Measured[][] = [];
  for (const each of measured) {
    const last = sections.at(-1);
    if (each.column.section && each.column.section === last?.[0]?.column.section) last.push(each);
    else sections.push([each]);
  }
  return sections;
}

/**
 * The columns in bands that each fit `room` ems, so that no figure is ever clipped. Most tables are one
 * band. A wider one is cut between its sections, and each band repeats the first column.
 */
export function fitColumns(grid: Grid, room: number): FittedColumn[][] {
  const [key, ...others] = measure(grid);
  if (!key) return [];
  const fits = (band: Measured[]) => sum(band, 'least') <= room;
  const pieces = sectionsOf(others).flatMap((section) =>
    fits([key, ...section]) ? [section] : section.map((each) => [each]),
  );
  let band = [key];
  const bands = [band];
  for (const piece of pieces) {
    if (band.length > 1 && !fits([...band, ...piece])) bands.push((band = [key]));
    band.push(...piece);
  }
  return bands.map((each) => share(each, room));
}

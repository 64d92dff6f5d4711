import type { Grid, GridColumn } from './grid';
import { formatCell } from './table';

// Widths are in ems and are estimated from the text, since no font can be measured here. The estimates
// cover the bold weights of the widest fonts that a report meets, Inter and DejaVu Sans.
const PADDING = 1.2;
const TEXT_WIDTH = { least: 7, most: 22 };

function emsOf(text: string): number {
  let ems = 0;
  for (const character of text)
    if (character >= '\u2e80') ems += 1;
    else if (' ,.'.includes(character)) ems += 0.34;
    else if (character >= '0' && character <= '9') ems += 0.68;
    else ems += character === character.toLowerCase() ? 0.58 : 0.8;
  return ems;
}

const WIDEST_DATE = '28 May 2028';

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
    const { at, type, label } = column;
    const cells = new Set(lines.map((line) => line.cells[at] ?? null));
    const texts = type === 'date' ? [WIDEST_DATE] : [...cells].map((cell) => formatCell(cell, type));
    const content = Math.max(0, ...texts.map(emsOf));
    const heading = Math.max(...label.split(' ').map(emsOf));
    const upTo = (limit: number) =>
      PADDING + Math.max(heading, type === 'text' ? Math.min(content, limit) : content);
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

/** Amounts that name no section are read together, so they are one. */
const sectionOf = ({ column }: Measured) => column.section ?? column.summed;

function sectionsOf(measured: readonly Measured[]): Measured[][] {
  const sections: Measured[][] = [];
  for (const each of measured) {
    const last = sections.at(-1);
    if (last?.[0] && sectionOf(each) && sectionOf(each) === sectionOf(last[0])) last.push(each);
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

import { z } from 'zod';
import { type Books, pastDayProblems } from '../books';
import * as field from '../fields';
import { groupDigits } from '../money';
import { type Problem, problemIf } from '../refusal';
import { type Asset, METER_UNITS } from './asset';
import { readOnlyProblems } from './status';

/** A meter reading as a whole number of thousandths, so that differences and thresholds are exact. */
export const toThousandths = (reading: string) => Math.round(Number(reading) * 1000);
export const fromThousandths = (thousandths: number) => String(thousandths / 1000);

export const formatReading = (reading: string, unit: string) =>
  unit === 'none' ? groupDigits(reading) : `${groupDigits(reading)} ${unit}`;

/** Readings may come before their unit, which can then be named once. */
export const unitIsFixed = ({ usageUnit, lastUsageReading }: Asset) =>
  usageUnit !== 'none' && lastUsageReading !== null;

/** A reading or an interval: a number or a decimal string in, its shortest decimal string out. */
export const meterValue = (label: string) =>
  z
    .union([z.string().trim(), z.number()], `${label} is required.`)
    .transform(String)
    .pipe(
      z
        .string()
        .regex(
          /^\d{1,11}(\.\d{1,3}0*)?$/,
          `${label} must be a number from 0, with at most 11 digits and 3 decimals.`,
        ),
    )
    .transform((reading) => fromThousandths(toThousandths(reading)));

export const newReading = z.strictObject({
  id: field.id().optional(),
  date: field.day('Date'),
  reading: meterValue('Reading'),
  unit: field
    .oneOf('Unit', METER_UNITS)
    .optional()
    .describe('Sets the asset’s usage unit, unless it already has readings in another.'),
  notes: field.notes().default(''),
});

export const usageEntryRecord = z.object({
  id: z.string(),
  assetId: z.string(),
  date: z.string(),
  reading: z.string(),
  notes: z.string(),
  actorId: z.string(),
  voidReason: z.string().nullable(),
});

export type NewReading = z.output<typeof newReading>;
export type UsageEntry = z.output<typeof usageEntryRecord>;

export function readingProblems(asset: Asset, input: NewReading, books: Books): Problem[] {
  const { lastUsageReading: last, lastUsageDate, usageUnit } = asset;
  return [
    ...readOnlyProblems(asset),
    ...problemIf(
      unitIsFixed(asset) && input.unit && input.unit !== usageUnit,
      'unit',
      `This asset's readings are in ${usageUnit}.`,
    ),
    ...problemIf(
      last !== null && toThousandths(input.reading) < toThousandths(last),
      'reading',
      `Reading cannot be lower than the last one, ${formatReading(last ?? '', usageUnit)}.`,
    ),
    ...pastDayProblems('date', 'Date', input.date, asset, books),
    ...problemIf(
      lastUsageDate && input.date < lastUsageDate,
      'date',
      `Date cannot be before the last reading, on ${lastUsageDate}.`,
    ),
  ];
}

export const withReading = (asset: Asset, { reading, date, unit }: NewReading): Asset => ({
  ...asset,
  usageUnit: unit ?? asset.usageUnit,
  lastUsageReading: reading,
  lastUsageDate: date,
});

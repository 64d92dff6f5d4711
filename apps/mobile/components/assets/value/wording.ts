import { counted } from '@fam/domain/text';

/** `5 years`, `1 year 6 months`, `8 months`. */
export function lifeInWords(months: number): string {
  const years = Math.floor(months / 12);
  const parts = [years > 0 && counted(years, 'year'), months % 12 > 0 && counted(months % 12, 'month')];
  return parts.filter(Boolean).join(' ');
}

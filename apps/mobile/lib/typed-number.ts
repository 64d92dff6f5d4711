export type TypedNumber = { decimal: string } | { fault: string };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Reads a number as people type it (`1,234.50`, `1.234,50`, `1 234,5`, `$12`) into a plain decimal string.
 * `decimals` is how many the quantity can have. One mark before exactly three digits may be either kind:
 * it is read the way the app prints numbers where that is the only likely sense, and otherwise refused.
 */
export function readTypedNumber(typed: string, decimals: number): TypedNumber {
  const [, sign = '', text = ''] = /^(-?)[$€£¥₹₩]?\s*(.*?)\s*[$€£¥₹₩]?$/.exec(typed.trim()) ?? [];
  const number = (whole = '', fraction = '') => ({
    decimal: sign + (whole.replace(/\D/g, '') || '0') + (fraction && `.${fraction}`),
  });

  const [, head, mark, tail = ''] = ONE_MARK_THEN_THREE_DIGITS.exec(text) ?? [];
  if (head) {
    if (mark === ',' && decimals < 3) return number(head + tail);
    if (mark === '.' && decimals >= 3) return number(head, tail);
    const asFraction = decimals > 0 ? `${head}.${tail.slice(0, decimals)}` : head;
    return { fault: `could be read two ways. Type ${head}${tail} or ${asFraction}` };
  }

  const match = [PLAIN, ...GROUPED].map((pattern) => pattern.exec(text)).find(Boolean);
  return match && /\d/.test(text) ? number(match[1], match[2]) : { fault: 'must be a number' };
}

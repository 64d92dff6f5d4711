import iso4217 from 'currency-codes';
import { LIMITS } from './limits';

/** A whole count of a currency's minor unit. One amount is always a safe integer; sums are bigints. */
export type Minor = number;

// XCG entered ISO 4217 after the edition that the library carries.
const DECIMALS = new Map([...iso4217.data.map(({ code, digits }) => [code, digits] as const), ['XCG', 2]]);

export const CURRENCIES = iso4217.data.map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code: string) => DECIMALS.has(code);

export function decimalsOf(currency: string): number {
  const decimals = DECIMALS.get(currency);
  if (decimals === undefined) throw new RangeError(`${currency} is not an ISO 4217 currency code.`);
  return decimals;
}

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Why `text` is not an amount of `currency`, as the end of a sentence; null when it is one. */
export function amountFault(text: string, currency: string): string | null {
  const [, sign, whole, fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole === undefined) return 'is not a number';
  if (sign) return 'cannot be negative';
  const decimals = decimalsOf(currency);
  if (/[1-9]/.test(fraction.slice(decimals))) return `has more decimals than ${currency} has (${decimals})`;
  if (whole.replace(/^0+/, '').length + decimals > LIMITS.amountDigits)
    return `is too large: the limit is ${LIMITS.amountDigits} digits, decimals included`;
  return null;
}

function minorDigits(text: string, currency: string): string {
  const [, sign, whole, fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole === undefined) throw new RangeError(`"${text}" is not a decimal amount.`);
  const decimals = decimalsOf(currency);
  return sign + whole + fraction.slice(0, decimals).padEnd(decimals, '0');
}

/** Reads one amount. Input from users passes `amountFault` first. */
export const toMinor = (text: string, currency: string): Minor => Number(minorDigits(text, currency));

/** Reads a total, which may be past 2^53. */
export const toMinorSum = (text: string, currency: string): bigint => BigInt(minorDigits(text, currency));

/** The decimal string that money travels as: `1000000` in USD is `"10000.00"`. */
export function toDecimal(minor: Minor | bigint, currency: string): string {
  const decimals = decimalsOf(currency);
  const sign = minor < 0 ? '-' : '';
  const digits = String(minor < 0 ? -minor : minor).padStart(decimals + 1, '0');
  return sign + (decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`);
}

/** An amount as it was typed, with the currency's decimals: `12000` in USD is `12000.00`. */
export const canonical = (amount: string, currency: string) => toDecimal(toMinor(amount, currency), currency);

/** `"-1234.50"` as `"-1,234.50"`, on the text itself so that no digit is lost. */
export const groupDigits = (decimal: string) =>
  decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

const SYMBOLS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹', KRW: '₩' };

export const currencyPrefix = (currency: string) => SYMBOLS[currency] ?? `${currency}\u00a0`;

/** An amount for people to read: `$10,000.00`, `-€333.33`, `KWD 824.862`. */
export function formatMoney(amount: string | Minor | bigint, currency: string): string {
  const decimal = typeof amount === 'string' ? amount : toDecimal(amount, currency);
  return groupDigits(decimal).replace(/^-?/, (sign) => sign + currencyPrefix(currency));
}

const CARRY_AT = 2 ** 52;

/** An exact running total that pays for bigint arithmetic only when a double would start to round. */
export class Sum {
  private carried = 0n;
  private running = 0;

  add(amount: Minor): void {
    this.running += amount;
    if (this.running >= CARRY_AT || this.running <= -CARRY_AT) {
      this.carried += BigInt(this.running);
      this.running = 0;
    }
  }

  addSum(other: Sum): void {
    if (other.carried !== 0n) this.carried += other.carried;
    this.add(other.running);
  }

  get total(): bigint {
    return this.carried + BigInt(this.running);
  }

  /** The total for JSON or SQL: a number while that is exact, and its digits beyond. */
  get plain(): number | string {
    return this.carried === 0n ? this.running : String(this.total);
  }
}

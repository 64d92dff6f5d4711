import { amountFault, currencyPrefix, decimalsOf, groupDigits, toDecimal, toMinor } from '@fam/domain/money';
import type { FieldValues } from 'react-hook-form';
import type { BoundField } from './Field';
import { NumericField } from './NumericField';
import type { InputOptions } from './TextField';

interface MoneyOptions {
  currency: string;
  /** Blank is null rather than an empty string. */
  nullable?: boolean;
}

/** Holds a decimal string. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  nullable,
  ...props
}: BoundField<Values, Output> & InputOptions & MoneyOptions) {
  const toText = (amount: string) =>
    amountFault(amount, currency) ? amount : groupDigits(toDecimal(toMinor(amount, currency), currency));
  return (
    <NumericField
      prefix={currencyPrefix(currency).trim()}
      {...props}
      codec={{
        decimals: decimalsOf(currency),
        blank: nullable ? null : '',
        unreadable: '?',
        fromDecimal: String,
        toText,
      }}
    />
  );
}

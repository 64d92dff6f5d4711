import type { FieldValues } from 'react-hook-form';
import type { BoundField } from './Field';
import { NumericField } from './NumericField';
import type { InputOptions } from './TextField';

/** Holds a number, or null when blank. It takes whole numbers unless `decimals` says otherwise. */
export function NumberField<Values extends FieldValues, Output>({
  decimals = 0,
  ...props
}: BoundField<Values, Output> & InputOptions & { decimals?: number }) {
  return (
    <NumericField
      {...props}
      codec={{ decimals, blank: null, unreadable: NaN, fromDecimal: Number, toText: String }}
    />
  );
}

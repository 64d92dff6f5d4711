import { ENCODINGS } from '@fam/domain/csv/decode';
import { Field } from '@/components/kit/form/Field';
import { SelectInput } from '@/components/kit/form/SelectInput';
import { optionsOf } from '@/components/kit/options';

export type Encoding = keyof typeof ENCODINGS;

export function EncodingField({
  value,
  onChange,
}: {
  value: Encoding;
  onChange: (encoding: Encoding) => void;
}) {
  return (
    <Field label="Text encoding" hint="Check that accented letters look right before you import.">
      <SelectInput
        label="Text encoding"
        options={optionsOf(ENCODINGS)}
        value={value}
        onChange={(encoding) => encoding && onChange(encoding)}
      />
    </Field>
  );
}

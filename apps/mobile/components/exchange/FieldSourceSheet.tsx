import { IMPORT_FIELDS, type ImportField } from '@fam/domain/csv/columns';
import { columnLetters, type Sheet as Table } from '@fam/domain/csv/sheet';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { DateInput } from '@/components/kit/form/DateInput';
import { Field } from '@/components/kit/form/Field';
import { SelectInput } from '@/components/kit/form/SelectInput';
import { SubmitContext } from '@/components/kit/form/submit-context';
import { LabelledInput } from '@/components/kit/form/TextField';
import { Sheet } from '@/components/kit/Sheet';

export interface FieldSource {
  column: number | null;
  value: string;
}

interface FieldSourceSheetProps {
  field: ImportField;
  sheet: Table;
  source: FieldSource;
  onChange: (source: FieldSource) => void;
  onClose: () => void;
}

/** The first few values of a column, to know it by. */
export const samplesOf = ({ rows }: Table, column: number, count: number) =>
  [...new Set(rows.slice(0, 50).map(({ cells }) => cells[column]?.replace(/\s+/g, ' ').slice(0, 40)))]
    .filter(Boolean)
    .slice(0, count)
    .join(' · ');

/** Chooses where one field comes from: a column, one value for the whole file, or both. */
export function FieldSourceSheet({ field, sheet, source, onChange, onClose }: FieldSourceSheetProps) {
  const [column, setColumn] = useState(source.column);
  const [value, setValue] = useState(source.value);
  const { label, kind } = IMPORT_FIELDS[field];
  const valueLabel =
    field === 'tag'
      ? 'Number the rows from'
      : column === null
        ? 'Value for the whole file'
        : 'Value for blank cells';
  const apply = () => {
    onChange({ column, value: value.trim() });
    onClose();
  };

  return (
    <Sheet
      title={label}
      subtitle="Where it comes from"
      onClose={onClose}
      footer={<Button label="Apply" onPress={apply} />}
    >
      <Field
        label="Column"
        hint={column === null ? undefined : samplesOf(sheet, column, 3) || 'Its first rows are empty.'}
      >
        <SelectInput
          label="Column"
          noneLabel="No column"
          options={sheet.headers.map((header, index) => ({
            value: index,
            label: `${columnLetters(index)}: ${header}`,
          }))}
          value={column}
          onChange={setColumn}
        />
      </Field>
      {kind === 'date' ? (
        <SubmitContext value={apply}>
          <Field label={valueLabel}>
            <DateInput label={valueLabel} value={value || null} onChange={(day) => setValue(day ?? '')} />
          </Field>
        </SubmitContext>
      ) : (
        <LabelledInput
          label={valueLabel}
          hint={
            field === 'tag' ? 'For rows without a tag. FA-0001 gives FA-0001, FA-0002 and so on.' : undefined
          }
          value={value}
          onChangeText={setValue}
          onSubmitEditing={apply}
          inputMode={kind === 'amount' || kind === 'duration' ? 'decimal' : 'text'}
        />
      )}
    </Sheet>
  );
}

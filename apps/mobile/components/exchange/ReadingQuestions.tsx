import { IMPORT_FIELDS, type ImportField } from '@fam/domain/csv/columns';
import { DATE_ORDER_LABELS } from '@fam/domain/csv/dates';
import { DECIMAL_MARK_LABELS } from '@fam/domain/csv/numbers';
import type { Convention, Reading, ReadingChoices } from '@fam/domain/csv/reader';
import { View } from 'react-native';
import { Field } from '@/components/kit/form/Field';
import { Notice } from '@/components/kit/Notice';
import { type Option, optionsOf } from '@/components/kit/options';
import { Segmented } from '@/components/kit/Segmented';

interface ChoiceProps<Way> extends Convention<Way> {
  label: string;
  options: Option<Way>[];
  onChange: (way: Way) => void;
}

/** Shows how the file is read, and asks where its values allow two readings. */
function Choice<Way extends string>({ label, way, question, options, onChange }: ChoiceProps<Way>) {
  if (way === null && !question) return null;
  return (
    <View className="gap-2">
      {question ? <Notice tone="warning" message={question} /> : null}
      <Field label={label}>
        <Segmented label={label} options={options} value={way} onChange={onChange} />
      </Field>
    </View>
  );
}

const LIFE_UNITS = optionsOf({ usefulLifeMonths: 'Months', usefulLifeYears: 'Years' });

interface ReadingQuestionsProps {
  reading: Reading;
  choices: ReadingChoices;
  onChange: (choices: ReadingChoices) => void;
  onEdit: (field: ImportField) => void;
}

export function ReadingQuestions({ reading, choices, onChange, onEdit }: ReadingQuestionsProps) {
  return (
    <>
      {reading.gaps.map(({ field, message, lifeColumn }) =>
        lifeColumn === undefined ? (
          <Notice
            key={message}
            tone="warning"
            message={message}
            action={{
              label: `Set ${IMPORT_FIELDS[field].label.toLowerCase()}`,
              onPress: () => onEdit(field),
            }}
          />
        ) : (
          <Choice
            key={message}
            label="Useful life is in"
            way={null}
            question={message}
            options={LIFE_UNITS}
            onChange={(unit) => onChange({ ...choices, mapping: { ...choices.mapping, [unit]: lifeColumn } })}
          />
        ),
      )}
      <Choice
        {...reading.dateOrder}
        label="Date order"
        options={optionsOf(DATE_ORDER_LABELS).filter(({ value }) => reading.dateOrders.includes(value))}
        onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
      />
      <Choice
        {...reading.decimal}
        label="Decimal mark"
        options={optionsOf(DECIMAL_MARK_LABELS)}
        onChange={(decimal) => onChange({ ...choices, decimal })}
      />
    </>
  );
}

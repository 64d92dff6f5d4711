import { counted } from '@fam/domain/text';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { Field } from '@/components/kit/form/Field';
import { Sheet } from '@/components/kit/Sheet';
import { ReferencePicker } from '@/components/references/ReferencePicker';
import { CHOICE_FILTERS, type FilterControls, REFERENCE_FILTERS, withField } from './filters';

interface FilterSheetProps extends FilterControls {
  /** How many assets match as things stand. */
  count: number | undefined;
  onClose: () => void;
}

/** Every filter at once, for a phone, where most of the chips are scrolled out of sight. */
export function FilterSheet({ filter, fixed, onChange, count, onClose }: FilterSheetProps) {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button label="Clear" variant="secondary" onPress={() => onChange({})} />
          <Button
            label={`Show ${count === undefined ? 'assets' : counted(count, 'asset')}`}
            className="flex-1"
            onPress={onClose}
          />
        </View>
      }
    >
      {REFERENCE_FILTERS.filter(({ field }) => !fixed[field]).map(({ field, kind }) => (
        <ReferencePicker
          key={field}
          withArchived
          kind={kind}
          value={filter[field]}
          onChange={(id) => onChange(withField(filter, field, id))}
        />
      ))}
      {CHOICE_FILTERS.filter(({ field }) => !fixed[field]).map(({ field, label, options }) => (
        <Field key={field} label={label}>
          <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={filter[field] === value}
                onPress={() => onChange(withField(filter, field, filter[field] === value ? null : value))}
              />
            ))}
          </View>
        </Field>
      ))}
    </Sheet>
  );
}

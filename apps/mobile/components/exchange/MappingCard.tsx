import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField } from '@fam/domain/csv/columns';
import type { Reading, ReadingChoices } from '@fam/domain/csv/reader';
import type { Sheet } from '@fam/domain/csv/sheet';
import { UNASSIGNED } from '@fam/domain/exchange/import-row';
import { counted } from '@fam/domain/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Divider } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { samplesOf } from './FieldSourceSheet';

/** What these fields become when the file does not give them. They are always listed. */
const WHEN_ABSENT: Partial<Record<ImportField, string>> = {
  category: UNASSIGNED,
  location: UNASSIGNED,
  department: UNASSIGNED,
  salvageValue: '0',
  usefulLifeMonths: "The category's life",
  condition: 'Good',
};

interface MappingCardProps {
  sheet: Sheet;
  reading: Reading;
  values: ReadingChoices['values'];
  onEdit: (field: ImportField) => void;
}

export function MappingCard({ sheet, reading: { mapping, gaps }, values = {}, onEdit }: MappingCardProps) {
  const [showAll, setShowAll] = useState(false);
  const isGiven = (field: ImportField) => mapping[field] !== undefined || Boolean(values[field]);
  const isOpen = (field: ImportField) => gaps.some((gap) => gap.field === field);
  const whenAbsent = (field: ImportField) =>
    field === 'usefulLifeMonths' && isGiven('usefulLifeYears') ? undefined : WHEN_ABSENT[field];
  const fields = IMPORT_FIELD_NAMES.filter(
    (field) => showAll || isGiven(field) || isOpen(field) || whenAbsent(field),
  );
  const unused = sheet.headers.filter((_, column) => !Object.values(mapping).includes(column));

  function sourceOf(field: ImportField): string {
    const column = mapping[field];
    const value = values[field];
    if (column !== undefined)
      return `Column “${sheet.headers[column]}”: ${samplesOf(sheet, column, 2) || 'empty'}${value ? `; ${value} if blank` : ''}`;
    if (value) return field === 'tag' ? `Numbered from ${value}` : `Whole file: ${value}`;
    if (isOpen(field)) return 'Choose a column or a value';
    return whenAbsent(field) ? `No column: ${whenAbsent(field)}` : 'No column';
  }

  return (
    <SectionCard
      collapsible
      title="Columns"
      icon="git-compare-outline"
      summary={`${sheet.headers.length - unused.length} of ${sheet.headers.length} used`}
    >
      <View>
        {fields.map((field) => (
          <View key={field}>
            <Divider />
            <ListRow
              testID={`mapping-${field}`}
              title={IMPORT_FIELDS[field].label}
              description={sourceOf(field)}
              icon={isOpen(field) ? 'help' : isGiven(field) ? 'checkmark' : 'remove'}
              tone={isOpen(field) ? 'warning' : isGiven(field) ? 'good' : 'neutral'}
              onPress={() => onEdit(field)}
            />
          </View>
        ))}
      </View>
      {unused.length > 0 && <Text variant="caption">Not imported: {unused.join(', ')}</Text>}
      {fields.length < IMPORT_FIELD_NAMES.length && (
        <Button
          small
          variant="plain"
          label={`Show ${counted(IMPORT_FIELD_NAMES.length - fields.length, 'more field')}`}
          onPress={() => setShowAll(true)}
        />
      )}
    </SectionCard>
  );
}

import { counted, fold, identityKey } from '@fam/domain/text';
import { type ComponentProps, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { messageOf } from '@/lib/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import type { Option } from './options';
import { PickerRow } from './PickerRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';

export interface PickerOption<Value extends string = string> extends Option<Value> {
  /** Shown in the row in place of a long `label`, such as the last part of a path. */
  title?: string;
  description?: string;
}

type Selection<Value> =
  | {
      multiple?: false;
      value: Value | null | undefined;
      onChange: (value: Value | null) => void;
      /** Adds a first row, such as "Any location", that chooses null. */
      noneLabel?: string;
    }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export type RecordPickerProps<Value extends string> = Selection<Value> & {
  visible?: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  isLoading?: boolean;
  /** Offers to add the text searched for. Resolves to the new record's value, which is then chosen. */
  onAdd?: (name: string) => Promise<Value | void> | void;
};

const SEARCH_FROM = 8;
const MOST_SHOWN = 60;

/** A sheet for choosing one record or several. */
export function RecordPicker<Value extends string>(props: RecordPickerProps<Value>) {
  return props.visible === false ? null : <OpenPicker {...props} />;
}

function OpenPicker<Value extends string>(props: RecordPickerProps<Value>) {
  const { title, options, isLoading, onClose, onAdd } = props;
  const [search, setSearch] = useState('');
  const [additions, setAdditions] = useState(0);
  const [adding, setAdding] = useState(false);
  const [failure, setFailure] = useState<string>();
  const name = search.trim();
  const matches = useMemo(() => {
    const wanted = fold(name);
    return options.filter(({ label, description = '' }) => fold(`${label} ${description}`).includes(wanted));
  }, [options, name]);

  const isChosen = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);
  const choose = (value: Value | null) => {
    if (!props.multiple) {
      props.onChange(value);
      onClose();
    } else if (value !== null) {
      props.onChange(
        isChosen(value) ? props.value.filter((other) => other !== value) : [...props.value, value],
      );
    }
  };
  const add = async () => {
    setAdding(true);
    try {
      const added = await onAdd?.(name);
      setSearch('');
      setAdditions(additions + 1);
      if (added) choose(added);
    } catch (error) {
      setFailure(messageOf(error));
    } finally {
      setAdding(false);
    }
  };

  const searchable = !!onAdd || options.length >= SEARCH_FROM;
  const canAdd =
    onAdd && name !== '' && !matches.some(({ label }) => identityKey(label) === identityKey(name));
  // A phone's search key only puts the keyboard away.
  const chooseFirst = () => {
    if (Platform.OS !== 'web' || name === '' || adding) return;
    if (matches[0]) choose(matches[0].value);
    else if (canAdd) void add();
  };
  const emptyText = name
    ? `Nothing matches “${name}”.`
    : onAdd
      ? 'None yet. Type a name to add the first.'
      : 'There are none yet.';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={options.length >= SEARCH_FROM}
      header={
        searchable && (
          <PickerSearch
            key={additions}
            label={onAdd ? 'Search or add' : 'Search'}
            onChange={setSearch}
            onSubmit={chooseFirst}
          />
        )
      }
      footer={props.multiple && <Button label="Done" onPress={onClose} />}
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {canAdd && (
        <Button label={`Add “${name}”`} icon="add" variant="secondary" small loading={adding} onPress={add} />
      )}
      <View role={props.multiple ? 'group' : 'radiogroup'} aria-label={`${title} options`} className="gap-1">
        {!props.multiple && props.noneLabel && !name ? (
          <PickerRow label={props.noneLabel} chosen={!props.value} onPress={() => choose(null)} />
        ) : null}
        {matches.slice(0, MOST_SHOWN).map(({ value, ...option }) => (
          <PickerRow
            key={value}
            {...option}
            multiple={props.multiple}
            chosen={isChosen(value)}
            onPress={() => choose(value)}
          />
        ))}
      </View>
      {matches.length > MOST_SHOWN && (
        <Text variant="caption" className="text-center">
          Search to reach the other {counted(matches.length - MOST_SHOWN, 'choice')}.
        </Text>
      )}
      {matches.length === 0 &&
        (isLoading ? (
          <SkeletonCards count={1} />
        ) : (
          <Text className="pb-4 text-center text-quiet">{emptyText}</Text>
        ))}
    </Sheet>
  );
}

/** Holds its own text: on a phone, props reach a sheet a render late, which would make the cursor jump. */
function PickerSearch({ onChange, ...field }: Omit<ComponentProps<typeof SearchField>, 'value'>) {
  const [text, setText] = useState('');
  const change = (typed: string) => {
    setText(typed);
    onChange(typed);
  };
  return <SearchField {...field} value={text} onChange={change} />;
}

import type { Asset } from '@fam/domain/assets/asset';
import { changedFields } from '@fam/domain/assets/changes';
import type { AssetFields } from '@fam/domain/assets/inputs';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useCramped } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';
import { useAction } from '@/hooks/useAction';
import { labelOf, useFieldText } from './useFieldText';

interface ConflictDiffProps {
  /** The server's copy, which stands unless the user says otherwise. */
  theirs: Asset;
  mine: Partial<AssetFields>;
  /** Gets the fields for which the user chose their own value. */
  onReapply: (chosen: Partial<AssetFields>) => unknown;
  onKeepTheirs: () => unknown;
}

function Side(props: { name: string; text: string | null; chosen: boolean; onPress: () => void }) {
  const { name, text, chosen, onPress } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={cn(
        'min-h-14 gap-0.5 rounded-2xl border px-3 py-2.5',
        !useCramped() && 'flex-1',
        chosen ? 'border-brand bg-good-tint' : 'border-line bg-field',
      )}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{name}</Text>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={18}
          color={chosen ? 'good' : 'quiet'}
        />
      </View>
      <Text variant="strong">{text ?? 'None'}</Text>
    </Touchable>
  );
}

/** An edit that met a newer copy of its asset: each field that differs, side by side, to choose between. */
export function ConflictDiff({ theirs, mine, onReapply, onKeepTheirs }: ConflictDiffProps) {
  const { organization } = useOrganization();
  const cramped = useCramped();
  const textOf = useFieldText();
  const { busy, run } = useAction();
  const [yielded, setYielded] = useState<Record<string, boolean>>({});
  const differing = changedFields(theirs, mine, organization.currency);
  const fields = Object.keys(differing);
  const chosen = Object.entries(differing).filter(([field]) => !yielded[field]);

  return (
    <View className="gap-4">
      {fields.length === 0 && <Text>The saved record already has your values.</Text>}
      {fields.map((field) => (
        <View key={field} role="radiogroup" aria-label={labelOf(field)} className="gap-1.5">
          <Text variant="strong">{labelOf(field)}</Text>
          <View className={cn('gap-2', !cramped && 'flex-row')}>
            {[true, false].map((isTheirs) => (
              <Side
                key={String(isTheirs)}
                name={isTheirs ? 'Theirs' : 'Mine'}
                text={textOf(field, isTheirs ? theirs : differing)}
                chosen={!!yielded[field] === isTheirs}
                onPress={() => setYielded({ ...yielded, [field]: isTheirs })}
              />
            ))}
          </View>
        </View>
      ))}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          small
          variant="secondary"
          label={fields.length > 0 ? 'Keep theirs' : 'Done'}
          disabled={busy}
          onPress={() => run(async () => onKeepTheirs())}
        />
        {fields.length > 0 && (
          <Button
            small
            label="Re-apply"
            loading={busy}
            disabled={chosen.length === 0}
            onPress={() => run(async () => onReapply(Object.fromEntries(chosen)))}
          />
        )}
      </View>
    </View>
  );
}

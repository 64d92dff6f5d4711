import { recordCondition } from '@fam/domain/api/assets';
import { type Asset, type Condition, CONDITION_LABELS, CONDITIONS } from '@fam/domain/assets/asset';
import { LIMITS } from '@fam/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { cn } from '@/components/kit/cn';
import { LabelledInput } from '@/components/kit/form/TextField';
import type { IconName } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { Notice } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { Touchable } from '@/components/kit/Touchable';
import { messageOf } from '@/lib/errors';
import { submit } from '@/lib/sync/submit';
import { CONDITION_TONES } from '../badges';

const CHOICES: Record<Condition, { icon: IconName; description: string }> = {
  new: { icon: 'sparkles-outline', description: 'Unused, or as good as' },
  good: { icon: 'checkmark-circle-outline', description: 'Works, with light wear' },
  fair: { icon: 'contrast-outline', description: 'Works, with clear wear' },
  poor: { icon: 'warning-outline', description: 'Needs repair soon' },
  broken: { icon: 'close-circle-outline', description: 'Cannot be used' },
};

/** Choosing a condition saves it, so the optional note comes first. */
export function ConditionSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const [note, setNote] = useState('');
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  const record = async (condition: Condition) => {
    setSaving(true);
    try {
      await submit(recordCondition, { params: { id: asset.id }, body: { condition, note } });
      toast(`Condition recorded as ${CONDITION_LABELS[condition].toLowerCase()}`);
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
      setSaving(false);
    }
  };

  return (
    <Sheet
      title="Record condition"
      subtitle={`${asset.tag} · one tap saves`}
      dirty={note !== ''}
      onClose={onClose}
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <LabelledInput
        label="Note"
        placeholder="Optional"
        maxLength={LIMITS.notesLength}
        value={note}
        onChangeText={setNote}
      />
      <View className="gap-2">
        {CONDITIONS.map((condition) => (
          <Touchable
            key={condition}
            disabled={saving}
            onPress={() => void record(condition)}
            className={cn(
              'flex-row items-center gap-3 rounded-2xl border bg-card px-3.5 py-2.5',
              condition === asset.condition ? 'border-brand' : 'border-line',
            )}
          >
            <IconTile icon={CHOICES[condition].icon} tone={CONDITION_TONES[condition]} />
            <View className="flex-1">
              <Text variant="strong">{CONDITION_LABELS[condition]}</Text>
              <Text variant="caption">{CHOICES[condition].description}</Text>
            </View>
            {condition === asset.condition && <Badge label="Current" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

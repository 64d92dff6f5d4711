import { CONDITION_LABELS, STATUS_LABELS } from '@fam/domain/assets/asset';
import { type AuditLine, type LineResult, RESULT_LABELS } from '@fam/domain/audits/records';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { cn } from '@/components/kit/cn';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { toastError } from '@/components/kit/toast';
import type { Tone } from '@/components/kit/tones';
import { useCramped, useWide } from '@/components/kit/useWide';
import { PendingMark } from '@/components/sync/PendingMark';
import { markLine } from '@/hooks/useAudits';
import { ResultCheckbox } from './ResultCheckbox';

const TONE_OF: Partial<Record<LineResult, Tone>> = {
  found: 'good',
  missing: 'danger',
  unexpected: 'warning',
};

interface LineCardProps {
  line: AuditLine;
  /** Absent where the line can only be read. */
  onEdit?: (line: AuditLine) => void;
}

export const LineCard = memo(function LineCard({ line, onEdit }: LineCardProps) {
  const { tag, result, assetStatus, condition } = line;
  const wide = useWide();
  const cramped = useCramped();
  const expected = result !== 'unexpected' && result !== 'not_counted';
  const status = assetStatus && assetStatus !== 'active' ? STATUS_LABELS[assetStatus] : null;
  const set = (wanted: 'found' | 'missing') => (checked: boolean) =>
    void markLine(line, { result: checked ? wanted : 'unchecked' }).catch(toastError);

  return (
    <Card testID={`line-${tag}`} className={cn('gap-3', wide && 'flex-row items-center')}>
      <View className={cn('gap-0.5', wide && 'flex-1')}>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading" className="shrink">
            {tag}
          </Text>
          {(!expected || !onEdit) && <Badge label={RESULT_LABELS[result]} tone={TONE_OF[result]} />}
          {status && <Badge label={status} tone="info" />}
          {condition && <Badge label={`Condition: ${CONDITION_LABELS[condition]}`} />}
          <PendingMark id={line.id} />
        </View>
        <Text numberOfLines={2}>{line.assetId ? line.name : 'Not in the register'}</Text>
        {line.location ? (
          <Text variant="caption">
            {result === 'unexpected' ? `Belongs in ${line.location}` : line.location}
          </Text>
        ) : null}
        {line.note ? (
          <Text variant="caption" numberOfLines={3}>
            “{line.note}”
          </Text>
        ) : null}
      </View>
      {onEdit && (
        <View className={cn('flex-row gap-2', cramped && 'flex-wrap', wide && 'w-[320px]')}>
          <ResultCheckbox
            label={expected ? 'Found' : 'Seen here'}
            tag={tag}
            tone="good"
            checked={line.seenAt !== null}
            onChange={set('found')}
          />
          {expected && (
            <ResultCheckbox
              label="Missing"
              tag={tag}
              tone="danger"
              checked={result === 'missing'}
              onChange={set('missing')}
            />
          )}
          <IconButton
            icon="create-outline"
            label={`Condition and note: ${tag}`}
            className={cn('bg-ground', cramped && 'w-full')}
            onPress={() => onEdit(line)}
          />
        </View>
      )}
    </Card>
  );
});

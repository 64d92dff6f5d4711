import { type Audit, type AuditCounts, expectedCount } from '@fam/domain/audits/records';
import { groupDigits } from '@fam/domain/money';
import { formatCell } from '@fam/domain/reports/table';
import { View } from 'react-native';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Text } from '@/components/kit/Text';

/** `2 found · 1 missing · 1 unexpected` */
export const tally = ({ found, missing, unexpected }: AuditCounts) =>
  groupedAll(`${found} found · ${missing} missing${unexpected ? ` · ${unexpected} unexpected` : ''}`);

const groupedAll = (text: string) => text.replace(/\d+/g, groupDigits);

/** How far an open audit has got, or how much a closed one found. */
export function AuditProgress({ audit: { status, counts, foundRate } }: { audit: Audit }) {
  const expected = expectedCount(counts);
  const checked = expected - counts.unchecked;
  const label =
    status === 'open'
      ? groupedAll(`${checked} of ${expected} checked`)
      : `Found-rate ${formatCell(foundRate, 'percent')}`;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{label}</Text>
        <Text variant="caption" numeric>
          {tally(counts)}
        </Text>
      </View>
      <ProgressBar label={label} value={status === 'open' ? checked / expected : (foundRate ?? 0)} />
    </View>
  );
}

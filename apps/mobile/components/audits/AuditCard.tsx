import type { Audit } from '@fam/domain/audits/records';
import { formatInstant } from '@fam/domain/day';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { PendingMark } from '@/components/sync/PendingMark';
import { AuditProgress } from './AuditProgress';

export const auditDates = ({ startedAt, closedAt }: Audit) =>
  closedAt ? `Closed ${formatInstant(closedAt)}` : `Opened ${formatInstant(startedAt)}`;

export function AuditCard({ audit, onPress }: { audit: Audit; onPress: () => void }) {
  const open = audit.status === 'open';
  return (
    <Card onPress={onPress} className="gap-3" testID="audit-card">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{audit.name}</Text>
          <Text variant="label" numberOfLines={2}>
            {audit.locations.join(', ')}
          </Text>
        </View>
        <PendingMark id={audit.id} />
        <Badge label={open ? 'Open' : 'Closed'} tone={open ? 'info' : 'neutral'} />
      </View>
      <AuditProgress audit={audit} />
      <Text variant="caption">{auditDates(audit)}</Text>
    </Card>
  );
}

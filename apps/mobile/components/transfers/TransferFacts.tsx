import { formatDay } from '@fam/domain/day';
import type { Transfer } from '@fam/domain/transfers/transfer';
import { View } from 'react-native';
import { FactGrid } from '@/components/kit/FactGrid';
import { Text } from '@/components/kit/Text';
import { useReferences } from '@/hooks/useReferences';

/** The name leads, since two paths side by side often differ only at the end. */
function Place({ id }: { id: string }) {
  const { locations, nameOf } = useReferences();
  const location = locations.get(id);
  return (
    <View className="max-w-full">
      <Text variant="strong">{location?.name}</Text>
      {location?.parentId && <Text variant="caption">{nameOf('location', location.parentId)}</Text>}
    </View>
  );
}

export function TransferFacts({ transfer }: { transfer: Transfer }) {
  const { nameOf } = useReferences();
  const { fromLocationId, toLocationId, fromDeptId, toDeptId, effectiveDate, movedOn } = transfer;
  const [relocates, reassigns] = [fromLocationId !== toLocationId, fromDeptId !== toDeptId];
  return (
    <FactGrid
      wideColumns={4}
      facts={[
        relocates && { label: 'From location', value: <Place id={fromLocationId} /> },
        relocates && { label: 'To location', value: <Place id={toLocationId} /> },
        reassigns && { label: 'From department', value: nameOf('department', fromDeptId) },
        reassigns && { label: 'To department', value: nameOf('department', toDeptId) },
        { label: 'Effective date', value: formatDay(effectiveDate) },
        movedOn !== null && movedOn !== effectiveDate && { label: 'Moved on', value: formatDay(movedOn) },
        { label: 'Reason', value: transfer.reason, full: true },
      ]}
    />
  );
}

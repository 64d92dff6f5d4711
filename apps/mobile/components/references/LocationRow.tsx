import type { Location } from '@fam/domain/references/records';
import { counted } from '@fam/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useWide } from '@/components/kit/useWide';
import { PendingMark } from '@/components/sync/PendingMark';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { EditEntryButton } from './EntryRow';

interface LocationRowProps {
  location: Location;
  /** Of the location and all inside it; undefined while they are not known. */
  totals?: { assetCount: number; bookValue: string | number };
  indented: boolean;
  /** For a location with others inside it. */
  branch?: { open: boolean; toggle: () => void };
  onEdit?: () => void;
}

// A phone has room for this many indents, and for a path only where the indent does not place the row.
const DEEPEST_INDENT = 4;

export function LocationRow({ location, totals, indented, branch, onEdit }: LocationRowProps) {
  const navigation = useNavigation();
  const { money } = useOrganization();
  const { tree, nameOf } = useReferences();
  const wide = useWide();
  const { id, name, parentId } = location;
  const depth = tree.lineageOf(parentId).length;
  const indent = indented ? Math.min(depth, DEEPEST_INDENT) : 0;
  const showsPath = depth > (wide ? 0 : indent);

  return (
    <View
      testID={`location-${name}`}
      className="flex-row items-center rounded-2xl border border-line bg-card px-1"
      style={{ marginLeft: indent * (wide ? 28 : 14) }}
    >
      {branch ? (
        <IconButton
          bare
          icon={branch.open ? 'chevron-down' : 'chevron-forward'}
          color="brand"
          label={`${branch.open ? 'Hide' : 'Show'} the locations in ${name}`}
          onPress={branch.toggle}
        />
      ) : (
        <View className="w-11 items-center">
          <Icon name="location-outline" color={location.archived ? 'quiet' : 'brand'} />
        </View>
      )}
      <Touchable
        className={cn(
          'min-h-[60px] flex-1 justify-center rounded-2xl py-2.5 pr-3',
          wide && 'flex-row items-center gap-3',
        )}
        onPress={() => navigation.navigate('AssetSelection', { title: tree.pathOf(id), locationId: id })}
      >
        <View className={cn(wide && 'flex-1')}>
          <Text variant="strong">{name}</Text>
          {showsPath && <Text variant="caption">{nameOf('location', parentId)}</Text>}
          <PendingMark id={id} className="my-1 self-start" />
        </View>
        {totals && (
          <View className={wide ? 'items-end' : 'flex-row flex-wrap items-baseline gap-x-2'}>
            <Text variant={wide ? 'strong' : 'body'} numeric className="text-[14px]">
              {money(totals.bookValue)}
            </Text>
            <Text variant="caption">{counted(totals.assetCount, 'asset')}</Text>
          </View>
        )}
      </Touchable>
      {onEdit && <EditEntryButton entry={location} onPress={onEdit} />}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { useOrganization } from '@/context/organization';

export function EmptyRegister() {
  const navigation = useNavigation();
  const { can } = useOrganization();
  return (
    <EmptyState
      icon="cube-outline"
      title="No assets yet"
      message={
        can('manageAssets')
          ? 'Enter what it cost and how long it will last. Its book value then keeps itself up to date.'
          : 'They appear here once an administrator or an asset manager adds them.'
      }
      action={
        can('manageAssets') && {
          label: 'Add first asset',
          icon: 'add',
          onPress: () => navigation.navigate('AssetForm'),
        }
      }
    >
      {can('administer') && (
        <Button
          label="Import a spreadsheet"
          icon="cloud-upload-outline"
          variant="plain"
          onPress={() => navigation.navigate('ImportExport')}
        />
      )}
    </EmptyState>
  );
}

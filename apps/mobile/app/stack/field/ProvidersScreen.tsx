import { EntryRow } from '@/components/references/EntryRow';
import { ListScreen } from '@/components/references/ListScreen';

export function ProvidersScreen() {
  return (
    <ListScreen
      list="providers"
      title="Providers"
      subtitle="Who services your assets"
      icon="construct-outline"
      purpose="Add the firms that you call for repairs and inspections. A service order names one."
      renderEntry={(provider, { edit }) => (
        <EntryRow
          entry={provider}
          icon="construct-outline"
          description={[provider.services.join(', '), provider.contact].filter(Boolean).join('\n')}
          onEdit={edit}
        />
      )}
    />
  );
}

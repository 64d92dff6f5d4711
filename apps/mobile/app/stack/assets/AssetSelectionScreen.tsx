import { assetFilter } from '@fam/domain/api/register';
import type { ScreenProps } from '@/app/navigation';
import { AssetList } from '@/components/assets/list/AssetList';
import { EmptyState } from '@/components/kit/EmptyState';
import { Screen } from '@/components/kit/Screen';

/** The assets behind a figure in a report, or in one location. */
export function AssetSelectionScreen({ route }: ScreenProps<'AssetSelection'>) {
  const { title = 'Assets', ...filter } = route.params ?? {};
  const { data: selection, error } = assetFilter.safeParse(filter);
  if (selection) return <AssetList title={title} selection={selection} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="link-outline"
        tone="neutral"
        title="This link is not complete"
        message={error.issues[0]?.message}
      />
    </Screen>
  );
}

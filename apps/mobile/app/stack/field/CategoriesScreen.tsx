import type { ScreenProps } from '@/app/navigation';
import { lifeInWords } from '@/components/assets/LifeField';
import { EntryRow } from '@/components/references/EntryRow';
import { ListScreen } from '@/components/references/ListScreen';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  return (
    <ListScreen
      list="categories"
      title="Categories"
      subtitle="Kinds of asset, and how long each lasts"
      icon="pricetags-outline"
      purpose="A category, such as Vehicles, groups assets in reports and fills in their useful life."
      renderEntry={(category, { edit }) => (
        <EntryRow
          entry={category}
          icon="pricetags-outline"
          description={`Default life ${lifeInWords(category.defaultLifeMonths)}`}
          onEdit={edit}
          onPress={() =>
            navigation.navigate('AssetSelection', { title: category.name, categoryId: category.id })
          }
        />
      )}
    />
  );
}

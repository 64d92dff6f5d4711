import type { ScreenProps } from '@/app/navigation';
import { EntryRow } from '@/components/references/EntryRow';
import { ListScreen } from '@/components/references/ListScreen';

export function DepartmentsScreen({ navigation }: ScreenProps<'Departments'>) {
  return (
    <ListScreen
      list="departments"
      title="Departments"
      subtitle="Who answers for each asset"
      icon="people-outline"
      purpose="Each asset belongs to one department, and reports can be split by it."
      renderEntry={(department, { edit }) => (
        <EntryRow
          entry={department}
          icon="people-outline"
          onEdit={edit}
          onPress={() =>
            navigation.navigate('AssetSelection', { title: department.name, departmentId: department.id })
          }
        />
      )}
    />
  );
}

import type { Row } from '@fam/domain/reports/table';
import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import { useOrganization } from '@/context/organization';

/** What opens a row's record; undefined when it has none, or the role may not see it. */
export function useOpenLink() {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList>>();
  const { can } = useOrganization();
  return (link: Row['link']) => {
    if (!link || (link.to === 'task' && !can('allTasks'))) return undefined;
    const { to, id } = link;
    if (to === 'audit')
      return () => navigation.dispatch(StackActions.push('Report', { kind: 'audit', auditId: id }));
    return () => navigation.navigate(to === 'asset' ? 'AssetDetail' : 'Task', { id });
  };
}

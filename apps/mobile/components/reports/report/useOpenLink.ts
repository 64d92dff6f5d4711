import type { Link } from '@fam/domain/reports/grid';
import { CommonActions, type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import { useOrganization } from '@/context/organization';

/** What opens a row's record, or narrows the report to its category; undefined when it has none, or the role may not see it. */
export function useOpenLink() {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList>>();
  const { can } = useOrganization();
  return (link: Link | undefined) => {
    if (!link || (link.to === 'task' && !can('allTasks'))) return undefined;
    const { to, id } = link;
    if (to === 'category') return () => navigation.dispatch(CommonActions.setParams({ categoryId: id }));
    if (to === 'audit')
      return () => navigation.dispatch(StackActions.push('Report', { kind: 'audit', auditId: id }));
    return () => navigation.navigate(to === 'asset' ? 'AssetDetail' : 'Task', { id });
  };
}

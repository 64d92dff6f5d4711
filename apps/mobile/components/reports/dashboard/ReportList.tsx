import { periodEnding } from '@fam/domain/reports/dashboard';
import { REPORT_KINDS, type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import { useNavigation } from '@react-navigation/native';
import { Grid } from '@/components/kit/Grid';
import type { IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import type { Tone } from '@/components/kit/tones';
import { useOrganization } from '@/context/organization';
import type { Viewpoint } from '@/hooks/useReports';

const LOOKS: Partial<Record<ReportKind, { icon: IconName; tone: Tone }>> = {
  register: { icon: 'book-outline', tone: 'good' },
  'roll-forward': { icon: 'git-commit-outline', tone: 'info' },
  depreciation: { icon: 'trending-down-outline', tone: 'warning' },
  additions: { icon: 'add-circle-outline', tone: 'good' },
  disposals: { icon: 'trash-outline', tone: 'danger' },
  transfers: { icon: 'swap-horizontal-outline', tone: 'info' },
  'found-rate': { icon: 'clipboard-outline', tone: 'warning' },
};

/** Each report opens on the tab's date and scope. */
export function ReportList({ viewpoint, onOpen }: { viewpoint: Viewpoint; onOpen?: () => void }) {
  const navigation = useNavigation();
  const { fiscalStartMonth } = useOrganization().organization;
  const { asOf, ...scope } = viewpoint;
  const open = (kind: ReportKind) => {
    const dates =
      asOf && (REPORTS[kind].takes === 'period' ? periodEnding(asOf, fiscalStartMonth) : { asOf });
    onOpen?.();
    navigation.navigate('Report', { kind, ...scope, ...dates });
  };

  return (
    <Grid columns={1} wideColumns={onOpen ? 1 : 2} gap={10}>
      {REPORT_KINDS.filter((kind) => REPORTS[kind].listed).map((kind) => (
        <ListRow
          key={kind}
          card
          title={REPORTS[kind].title}
          description={REPORTS[kind].description}
          {...LOOKS[kind]}
          onPress={() => open(kind)}
        />
      ))}
    </Grid>
  );
}

import type { ReportQuery } from '@fam/domain/api/reports';
import { fiscalYearStart } from '@fam/domain/day';
import { type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { useOrganization } from '@/context/organization';
import { AsOfChip } from '../AsOfChip';
import { ScopeChips } from '../ScopeChips';
import { PeriodBar } from './PeriodBar';

interface QueryControlsProps {
  kind: ReportKind;
  query: ReportQuery;
  onChange: (change: ReportQuery) => void;
}

/** The controls for whatever a kind of report takes. */
export function QueryControls({ kind, query, onChange }: QueryControlsProps) {
  const { today, organization } = useOrganization();
  const { takes, projects } = REPORTS[kind];
  const { to = today, from = fiscalYearStart(to, organization.fiscalStartMonth), by = 'year' } = query;

  if (takes === 'audit') return null;
  if (takes === 'asset')
    return (
      <ChipRow>
        <Chip label="By fiscal year" selected={by === 'year'} onPress={() => onChange({ by: undefined })} />
        <Chip label="By month" selected={by === 'month'} onPress={() => onChange({ by: 'month' })} />
      </ChipRow>
    );
  return (
    <View className="gap-3">
      {takes === 'period' && <PeriodBar period={{ from, to }} projects={projects} onChange={onChange} />}
      <ScopeChips scope={query} onChange={onChange}>
        {takes === 'asOf' && <AsOfChip asOf={query.asOf} onChange={(asOf) => onChange({ asOf })} />}
      </ScopeChips>
    </View>
  );
}

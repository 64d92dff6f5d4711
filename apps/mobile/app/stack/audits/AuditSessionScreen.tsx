import { type AuditLine, LISTED_RESULTS, type ListedResult, RESULT_LABELS } from '@fam/domain/audits/records';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation';
import { auditDates } from '@/components/audits/AuditCard';
import { AuditProgress } from '@/components/audits/AuditProgress';
import { CloseAuditButton } from '@/components/audits/CloseAuditButton';
import { LineCard } from '@/components/audits/LineCard';
import { LineSheet } from '@/components/audits/LineSheet';
import { ScanSheet } from '@/components/audits/ScanSheet';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { Notice } from '@/components/kit/Notice';
import { PagedList } from '@/components/kit/PagedList';
import { Screen } from '@/components/kit/Screen';
import { SearchField } from '@/components/kit/SearchField';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { useAudit, useAuditLines } from '@/hooks/useAudits';

const keyOf = ({ id }: AuditLine) => id;

export function AuditSessionScreen({ route, navigation }: ScreenProps<'AuditSession'>) {
  const { id } = route.params;
  const { can } = useOrganization();
  const [result, setResult] = useState<ListedResult>();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<AuditLine>();
  const [scanning, setScanning] = useState(false);
  const { data: audit, error, refetch } = useAudit(id);
  const lines = useAuditLines(id, result, search);
  const markable = audit?.status === 'open' && can('runAudits');
  const renderLine = useCallback(
    (line: AuditLine) => <LineCard line={line} onEdit={markable ? setEditing : undefined} />,
    [markable],
  );

  if (!audit)
    return (
      <Screen title="Audit">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards />}
      </Screen>
    );

  const openReport = () => navigation.navigate('Report', { kind: 'audit', auditId: id });
  const footer = markable ? (
    <>
      <NeedsConnection action="Closing the audit" compact />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Scan or add" icon="scan" className="grow px-3" onPress={() => setScanning(true)} />
        <CloseAuditButton id={id} onClosed={openReport} />
      </View>
    </>
  ) : (
    audit.status === 'closed' && (
      <Button label="View report" icon="document-text-outline" onPress={openReport} />
    )
  );
  const empty =
    search || result ? (
      <EmptyState icon="search" title="No lines match" message="Try another search, or choose All." />
    ) : (
      <EmptyState
        icon="cube-outline"
        title="Nothing to count"
        message="These locations held no assets when the audit opened."
      />
    );

  return (
    <>
      <PagedList
        title={audit.name}
        subtitle={auditDates(audit)}
        footer={footer}
        items={lines.items}
        keyOf={keyOf}
        renderItem={renderLine}
        empty={empty}
        isLoading={lines.isLoading}
        isLoadingMore={lines.isLoadingMore}
        error={lines.error}
        onRefresh={() => Promise.all([refetch(), lines.refetch()])}
        onEndReached={lines.loadMore}
        header={
          <>
            <Card className="gap-2">
              <Text variant="label" numberOfLines={2}>
                {audit.locations.join(', ')}
              </Text>
              <AuditProgress audit={audit} />
            </Card>
            <SearchField label="Search by tag or name" value={search} onChange={setSearch} />
            <ChipRow>
              <Chip label="All" selected={!result} onPress={() => setResult(undefined)} />
              {LISTED_RESULTS.filter((kind) => audit.counts[kind] > 0 || kind === result).map((kind) => (
                <Chip
                  key={kind}
                  label={`${RESULT_LABELS[kind]} ${audit.counts[kind].toLocaleString('en-US')}`}
                  selected={kind === result}
                  onPress={() => setResult(kind)}
                />
              ))}
            </ChipRow>
            {result === 'not_counted' && (
              <Notice message="These were in service or waiting for an approval when the audit opened. They are outside the found-rate." />
            )}
          </>
        }
      />
      {editing && <LineSheet line={editing} onClose={() => setEditing(undefined)} />}
      {scanning && <ScanSheet audit={audit} onClose={() => setScanning(false)} />}
    </>
  );
}

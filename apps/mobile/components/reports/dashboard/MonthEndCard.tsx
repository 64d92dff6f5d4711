import { formatDay } from '@fam/domain/day';
import { monthToClose } from '@fam/domain/reports/dashboard';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { CloseBooksSheet } from '@/components/people/CloseBooksSheet';
import { useOrganization } from '@/context/organization';
import { useReportFiles } from '@/hooks/useReportFiles';
import type { Viewpoint } from '@/hooks/useReports';

/** The latest finished month: whether its books are closed, and its reports in one PDF. */
export function MonthEndCard({ viewpoint: { asOf, ...scope } }: { viewpoint: Viewpoint }) {
  const [closing, setClosing] = useState(false);
  const { today, books, can } = useOrganization();
  const { openMonthEndPack } = useReportFiles();
  const month = monthToClose(asOf ?? today, today);
  const closed = books.closedThrough !== null && books.closedThrough >= month.to;

  return (
    <SectionCard title="Month end" icon="calendar-outline" testID="month-end">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{formatDay(month.to, 'MMMM YYYY')}</Text>
        <Badge
          tone={closed ? 'good' : 'warning'}
          icon={closed ? 'lock-closed' : 'lock-open'}
          label={closed ? 'Closed' : 'Open'}
        />
      </View>
      <Text variant="caption">
        Roll-forward, depreciation, additions, disposals, transfers and the register, in one PDF.
        {!closed && !can('administer') && ' Its figures can change until an administrator closes the books.'}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          label="Month-end pack"
          className="grow"
          onPress={() => openMonthEndPack(month, scope)}
        />
        {!closed && can('administer') && (
          <Button
            small
            variant="secondary"
            label="Close books"
            className="grow"
            onPress={() => setClosing(true)}
          />
        )}
      </View>
      {closing && <CloseBooksSheet through={month.to} onClose={() => setClosing(false)} />}
    </SectionCard>
  );
}

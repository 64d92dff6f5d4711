import { blockedRequests } from '@fam/domain/api/organizations';
import { addDays, type Day, formatDay } from '@fam/domain/day';
import * as field from '@fam/domain/fields';
import { closingProblems } from '@fam/domain/people/rules';
import { lastMonthEnd } from '@fam/domain/reports/dashboard';
import { counted } from '@fam/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { DateField } from '@/components/kit/form/DateField';
import { showFormError } from '@/components/kit/form/FormError';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { Skeleton } from '@/components/kit/Skeleton';
import { toast } from '@/components/kit/toast';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { useRead } from '@/hooks/useRead';
import { useOnline } from '@/hooks/useSync';
import { saveOrganization } from '@/lib/account';

const MOST_LISTED = 50;

export function CloseBooksSheet({ through, onClose }: { through?: Day; onClose: () => void }) {
  const { organization, today } = useOrganization();
  const navigation = useNavigation();
  const online = useOnline();
  const current = organization.closedThrough;
  const monthEnd = lastMonthEnd(today);
  const schema = field.withRules(
    z.object({ closedThrough: field.day('Closing date') }),
    ({ closedThrough }) => closingProblems(closedThrough, today),
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { closedThrough: through ?? (current && current > monthEnd ? current : monthEnd) },
  });

  const closedThrough = useWatch({ control: form.control, name: 'closedThrough' });
  const valid = schema.safeParse({ closedThrough }).success;
  const reopening = valid && current !== null && closedThrough < current;
  const closing = valid && !reopening;
  const blocked = useRead(
    blockedRequests,
    { params: { id: organization.id }, query: { closedThrough } },
    { enabled: closing },
  );
  const requests = (closing && blocked.data?.items) || [];

  const save = async (day: Day | null) => {
    await saveOrganization(organization.id, { closedThrough: day });
    toast(day ? `Books closed through ${formatDay(day)}` : 'Books reopened');
    onClose();
  };

  return (
    <FormSheet
      title="Close the books"
      subtitle="Freezes reported figures"
      form={form}
      onSubmit={(values) => save(values.closedThrough)}
      submitLabel={
        reopening ? 'Move the date back' : requests.length > 0 ? 'Close anyway' : 'Close the books'
      }
      submitDisabled={!online || (closing && blocked.isFetching)}
      onClose={onClose}
      footer={
        current && (
          <Button
            label="Reopen everything"
            variant="plain"
            small
            disabled={!online}
            onPress={() => save(null).catch((error: unknown) => showFormError(form, error))}
          />
        )
      }
    >
      <NeedsConnection action="Closing the books" />
      <DateField
        control={form.control}
        name="closedThrough"
        label="Closed through"
        required
        max={addDays(today, -1)}
      />
      {reopening && (
        <Notice
          tone="warning"
          message={`Figures after ${formatDay(closedThrough)} can change again. The activity log records this.`}
        />
      )}
      {closing && blocked.isLoading && <Skeleton className="h-12 rounded-2xl" />}
      {closing && online && blocked.error && <Notice tone="danger" message={blocked.error.message} />}
      {closing && blocked.data?.items.length === 0 && (
        <Notice tone="good" message="No pending request is affected." />
      )}
      {requests.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={`${counted(requests.length, 'pending request')} could no longer be approved`}
            message="Decide them first, or they will have to be rejected and made again with a later date."
          />
          <Card divided>
            {requests.slice(0, MOST_LISTED).map(({ id, kind, assetId, assetTag, assetName, date }) => (
              <ListRow
                key={id}
                icon={kind === 'transfer' ? 'swap-horizontal-outline' : 'trash-outline'}
                tone="warning"
                title={`${assetTag} · ${assetName}`}
                description={`${kind === 'transfer' ? 'Transfer' : 'Disposal'} on ${formatDay(date)}`}
                onPress={() => {
                  onClose();
                  navigation.navigate('AssetDetail', { id: assetId });
                }}
              />
            ))}
          </Card>
        </>
      )}
    </FormSheet>
  );
}

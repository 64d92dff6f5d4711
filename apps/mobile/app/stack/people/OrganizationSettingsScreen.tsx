import { organizationFields } from '@fam/domain/api/organizations';
import { formatDay } from '@fam/domain/day';
import { monthName } from '@fam/domain/people/months';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { FactGrid } from '@/components/kit/FactGrid';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { Screen } from '@/components/kit/Screen';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { CloseBooksSheet } from '@/components/people/CloseBooksSheet';
import { OrganizationFields } from '@/components/people/OrganizationFields';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { useOnline } from '@/hooks/useSync';
import { saveOrganization } from '@/lib/account';

export function OrganizationSettingsScreen() {
  const { name, currency, fiscalStartMonth, timeZone, closedThrough } = useOrganization().organization;
  const online = useOnline();
  const [sheet, setSheet] = useState<'details' | 'books'>();
  const close = () => setSheet(undefined);

  return (
    <Screen title="Settings" subtitle="They apply to everyone in the organization" width="narrow">
      <NeedsConnection action="Changing settings" />
      <SectionCard
        title="Organization"
        icon="business-outline"
        action={{ label: 'Edit', disabled: !online, onPress: () => setSheet('details') }}
      >
        <FactGrid
          wideColumns={3}
          facts={[
            { label: 'Name', value: name, full: true },
            { label: 'Currency', value: currency },
            { label: 'Fiscal year starts', value: monthName(fiscalStartMonth) },
            { label: 'Time zone', value: timeZone.replaceAll('_', ' ') },
          ]}
        />
      </SectionCard>
      <SectionCard title="Books" icon={closedThrough ? 'lock-closed-outline' : 'lock-open-outline'}>
        <Text variant="figure">{closedThrough ? `Closed through ${formatDay(closedThrough)}` : 'Open'}</Text>
        <Text className="text-quiet">
          Close the books once a period is reported. After that, any change that would alter a figure on or
          before the closing date is refused.
        </Text>
        <Button
          label={closedThrough ? 'Change the closing date' : 'Close the books'}
          disabled={!online}
          onPress={() => setSheet('books')}
        />
      </SectionCard>
      {sheet === 'details' && <DetailsSheet onClose={close} />}
      {sheet === 'books' && <CloseBooksSheet onClose={close} />}
    </Screen>
  );
}

function DetailsSheet({ onClose }: { onClose: () => void }) {
  const { id, name, currency, fiscalStartMonth, timeZone } = useOrganization().organization;
  const form = useForm({
    resolver: zodResolver(organizationFields),
    defaultValues: { name, currency, fiscalStartMonth, timeZone },
  });
  return (
    <FormSheet
      title="Organization"
      form={form}
      submitLabel="Save"
      onClose={onClose}
      onSubmit={async (fields) => {
        await saveOrganization(id, fields);
        toast('Settings saved');
        onClose();
      }}
    >
      <OrganizationFields control={form.control} />
    </FormSheet>
  );
}

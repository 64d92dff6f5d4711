import { requestDisposal } from '@fam/domain/api/disposals';
import type { Asset } from '@fam/domain/assets/asset';
import { isDay } from '@fam/domain/day';
import {
  disposalFields,
  disposalOutcome,
  disposalProblems,
  METHOD_LABELS,
  needsComplianceRef,
} from '@fam/domain/disposals/disposal';
import { withRules } from '@fam/domain/fields';
import { amountFault } from '@fam/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation';
import { ActiveAsset } from '@/components/approvals/ActiveAsset';
import { RequestForm } from '@/components/approvals/RequestForm';
import { outcomeFacts } from '@/components/disposals/DisposalFacts';
import { Card } from '@/components/kit/Card';
import { FactGrid } from '@/components/kit/FactGrid';
import { DateField } from '@/components/kit/form/DateField';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { optionsOf } from '@/components/kit/options';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';

const TITLE = 'Scrap or dispose';

function DisposalForm({ asset }: { asset: Asset }) {
  const { books, today, money } = useOrganization();
  const { currency } = books;
  const form = useForm({
    resolver: zodResolver(withRules(disposalFields, (values) => disposalProblems(asset, values, books))),
    defaultValues: {
      method: 'scrap',
      date: today,
      recoveredAmount: '0',
      counterparty: '',
      complianceRef: '',
      notes: '',
    },
  });
  const { control } = form;
  const [method, date, recoveredAmount] = useWatch({ control, name: ['method', 'date', 'recoveredAmount'] });
  const readable = isDay(date) && !amountFault(recoveredAmount, currency);

  return (
    <RequestForm
      kind="disposal"
      title={TITLE}
      asset={asset}
      form={form}
      send={(body) => submit(requestDisposal, { body })}
    >
      <SelectField
        control={control}
        name="method"
        label="Method"
        options={optionsOf(METHOD_LABELS)}
        required
      />
      <DateField
        control={control}
        name="date"
        label="Disposal date"
        min={asset.purchaseDate}
        max={today}
        required
      />
      <MoneyField
        control={control}
        name="recoveredAmount"
        label="Recovered amount"
        currency={currency}
        selectTextOnFocus
        required
      />
      {readable && (
        <Card>
          <FactGrid
            facts={outcomeFacts(disposalOutcome(asset, { date, recoveredAmount }, currency), money)}
          />
        </Card>
      )}
      <TextField
        control={control}
        name="complianceRef"
        label="Compliance reference"
        hint="The certificate or permit number. Add its PDF to the asset before approval."
        required={needsComplianceRef(method)}
        autoCorrect={false}
      />
      <TextField control={control} name="counterparty" label="Buyer or recycler" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </RequestForm>
  );
}

export const DisposalFormScreen = ({ route }: ScreenProps<'DisposalForm'>) => (
  <ActiveAsset id={route.params.assetId} title={TITLE}>
    {(asset) => <DisposalForm asset={asset} />}
  </ActiveAsset>
);

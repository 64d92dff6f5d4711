import { reviseValue } from '@fam/domain/api/assets';
import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { newRevision } from '@fam/domain/assets/inputs';
import { newRevisionProblems } from '@fam/domain/assets/rules';
import { isDay } from '@fam/domain/day';
import { withRules } from '@fam/domain/fields';
import { counted } from '@fam/domain/text';
import { standingOn } from '@fam/domain/value/standing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '@/components/kit/Card';
import { DateField } from '@/components/kit/form/DateField';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { TextField } from '@/components/kit/form/TextField';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';
import { FieldPairs } from '../FieldPairs';
import { LifeField } from '../LifeField';
import { ValueChange } from './ValueChange';

const revisionFields = newRevision.omit({ id: true, version: true });
// The preview need not wait for the reason.
const previewFields = revisionFields.omit({ reason: true }).strip();

export function ReviseSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const { books, today, money } = useOrganization();
  const { currency } = books;
  const { usefulLifeMonths, salvageValue } = asset.revisions.at(-1) ?? asset;
  const form = useForm({
    resolver: zodResolver(withRules(revisionFields, (input) => newRevisionProblems(asset, input, books))),
    defaultValues: { effectiveDate: today, usefulLifeMonths, salvageValue, bookValue: null, reason: '' },
  });
  const { control } = form;

  const typed = useWatch({ control });
  const draft = previewFields.safeParse(typed).data;
  const [problem] = draft ? newRevisionProblems(asset, { ...draft, reason: '' }, books) : [];
  const before = termsOf(asset, currency);
  const after = draft && !problem && termsOf({ ...asset, revisions: [...asset.revisions, draft] }, currency);
  const { effectiveDate } = typed;
  const then = effectiveDate && isDay(effectiveDate) ? standingOn(before, effectiveDate) : undefined;

  return (
    <FormSheet
      title="Revise value"
      subtitle={`${asset.tag} · earlier figures stay`}
      form={form}
      submitLabel="Save revision"
      onClose={onClose}
      onSubmit={async (values) => {
        await submit(reviseValue, {
          params: { id: asset.id },
          body: { ...values, version: asset.version },
        });
        toast('Value revised');
        onClose();
      }}
    >
      <DateField
        control={control}
        name="effectiveDate"
        label="Effective date"
        required
        min={asset.purchaseDate}
        max={today}
      />
      <FieldPairs>
        <LifeField
          control={control}
          name="usefulLifeMonths"
          label="Useful life"
          required
          hint={then?.monthsUsed ? `Includes the ${counted(then.monthsUsed, 'month')} used.` : undefined}
        />
        <MoneyField
          control={control}
          name="salvageValue"
          label="Salvage value"
          currency={currency}
          required
        />
      </FieldPairs>
      <MoneyField
        control={control}
        name="bookValue"
        label="Book value on that date"
        currency={currency}
        nullable
        hint={`For a write-down or an opening balance. Blank keeps ${then ? money(then.bookValue) : 'the value'}.`}
      />
      <TextField control={control} name="reason" label="Reason" required />
      <Card>
        {after ? (
          <ValueChange before={before} after={after} alsoOn={draft.effectiveDate} />
        ) : (
          <Text variant="caption">
            {problem?.message ?? 'The new figures show here once the fields are filled in.'}
          </Text>
        )}
      </Card>
    </FormSheet>
  );
}

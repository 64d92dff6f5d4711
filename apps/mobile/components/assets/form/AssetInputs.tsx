import { type Asset, CONDITION_LABELS } from '@fam/domain/assets/asset';
import { movesOnlyByTransfer } from '@fam/domain/assets/rules';
import { frozenValueProblems } from '@fam/domain/assets/status';
import { unitIsFixed } from '@fam/domain/assets/usage';
import type { ReactNode } from 'react';
import { DateField } from '@/components/kit/form/DateField';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { Grid } from '@/components/kit/Grid';
import { optionsOf } from '@/components/kit/options';
import { Text } from '@/components/kit/Text';
import { ReferenceField } from '@/components/references/ReferenceField';
import { useOrganization } from '@/context/organization';
import { FieldPairs } from '../FieldPairs';
import { Fold } from './Fold';
import { TagField } from './TagField';
import { UsefulLife } from './UsefulLife';
import { ValueNotice } from './ValueNotice';
import type { AssetForm } from './values';

const CONDITIONS = optionsOf(CONDITION_LABELS);
const METERS = optionsOf({ none: 'Not metered', hours: 'Hours', km: 'Kilometres', cycles: 'Cycles' });

const Heading = ({ children }: { children: string }) => (
  <Text variant="heading" level={2} className="px-1 pt-3">
    {children}
  </Text>
);

interface AssetInputsProps {
  form: AssetForm;
  assetId: string;
  /** The record being edited. */
  asset?: Asset;
  /** Stands under the fields that the value depends on. */
  preview: ReactNode;
}

/** The fields that adding and editing share. */
export function AssetInputs({ form, assetId, asset, preview }: AssetInputsProps) {
  const { control } = form;
  const { currency, today } = useOrganization().books;
  const place = asset &&
    movesOnlyByTransfer(asset) && { disabled: true, hint: 'This now changes only by a transfer.' };
  const disabled = asset !== undefined && frozenValueProblems(asset).length > 0;
  const metered = asset !== undefined && unitIsFixed(asset);

  return (
    <>
      <Grid columns={1} wideColumns={2} gap={16}>
        <TagField form={form} assetId={assetId} />
        <TextField control={control} name="name" label="Name" required />
      </Grid>
      <ReferenceField control={control} name="categoryId" kind="category" required />
      <Grid columns={1} wideColumns={2} gap={16}>
        <ReferenceField control={control} name="locationId" kind="location" required {...place} />
        <ReferenceField control={control} name="departmentId" kind="department" required {...place} />
      </Grid>

      <Heading>Value</Heading>
      {asset && <ValueNotice asset={asset} />}
      <FieldPairs>
        <MoneyField
          control={control}
          name="cost"
          label="Cost"
          currency={currency}
          required
          disabled={disabled}
        />
        <MoneyField
          control={control}
          name="salvageValue"
          label="Salvage value"
          currency={currency}
          placeholder="0"
          disabled={disabled}
        />
        <DateField
          control={control}
          name="purchaseDate"
          label="Purchase date"
          required
          max={today}
          disabled={disabled}
        />
        <UsefulLife form={form} followsCategory={!asset} disabled={disabled} />
      </FieldPairs>
      {preview}

      <Heading>Particulars</Heading>
      <FieldPairs>
        <SelectField control={control} name="condition" label="Condition" options={CONDITIONS} />
        <SelectField
          control={control}
          name="usageUnit"
          label="Usage unit"
          options={METERS}
          disabled={metered}
          hint={metered ? 'Fixed by its readings.' : undefined}
        />
      </FieldPairs>
      <TextField
        control={control}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="notes" label="Notes" multiline />

      <Fold
        form={form}
        names={['supplier', 'invoiceRef', 'custodian', 'warrantyEnd', 'inServiceDate']}
        title="More details"
        description="Supplier, warranty, in-service date and more"
      >
        <Grid columns={1} wideColumns={2} gap={16}>
          <TextField control={control} name="supplier" label="Supplier" />
          <TextField control={control} name="invoiceRef" label="Invoice reference" autoCorrect={false} />
          <TextField control={control} name="custodian" label="Custodian" />
          <DateField control={control} name="warrantyEnd" label="Warranty end" nullable />
          <DateField
            control={control}
            name="inServiceDate"
            label="In-service date"
            nullable
            disabled={disabled}
            hint="Depreciation counts from here, not the purchase."
          />
        </Grid>
      </Fold>
    </>
  );
}

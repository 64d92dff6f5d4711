import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { openingRevisions } from '@fam/domain/assets/changes';
import { newAsset } from '@fam/domain/assets/inputs';
import { restatementOf } from '@fam/domain/assets/restatement';
import { editProblems, newAssetProblems } from '@fam/domain/assets/rules';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/kit/Card';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import { ValueChange } from '../value/ValueChange';
import { ValueSummary } from '../value/ValueSummary';
import { type AssetForm, withSalvage } from './values';

const valueFields = newAsset
  .pick({ cost: true, salvageValue: true, usefulLifeMonths: true, purchaseDate: true, inServiceDate: true })
  .strip();
const { openingDate, openingBookValue, remainingLifeMonths } = newAsset.shape;
const withOpening = valueFields.extend({ openingDate, openingBookValue, remainingLifeMonths });

const Waiting = ({ why = 'Today’s book value shows here once there is a cost, a date and a life.' }) => (
  <Card testID="value-preview" className="border-dashed">
    <Text variant="caption">{why}</Text>
  </Card>
);

/** What a new asset would be worth today, as its fields are typed. */
export function NewValuePreview({ form: { control } }: { form: AssetForm }) {
  const { books } = useOrganization();
  const draft = withOpening.safeParse(withSalvage(useWatch({ control }))).data;
  if (!draft) return <Waiting />;
  const [problem] = newAssetProblems(draft, books);
  if (problem) return <Waiting why={problem.message} />;

  const revisions = openingRevisions(draft, '', books.currency);
  return (
    <Card testID="value-preview">
      <ValueSummary terms={termsOf({ ...draft, revisions, disposalDate: null }, books.currency)} />
    </Card>
  );
}

/** What an edit would do to the value, with a warning when it reaches into the past. */
export function CorrectionPreview({ form: { control }, asset }: { form: AssetForm; asset: Asset }) {
  const { books } = useOrganization();
  const draft = valueFields.safeParse(withSalvage(useWatch({ control }))).data;
  if (!draft) return <Waiting />;
  const [problem] = editProblems(asset, draft, books);
  if (problem) return <Waiting why={problem.message} />;

  const warning = restatementOf(asset, draft, books);
  return (
    <Card testID="value-preview" className="gap-3">
      <ValueChange
        before={termsOf(asset, books.currency)}
        after={termsOf({ ...asset, ...draft }, books.currency)}
      />
      {warning && <Notice tone="warning" title="This restates the past" message={warning} />}
    </Card>
  );
}

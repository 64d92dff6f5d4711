import { withdrawRevision } from '@fam/domain/api/assets';
import { type Asset, type Revision, termsOf } from '@fam/domain/assets/asset';
import { withdrawalProblems } from '@fam/domain/assets/rules';
import { formatDay } from '@fam/domain/day';
import { counted } from '@fam/domain/text';
import { bookValueOn } from '@fam/domain/value/book-value';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Divider } from '@/components/kit/Card';
import { confirm } from '@/components/kit/confirm';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { useAction } from '@/hooks/useAction';
import { submit } from '@/lib/sync/submit';

/** An asset's revisions, latest first. The latest can be withdrawn. */
export function Revisions({ asset }: { asset: Asset }) {
  const { books, can, money } = useOrganization();
  const { busy, run } = useAction();
  if (asset.revisions.length === 0) return null;

  const withdraw = async ({ id, effectiveDate }: Revision) => {
    const without = termsOf({ ...asset, revisions: asset.revisions.slice(0, -1) }, books.currency);
    const agreed = await confirm({
      title: 'Withdraw this revision?',
      message: `The earlier terms apply again from ${formatDay(effectiveDate)}. Today's value goes from ${money(asset.bookValue)} to ${money(bookValueOn(without, books.today))}.`,
      confirmLabel: 'Withdraw',
      destructive: true,
    });
    if (!agreed) return;
    await submit(withdrawRevision, {
      params: { id: asset.id, revisionId: id },
      query: { version: asset.version },
    });
    toast('Revision withdrawn');
  };
  const describe = ({ bookValue, usefulLifeMonths, salvageValue }: Revision) =>
    `${bookValue === null ? 'Life' : `Value set to ${money(bookValue)}, life`} ${counted(usefulLifeMonths, 'month')}, salvage ${money(salvageValue)}`;

  return (
    <>
      <Divider />
      <Text variant="label" level={3}>
        Revisions
      </Text>
      {[...asset.revisions].reverse().map((revision) => (
        <View key={revision.id} testID="revision" className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="strong">From {formatDay(revision.effectiveDate)}</Text>
            <Text className="text-[14px] leading-[20px]">{describe(revision)}</Text>
            <Text variant="caption">{revision.reason}</Text>
          </View>
          {can('manageAssets') && withdrawalProblems(asset, revision.id, books).length === 0 && (
            <Button
              label="Withdraw"
              variant="secondary"
              small
              disabled={busy}
              onPress={() => run(() => withdraw(revision))}
            />
          )}
        </View>
      ))}
    </>
  );
}

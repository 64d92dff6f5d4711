import type { Asset } from '@fam/domain/assets/asset';
import { frozenValueProblems } from '@fam/domain/assets/status';
import { formatDay } from '@fam/domain/day';
import { Notice } from '@/components/kit/Notice';
import { useOrganization } from '@/context/organization';
import { boughtInClosedBooks } from './values';

/** What someone should know before correcting an asset's cost, life or dates. */
export function ValueNotice({ asset }: { asset: Asset }) {
  const { books } = useOrganization();
  const [frozen] = frozenValueProblems(asset);
  if (frozen) return <Notice message={frozen.message} />;

  const closed = boughtInClosedBooks(asset, books);
  const [revision] = asset.revisions;
  if (!closed && !revision) return null;
  const sentences = [
    revision && `These are its original terms, revised from ${formatDay(revision.effectiveDate)}.`,
    closed && 'The books of its purchase are closed.',
    'To change its value from now on, use Revise on its record.',
  ];
  return <Notice icon={closed ? 'lock-closed' : undefined} message={sentences.filter(Boolean).join(' ')} />;
}

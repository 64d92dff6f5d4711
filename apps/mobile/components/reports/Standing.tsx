import { type Day, formatDay } from '@fam/domain/day';
import { Badge } from '@/components/kit/Badge';
import { Notice } from '@/components/kit/Notice';
import { useOrganization } from '@/context/organization';

/** Says so when figures up to `day` are a projection, or are final because the books are closed. */
export function Standing({ day }: { day: Day }) {
  const { today, closedThrough } = useOrganization().books;
  if (day > today)
    return (
      <Notice
        icon="telescope-outline"
        title="Projection"
        message="After today, assets depreciate on schedule, with no further purchases, revisions or disposals."
      />
    );
  if (!closedThrough || day > closedThrough) return null;
  return (
    <Badge
      tone="good"
      icon="lock-closed"
      label={`Books closed through ${formatDay(closedThrough)}`}
      className="self-start"
    />
  );
}

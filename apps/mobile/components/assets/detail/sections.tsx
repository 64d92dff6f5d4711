import type { Asset } from '@fam/domain/assets/asset';
import type { Terms } from '@fam/domain/value/book-value';
import { memo } from 'react';
import { AttachmentsSection } from '@/components/attachments/AttachmentsSection';
import { SectionCard } from '@/components/kit/SectionCard';
import { ServiceHistory } from '@/components/maintenance/ServiceHistory';
import { UpcomingTasks } from '@/components/maintenance/UpcomingTasks';
import { LocationHistory } from '@/components/transfers/LocationHistory';
import { ConditionHistory } from '../condition/ConditionHistory';
import { UsageSection } from '../usage/UsageSection';
import { Revisions } from '../value/Revisions';
import { Schedule } from '../value/Schedule';
import { ValueCurve } from '../value/ValueCurve';
import { Particulars } from './Particulars';
import { TimelineSection } from './TimelineSection';

// The section cards under the hero card. They are memoized, so that opening a sheet redraws none of them.

export const ChartSections = memo(function ChartSections({ asset, terms }: { asset: Asset; terms: Terms }) {
  return (
    <>
      <SectionCard testID="value" title="Value over time" icon="trending-down-outline" collapsible>
        <ValueCurve terms={terms} />
        <Revisions asset={asset} />
      </SectionCard>
      <SectionCard
        testID="schedule"
        title="Depreciation schedule"
        icon="calculator-outline"
        collapsible
        initiallyOpen={false}
      >
        <Schedule terms={terms} />
      </SectionCard>
      {(asset.usageUnit !== 'none' || asset.lastUsageReading !== null) && <UsageSection asset={asset} />}
    </>
  );
});

export const DetailsSection = memo(function DetailsSection({ asset }: { asset: Asset }) {
  return (
    <SectionCard testID="details" title="Details" icon="document-text-outline" collapsible>
      <Particulars asset={asset} />
    </SectionCard>
  );
});

export const CareSections = memo(function CareSections({ asset }: { asset: Asset }) {
  return (
    <>
      <AttachmentsSection asset={asset} />
      <UpcomingTasks asset={asset} />
      <ServiceHistory asset={asset} />
    </>
  );
});

export const HistorySections = memo(function HistorySections({ asset }: { asset: Asset }) {
  return (
    <>
      <LocationHistory asset={asset} />
      <SectionCard
        testID="condition-history"
        title="Condition history"
        icon="pulse-outline"
        collapsible
        initiallyOpen={false}
      >
        <ConditionHistory asset={asset} />
      </SectionCard>
      <TimelineSection assetId={asset.id} />
    </>
  );
});

import { formatCell, isNumeric, type Figure, type ReportTable } from '@fam/domain/reports/table';
import { View } from 'react-native';
import { Card, Divider } from '@/components/kit/Card';
import { cn } from '@/components/kit/cn';
import { type Fact, FactGrid } from '@/components/kit/FactGrid';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';

/** Past these many characters an amount would break across lines at 390 points. */
const FITS = { display: 15, halfRow: 15, fact: 60 };

/** The figure that a report opens on, its companions, and the particulars of a report on one record. */
export function Headline({ table: { headline, facts, currency } }: { table: ReportTable }) {
  const wide = useWide();
  const factOf = ({ label, type, value }: Figure): Fact => {
    const text = formatCell(value, type, currency);
    const numeric = isNumeric(type);
    return { label, value: text, numeric, full: text.length > (numeric && !wide ? FITS.halfRow : FITS.fact) };
  };
  const [lead, ...others] = headline;
  const figure = lead ? formatCell(lead.value, lead.type, currency) : '';

  return (
    <>
      {lead && (
        <Card hero className={cn('gap-4', wide && 'flex-row items-center gap-8')}>
          <View className="gap-1">
            <Text variant="label">{lead.label}</Text>
            <Text
              variant={figure.length > FITS.display ? 'figure' : 'display'}
              numeric
              selectable
              testID="headline"
            >
              {figure}
            </Text>
          </View>
          {others.length > 0 && (
            <>
              <Divider className={cn(wide && 'h-auto w-px self-stretch')} />
              <View className={cn(wide && 'flex-1')}>
                <FactGrid facts={others.map(factOf)} wideColumns={Math.min(4, Math.max(3, others.length))} />
              </View>
            </>
          )}
        </Card>
      )}
      {facts.length > 0 && (
        <SectionCard title="Particulars" icon="information-circle-outline" collapsible>
          <FactGrid facts={facts.map(factOf)} wideColumns={4} />
        </SectionCard>
      )}
    </>
  );
}

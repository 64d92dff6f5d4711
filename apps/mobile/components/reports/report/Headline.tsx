import { type Figure, formatCell, isNumeric, type ReportTable } from '@fam/domain/reports/table';
import { View } from 'react-native';
import { LeadAmount } from '@/components/assets/value/LeadAmount';
import { Card, Divider } from '@/components/kit/Card';
import { cn } from '@/components/kit/cn';
import { FactGrid } from '@/components/kit/FactGrid';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { FigureList } from '../FigureList';

/** Past these many characters a particular takes a whole row. */
const FITS = { amount: 15, text: 60 };

/** The figure that a report opens on, its companions, and the particulars of a report on one record. */
export function Headline({ table: { headline, facts, currency } }: { table: ReportTable }) {
  const wide = useWide();
  const textOf = ({ type, value }: Figure) => formatCell(value, type, currency);
  const [lead, ...others] = headline;

  return (
    <>
      {lead && (
        <Card hero className={cn('gap-3', wide && 'flex-row items-center gap-8')}>
          <View className="gap-1">
            <Text variant="label">{lead.label}</Text>
            <LeadAmount testID="headline">{textOf(lead)}</LeadAmount>
          </View>
          {others.length > 0 && (
            <>
              <Divider className={cn(wide && 'h-auto w-px self-stretch')} />
              <View className={cn(wide && 'flex-1')}>
                <FigureList
                  figures={others.map((figure) => ({ label: figure.label, text: textOf(figure) }))}
                />
              </View>
            </>
          )}
        </Card>
      )}
      {facts.length > 0 && (
        <SectionCard title="Particulars" icon="information-circle-outline" collapsible>
          <FactGrid
            wideColumns={4}
            facts={facts.map((fact) => {
              const [value, numeric] = [textOf(fact), isNumeric(fact.type)];
              const full = value.length > (numeric && !wide ? FITS.amount : FITS.text);
              return { label: fact.label, value, numeric, full };
            })}
          />
        </SectionCard>
      )}
    </>
  );
}

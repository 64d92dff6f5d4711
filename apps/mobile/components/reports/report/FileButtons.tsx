import type { ReportQuery } from '@fam/domain/api/reports';
import { LIMITS } from '@fam/domain/limits';
import { countRows, subjectOf } from '@fam/domain/reports/grid';
import type { ReportKind } from '@fam/domain/reports/registry';
import type { ReportTable } from '@fam/domain/reports/table';
import { counted } from '@fam/domain/text';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useReportFiles } from '@/hooks/useReportFiles';

interface FileButtonsProps {
  kind: ReportKind;
  query: ReportQuery;
  table: ReportTable;
}

export function FileButtons({ kind, query: asked, table }: FileButtonsProps) {
  // A default period is spelled out, so that the file's name gives both of its ends.
  const query = { from: table.period.from ?? undefined, ...asked };
  const { openPdf, saveCsv, savingCsv } = useReportFiles();
  const wide = useWide();
  const [choosing, setChoosing] = useState(false);
  const subject = subjectOf(table);
  const pdf = () => {
    setChoosing(false);
    openPdf(kind, query, subject);
  };
  const csv = () => void saveCsv(kind, query, subject);

  return (
    <>
      <Button
        small
        label="PDF"
        aria-label="Open PDF"
        icon={wide ? 'document-text-outline' : undefined}
        onPress={table.rowCount > LIMITS.pdfRows ? () => setChoosing(true) : pdf}
      />
      <Button
        small
        variant="secondary"
        label="CSV"
        aria-label="Save CSV"
        icon={wide ? 'download-outline' : undefined}
        loading={savingCsv}
        onPress={csv}
      />
      {choosing && (
        <Sheet title="Too long for one PDF" subtitle={countRows(table)} onClose={() => setChoosing(false)}>
          <Text>
            A PDF lists at most {counted(LIMITS.pdfRows, 'row')}. Take the subtotals as a PDF and every row as
            a CSV, which add up to the same total, or narrow the report.
          </Text>
          <Button icon="document-text-outline" label="Subtotals as PDF" onPress={pdf} />
          <Button
            variant="secondary"
            icon="download-outline"
            label="All rows as CSV"
            loading={savingCsv}
            onPress={csv}
          />
        </Sheet>
      )}
    </>
  );
}

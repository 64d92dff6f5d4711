import type { ImportField } from '@fam/domain/csv/columns';
import type { ReadingChoices } from '@fam/domain/csv/reader';
import type { Sheet } from '@fam/domain/csv/sheet';
import type { ImportPlan } from '@fam/domain/exchange/plan-import';
import { counted } from '@fam/domain/text';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/kit/Button';
import { confirmDiscard } from '@/components/kit/confirm';
import { Notice } from '@/components/kit/Notice';
import type { PageProps } from '@/components/kit/page';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Segmented } from '@/components/kit/Segmented';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { type ImportOutcome, useImport } from '@/hooks/useImport';
import { useOnline } from '@/hooks/useSync';
import { messageOf } from '@/lib/errors';
import { type FieldSource, FieldSourceSheet } from './FieldSourceSheet';
import { ImportTotals } from './ImportTotals';
import { MappingCard } from './MappingCard';
import { PlanPreview } from './PlanPreview';
import { ReadingQuestions } from './ReadingQuestions';
import { SkippedRowsPage } from './SkippedRowsPage';

interface SheetPreviewProps extends PageProps {
  sheet: Sheet;
  onImported: (outcome: ImportOutcome) => void;
  /** Above the questions. */
  children?: ReactNode;
}

// An import is three steps: the file is read, checked against the register, and saved in one piece.
const CHECKING = 1 / 3;
const SAVING = 2 / 3;

export function SheetPreview({ sheet, onImported, children, ...page }: SheetPreviewProps) {
  const { organization } = useOrganization();
  const navigation = useNavigation();
  const online = useOnline();
  const [choices, setChoices] = useState<ReadingChoices>({});
  const [editing, setEditing] = useState<ImportField>();
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const { reading, plan, errors, save, checkError, retry } = useImport(sheet, choices);
  const [view, setView] = useState<'preview' | 'skipped'>('preview');
  const showsSkipped = view === 'skipped' && errors.length > 0;
  const checking = reading.result !== null && !plan && !checkError;
  const assets = counted(plan?.accepted.length ?? 0, 'asset');

  usePreventRemove(Object.keys(choices).length > 0 && !saving, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const start = (checked: ImportPlan) => {
    setSaving(true);
    setFailure(undefined);
    void save(checked)
      .then(onImported, setFailure)
      .finally(() => setSaving(false));
  };
  const setSource = (field: ImportField, { column, value }: FieldSource) =>
    setChoices({
      ...choices,
      mapping: { ...choices.mapping, [field]: column },
      values: { ...choices.values, [field]: value },
    });
  const step = saving
    ? `Saving ${assets}`
    : checking
      ? `Checking ${counted(sheet.rows.length, 'row')}`
      : null;

  return (
    <>
      <SkippedRowsPage
        {...page}
        errors={showsSkipped ? errors : []}
        footer={
          <>
            <NeedsConnection action="Importing" />
            {failure ? <Notice tone="danger" message={messageOf(failure)} /> : null}
            {step ? <ProgressBar label={step} value={saving ? SAVING : CHECKING} /> : null}
            <Button
              label={
                step ??
                (plan
                  ? `Import ${assets}${errors.length > 0 ? `, skip ${counted(errors.length, 'row')}` : ''}`
                  : 'Import')
              }
              icon="cloud-upload-outline"
              loading={step !== null}
              disabled={!online || !plan?.accepted.length}
              onPress={() => plan && start(plan)}
            />
          </>
        }
      >
        {children}
        <ReadingQuestions reading={reading} choices={choices} onChange={setChoices} onEdit={setEditing} />
        {reading.otherCurrency ? (
          <Notice
            tone="warning"
            message={`The amounts are marked ${reading.otherCurrency}, and the register is kept in ${organization.currency}. They are imported as they stand, not converted.`}
          />
        ) : null}
        {checkError ? (
          <Notice
            tone="danger"
            message={messageOf(checkError)}
            action={{ label: 'Try again', onPress: retry }}
          />
        ) : null}
        {checking && <SkeletonCards count={1} />}
        {plan && <ImportTotals label="To create" count={plan.accepted.length} totalCost={plan.totalCost} />}
        {errors.length > 0 && (
          <Segmented
            label="Show"
            value={view}
            onChange={setView}
            options={[
              { value: 'preview', label: 'Preview' },
              { value: 'skipped', label: `${counted(errors.length, 'row')} skipped`, icon: 'alert-circle' },
            ]}
          />
        )}
        {!showsSkipped && plan && <PlanPreview plan={plan} />}
        {!showsSkipped && (
          <MappingCard sheet={sheet} reading={reading} values={choices.values} onEdit={setEditing} />
        )}
      </SkippedRowsPage>
      {editing && (
        <FieldSourceSheet
          field={editing}
          sheet={sheet}
          source={{ column: reading.mapping[editing] ?? null, value: choices.values?.[editing] ?? '' }}
          onChange={(source) => setSource(editing, source)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

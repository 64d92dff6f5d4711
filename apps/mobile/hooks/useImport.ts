import { findTakenTags, importAssets } from '@fam/domain/api/exchange';
import { getReferences } from '@fam/domain/api/references';
import { decodeFile, UnreadableFile } from '@fam/domain/csv/decode';
import { type ListedError, readAssets, type ReadingChoices, withColumns } from '@fam/domain/csv/reader';
import type { DraftRow } from '@fam/domain/csv/rows';
import { readSheet, type Sheet } from '@fam/domain/csv/sheet';
import { type ImportPlan, planImport, tagsIn } from '@fam/domain/exchange/plan-import';
import { identityKey } from '@fam/domain/text';
import { useEffect, useMemo, useState } from 'react';
import { useOrganization } from '@/context/organization';
import { call } from '@/lib/api/call';
import { newId } from '@/lib/ids';
import { submit } from '@/lib/sync/submit';

export interface ImportOutcome {
  created: number;
  totalCost: string;
  errors: ListedError[];
}

/** The table in a file, or why there is none. */
export const useSheet = (bytes: Uint8Array, encoding: string): Sheet | UnreadableFile =>
  useMemo(() => {
    try {
      return readSheet(decodeFile(bytes, encoding));
    } catch (error) {
      if (error instanceof UnreadableFile) return error;
      throw error;
    }
  }, [bytes, encoding]);

/** Holds the rows to the register as the server has it now: its lists, and the tags that are taken. */
function usePlan(drafts: DraftRow[] | undefined) {
  const { books } = useOrganization();
  const [attempt, setAttempt] = useState(0);
  const [checked, setChecked] = useState<{ drafts: DraftRow[]; plan?: ImportPlan; error?: unknown }>();

  useEffect(() => {
    if (!drafts) return;
    const controller = new AbortController();
    const { signal } = controller;
    Promise.all([
      call(getReferences, {}, { signal }),
      call(findTakenTags, { body: { tags: tagsIn(drafts) } }, { signal }),
    ])
      .then(([lists, { taken }]) => {
        const takenTags = new Set(taken.map(identityKey));
        if (!signal.aborted)
          setChecked({ drafts, plan: planImport(drafts, { books, lists, takenTags, newId }) });
      })
      .catch((error: unknown) => signal.aborted || setChecked({ drafts, error }));
    return () => controller.abort();
  }, [drafts, books, attempt]);

  const retry = () => {
    setChecked(undefined);
    setAttempt(attempt + 1);
  };
  const current = checked?.drafts === drafts ? checked : undefined;
  return { plan: current?.plan, checkError: current?.error, retry };
}

/** What importing a sheet would do under the user's choices, and the means to do it. */
export function useImport(sheet: Sheet, choices: ReadingChoices) {
  const { books } = useOrganization();
  const reading = useMemo(() => readAssets(sheet, choices, books), [sheet, choices, books]);
  const { plan, ...check } = usePlan(reading.result?.drafts);
  const errors = useMemo(
    () =>
      plan && reading.result
        ? withColumns([...reading.result.errors, ...plan.errors], sheet, reading.mapping)
        : [],
    [plan, reading, sheet],
  );

  async function save({ accepted }: ImportPlan): Promise<ImportOutcome> {
    const submitted = await submit(importAssets, { body: { rows: accepted.map(({ row }) => row) } });
    if (submitted.status !== 'saved') throw new Error('Importing needs a connection.');
    const { reply } = submitted;
    return { ...reply, errors: withColumns([...errors, ...reply.errors], sheet, reading.mapping) };
  }

  return { reading, plan, errors, save, ...check };
}

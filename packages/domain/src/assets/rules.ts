import { amountProblems, type Books, closedBooksProblems, pastDayProblems } from '../books';
import { type Day, monthsElapsed, pack } from '../day';
import { LIMITS } from '../limits';
import { formatMoney, toMinor } from '../money';
import { type Problem, problemIf } from '../refusal';
import { counted } from '../text';
import { firstRestatedDay } from '../value/movements';
import { type RevisionFault, revisionFault } from '../value/revision-faults';
import { type Asset, termsOf, type ValueFields } from './asset';
import { changedFields, type NewAssetValue, openingRevisions, revisionOf } from './changes';
import type { AssetEdit, NewRevision } from './inputs';
import { frozenValueProblems, readOnlyProblems } from './status';
import { unitIsFixed } from './usage';

const VALUE_FIELDS = ['purchaseDate', 'cost', 'salvageValue', 'usefulLifeMonths', 'inServiceDate'] as const;
const GROUPING_FIELDS = ['categoryId', 'locationId', 'departmentId'] as const;

/** Later checks rely on earlier ones having passed, so only the first that finds anything is reported. */
function firstOf(...checks: (() => Problem[])[]): Problem[] {
  for (const check of checks) {
    const problems = check();
    if (problems.length > 0) return problems;
  }
  return [];
}

const costProblems = ({ cost, salvageValue }: { cost?: string; salvageValue?: string }, books: Books) => [
  ...amountProblems('cost', 'Cost', cost, books),
  ...amountProblems('salvageValue', 'Salvage value', salvageValue, books),
];

const termProblems = (
  fields: Pick<ValueFields, (typeof VALUE_FIELDS)[number]>,
  { today, currency }: Books,
) => [
  ...problemIf(fields.purchaseDate > today, 'purchaseDate', 'Purchase date cannot be in the future.'),
  ...problemIf(
    toMinor(fields.salvageValue, currency) > toMinor(fields.cost, currency),
    'salvageValue',
    'Salvage value cannot be more than the cost.',
  ),
  ...problemIf(
    fields.inServiceDate && fields.inServiceDate < fields.purchaseDate,
    'inServiceDate',
    'In-service date cannot be before the purchase date.',
  ),
];

function faultText(fault: RevisionFault, currency: string): string {
  switch (fault.kind) {
    case 'out_of_order':
      return 'its date must follow the purchase and every earlier revision';
    case 'above_cost':
      return 'the book value would be more than the cost';
    case 'below_salvage':
      return `the book value, ${formatMoney(fault.value, currency)}, would be less than the salvage value`;
    case 'no_life_left':
      return `value would be left but no life, as ${fault.elapsed} months have passed by then`;
  }
}

/** Reports the first faulty revision, if any, in the words and on the field that suit the form. */
function revisionProblems(
  fields: ValueFields,
  { currency }: Books,
  explain: (why: string, fault: RevisionFault & { index: number }) => Problem,
): Problem[] {
  const fault = fields.revisions.length > 0 ? revisionFault(termsOf(fields, currency)) : null;
  return fault ? [explain(faultText(fault, currency), fault)] : [];
}

const restatementProblems = (field: string, before: ValueFields, after: ValueFields | null, books: Books) =>
  closedBooksProblems(
    field,
    firstRestatedDay(termsOf(before, books.currency), after && termsOf(after, books.currency)),
    books,
  );

function openingProblems(input: NewAssetValue, books: Books): Problem[] {
  const { openingDate, openingBookValue, remainingLifeMonths } = input;
  if (openingDate === null)
    return problemIf(
      openingBookValue ?? remainingLifeMonths,
      'openingDate',
      'An opening balance needs its date.',
    );
  if (openingBookValue === null)
    return [{ field: 'openingBookValue', message: 'An opening balance needs its book value.' }];
  return firstOf(
    () => amountProblems('openingBookValue', 'Opening book value', openingBookValue, books),
    () => pastDayProblems('openingDate', 'Opening balance date', openingDate, input, books),
    () =>
      revisionProblems(
        { ...input, disposalDate: null, revisions: openingRevisions(input, '', books.currency) },
        books,
        (why, { kind }) =>
          kind === 'no_life_left'
            ? { field: 'remainingLifeMonths', message: `Give the remaining life in months: ${why}.` }
            : { field: 'openingBookValue', message: `The opening balance does not fit: ${why}.` },
      ),
  );
}

export const newAssetProblems = (input: NewAssetValue, books: Books): Problem[] =>
  firstOf(
    () => costProblems(input, books),
    () => termProblems(input, books),
    () => openingProblems(input, books),
    () => closedBooksProblems('purchaseDate', input.purchaseDate, books),
  );

function correctionProblems(asset: Asset, corrected: Asset, field: string, books: Books): Problem[] {
  return firstOf(
    () => frozenValueProblems(asset),
    () => termProblems(corrected, books),
    () =>
      revisionProblems(corrected, books, (why, { index }) => ({
        field,
        message: `This does not fit the revision of ${asset.revisions[index]?.effectiveDate}: ${why}.`,
      })),
    () => restatementProblems(field, asset, corrected, books),
  );
}

/** Until its first transfer, an edit can correct an asset's location and department. */
export const movesOnlyByTransfer = ({ movedOn, status }: Asset) =>
  movedOn !== null || status === 'pending_transfer';

export function editProblems(asset: Asset, edit: Partial<AssetEdit>, books: Books): Problem[] {
  const unreadable = [...readOnlyProblems(asset), ...costProblems(edit, books)];
  if (unreadable.length > 0) return unreadable;

  const changes = changedFields(asset, edit, books.currency);
  const corrected = VALUE_FIELDS.find((name) => name in changes);
  const regrouped = GROUPING_FIELDS.find((name) => name in changes);
  const moved = GROUPING_FIELDS.find((name) => name !== 'categoryId' && name in changes);
  return [
    ...(corrected ? correctionProblems(asset, { ...asset, ...changes }, corrected, books) : []),
    ...(moved
      ? problemIf(
          movesOnlyByTransfer(asset),
          moved,
          'Once an asset has a transfer, it moves only by another transfer.',
        )
      : []),
    // Reports group the past by these, so a correction to one restates it from the purchase on.
    ...(regrouped ? closedBooksProblems(regrouped, asset.purchaseDate, books) : []),
    ...problemIf(
      changes.usageUnit && unitIsFixed(asset),
      'usageUnit',
      'The usage unit is fixed once a reading exists.',
    ),
  ];
}

/** An opening balance can put an old asset's total life past the limit. The limit then applies to the life left. */
function longestLife(asset: Asset, day: Day): number {
  const inForce = (asset.revisions.at(-1) ?? asset).usefulLifeMonths;
  if (inForce <= LIMITS.lifeMonths) return LIMITS.lifeMonths;
  return monthsElapsed(pack(asset.inServiceDate ?? asset.purchaseDate), pack(day)) + LIMITS.lifeMonths;
}

export function newRevisionProblems(
  asset: Asset,
  input: Omit<NewRevision, 'version'>,
  books: Books,
): Problem[] {
  const fields = {
    out_of_order: 'effectiveDate',
    above_cost: 'bookValue',
    below_salvage: input.bookValue === null ? 'salvageValue' : 'bookValue',
    no_life_left: 'usefulLifeMonths',
  };
  const latest = asset.revisions.at(-1)?.effectiveDate;
  const longest = longestLife(asset, input.effectiveDate);
  const revised = () => ({
    ...asset,
    revisions: [...asset.revisions, revisionOf(input, '', books.currency)],
  });
  return firstOf(
    () => frozenValueProblems(asset),
    () => [
      ...problemIf(
        asset.revisions.length >= LIMITS.revisions,
        'effectiveDate',
        `An asset can have at most ${LIMITS.revisions} revisions.`,
      ),
      ...pastDayProblems('effectiveDate', 'Effective date', input.effectiveDate, asset, books),
      ...problemIf(
        input.usefulLifeMonths > longest,
        'usefulLifeMonths',
        `Useful life can be at most ${counted(longest, 'month')}.`,
      ),
      ...costProblems(input, books),
      ...amountProblems('bookValue', 'Book value', input.bookValue, books),
    ],
    () =>
      revisionProblems(revised(), books, (why, { kind }) => ({
        field: fields[kind],
        message:
          kind === 'out_of_order'
            ? `There is an earlier revision dated ${latest}. Choose a later date, or withdraw that one first.`
            : `This revision does not fit: ${why}.`,
      })),
    () => restatementProblems('effectiveDate', asset, revised(), books),
  );
}

export const withdrawalProblems = (asset: Asset, revisionId: string, books: Books): Problem[] =>
  firstOf(
    () => frozenValueProblems(asset),
    () =>
      problemIf(
        asset.revisions.at(-1)?.id !== revisionId,
        'id',
        'Only the latest revision can be withdrawn.',
      ),
    () => restatementProblems('id', asset, { ...asset, revisions: asset.revisions.slice(0, -1) }, books),
  );

/** The server also requires that the asset has no events besides its creation. */
export const deletionProblems = (asset: Asset, books: Books): Problem[] => [
  ...readOnlyProblems(asset),
  ...closedBooksProblems('id', asset.purchaseDate, books),
];

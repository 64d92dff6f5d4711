import type { NewAsset } from '../assets/inputs';
import { newAssetProblems } from '../assets/rules';
import type { Books } from '../books';
import { LIMITS } from '../limits';
import { canonical, Sum, toDecimal, toMinor } from '../money';
import { type Problem, problemIf } from '../refusal';
import { identityKey } from '../text';
import { ImportLists, type Lists, NO_LISTS } from './import-lists';
import { importRow, type ImportRow, type RowError, rowErrorOf, UNASSIGNED } from './import-row';

/** What an import is checked against. */
export interface Register {
  books: Books;
  /** Null where no organization is at hand: a named category is then trusted to have a life. */
  lists: Lists | null;
  /** The identity keys of the tags in use, or at least of those that the rows name. */
  takenTags: ReadonlySet<string>;
  newId: () => string;
}

export interface ImportPlan {
  accepted: { row: ImportRow; asset: NewAsset }[];
  errors: RowError[];
  totalCost: string;
  added: Lists;
  /** The paths of `added.locations`. */
  addedPaths: string[];
}

const fieldOf = (draft: unknown, name: string): unknown =>
  typeof draft === 'object' && draft !== null ? Reflect.get(draft, name) : undefined;

/** The tags to look up in the register before planning. */
export const tagsIn = (drafts: readonly unknown[]): string[] =>
  drafts.flatMap((draft) => importRow.shape.tag.safeParse(fieldOf(draft, 'tag')).data ?? []);

const isBlank = (value: unknown) => value === '' || value === null;

/** As in a file, a blank value counts as a missing one. */
const withoutBlanks = (draft: unknown) =>
  typeof draft === 'object' && draft !== null && Object.values(draft).some(isBlank)
    ? Object.fromEntries(Object.entries(draft).filter(([, value]) => !isBlank(value)))
    : draft;

function parse(draft: unknown, position: number): ImportRow | RowError {
  const first = importRow.safeParse(draft);
  const { data, error } = first.success ? first : importRow.safeParse(withoutBlanks(draft));
  if (data) return Object.assign(data, { row: data.row ?? position });
  const problems = error.issues.map((issue) =>
    issue.code === 'unrecognized_keys'
      ? { field: issue.keys[0] ?? 'row', message: `An asset has no field "${issue.keys[0]}".` }
      : { field: String(issue.path[0] ?? 'row'), message: issue.message },
  );
  return rowErrorOf(importRow.shape.row.safeParse(fieldOf(draft, 'row')).data ?? position, problems);
}

const noLife = ({ category }: ImportRow): Problem => ({
  field: 'usefulLifeMonths',
  message:
    category === UNASSIGNED
      ? 'Useful life is required.'
      : `Useful life is required, as the category "${category}" is new and has no default life.`,
});

/**
 * Decides what an import creates and what it skips, by the schema and the rules of the asset form.
 * The preview and the server both run it, so the one foretells the other.
 */
export function planImport(drafts: readonly unknown[], register: Register): ImportPlan {
  const { books } = register;
  const lists = new ImportLists(register.lists ?? NO_LISTS, register.newId);
  const accepted: ImportPlan['accepted'] = [];
  const errors: RowError[] = [];
  const rowOfTag = new Map<string, number>();
  const totalCost = new Sum();
  const lifeOf = ({ usefulLifeMonths, category }: ImportRow) =>
    usefulLifeMonths ??
    (register.lists === null && category !== UNASSIGNED ? LIMITS.lifeMonths : lists.defaultLifeOf(category));

  for (const [index, draft] of drafts.entries()) {
    const parsed = parse(draft, index + 1);
    if ('message' in parsed) {
      errors.push(parsed);
      continue;
    }
    const { row, category, location, department, ...fields } = parsed;
    const key = identityKey(fields.tag);
    const usefulLifeMonths = lifeOf(parsed);
    // Assigning is several times faster than spreading, and this runs for thousands of rows.
    const terms = usefulLifeMonths === undefined ? null : Object.assign(fields, { usefulLifeMonths });
    const problems = [
      ...problemIf(register.takenTags.has(key), 'tag', `Tag "${fields.tag}" is already in the register.`),
      ...problemIf(rowOfTag.has(key), 'tag', `Tag "${fields.tag}" repeats row ${rowOfTag.get(key)}.`),
      ...(terms ? newAssetProblems(terms, books) : [noLife(parsed)]),
      ...lists.problemsOf(parsed),
    ];
    if (problems.length > 0 || !terms) {
      errors.push(rowErrorOf(row, problems));
      continue;
    }
    rowOfTag.set(key, row);
    totalCost.add(toMinor(fields.cost, books.currency));
    parsed.cost = canonical(fields.cost, books.currency);
    parsed.salvageValue = canonical(fields.salvageValue, books.currency);
    parsed.openingBookValue &&= canonical(parsed.openingBookValue, books.currency);
    accepted.push({ row: parsed, asset: Object.assign(terms, lists.idsOf(parsed, terms.usefulLifeMonths)) });
  }
  const { added, addedPaths } = lists;
  return { accepted, errors, totalCost: toDecimal(totalCost.total, books.currency), added, addedPaths };
}

import type { AssetFilter, Scope } from '@fam/domain/api/register';
import type { Breakdowns, Share } from '@fam/domain/api/reports';
import { CONDITION_LABELS, CONDITIONS } from '@fam/domain/assets/asset';
import { type Day, monthsElapsed, pack } from '@fam/domain/day';
import {
  AGE_BANDS,
  AGE_LABELS,
  ageBandAt,
  ATTENTION_KINDS,
  ATTENTION_LABELS,
  NEEDS_ATTENTION,
} from '@fam/domain/register/standing';
import type { Names } from '../register/names';
import { eachMarked, type Register, select } from '../register/selection';
import { type Tally, tallies } from '../register/tally';
import { subtreeTallies } from '../register/totals';
import type { RegisterRequest } from './tables/request';

interface Line {
  key: string;
  label: string;
  tally: Tally;
  filter: AssetFilter;
}

const ATTENTION_TESTS = ATTENTION_KINDS.map((kind) => NEEDS_ATTENTION[kind]);

async function tallyEveryWay(register: Register, scope: Scope, asOf: Day) {
  const { rows } = register;
  const day = pack(asOf);
  const by = {
    category: tallies(rows.categories.ids.length),
    location: tallies(rows.locations.ids.length),
    department: tallies(rows.departments.ids.length),
    condition: tallies(CONDITIONS.length),
    age: tallies(AGE_BANDS.length),
    attention: tallies(ATTENTION_KINDS.length),
  };
  const { category, condition, purchased } = rows.assets.of;
  const { location, department } = rows.places.of;
  await eachMarked(await select(register, { ...scope, asOf }), (row) => {
    const standing = rows.standingOn(row, day);
    const { cost, bookValue } = standing;
    const place = rows.placeOn(row, day);
    by.category[category[row]!]!.add(cost, bookValue);
    by.location[location[place]!]!.add(cost, bookValue);
    by.department[department[place]!]!.add(cost, bookValue);
    by.condition[condition[row]!]!.add(cost, bookValue);
    by.age[ageBandAt(monthsElapsed(purchased[row]!, day))]!.add(cost, bookValue);
    for (let kind = 0; kind < ATTENTION_TESTS.length; kind++)
      if (ATTENTION_TESTS[kind]!(standing)) by.attention[kind]!.add(cost, bookValue);
  });
  return by;
}

/** The locations below `parentId`, going further down while a single one holds everything. */
function locationLines(register: Register, names: Names, direct: Tally[], parentId: string | null): Line[] {
  const within = subtreeTallies(register.rows, names.tree, direct);
  const linesBelow = (id: string | null): Line[] => {
    const lines: Line[] = names.tree
      .childrenOf(id)
      .map(({ id: key, name }) => ({
        key,
        label: name,
        tally: within.get(key)!,
        filter: { locationId: key },
      }))
      .filter(({ tally }) => tally.assetCount > 0);
    const own = id === null ? undefined : direct[register.rows.locations.find(id)];
    if (id === null || !own?.assetCount) return lines.length === 1 ? linesBelow(lines[0]!.key) : lines;
    const name = names.tree.get(id)?.name ?? '';
    const label = lines.length === 0 ? name : `${name} itself`;
    return [...lines, { key: id, label, tally: own, filter: { exactLocationId: id } }];
  };
  return linesBelow(parentId);
}

const largestFirst = (lines: Line[]) =>
  lines
    .filter(({ tally }) => tally.assetCount > 0)
    .map((line) => ({ line, value: line.tally.bookValue }))
    .sort((a, b) => Number(b.value - a.value) || a.line.label.localeCompare(b.line.label))
    .map(({ line }) => line);

export async function breakdowns(
  { register, names, scope, period }: RegisterRequest,
  currency: string,
): Promise<Breakdowns> {
  const asOf = period.to;
  const { categories, departments } = register.rows;
  const by = await tallyEveryWay(register, scope, asOf);
  const linesOf = <K extends string>(
    field: keyof AssetFilter,
    keys: readonly K[],
    found: Tally[],
    labelOf: (key: K) => string,
  ): Line[] =>
    found.map((tally, at) => {
      const key = keys[at]!;
      return { key, label: labelOf(key), tally, filter: { [field]: key } };
    });
  const shares = (lines: Line[]): Share[] =>
    lines.map(({ key, label, tally, filter }) => ({
      ...{ key, label, ...tally.figuresIn(currency) },
      filter: { ...scope, asOf, ...filter },
    }));

  return {
    asOf,
    byCategory: shares(largestFirst(linesOf('categoryId', categories.ids, by.category, names.category))),
    byLocation: shares(largestFirst(locationLines(register, names, by.location, scope.locationId ?? null))),
    byDepartment: shares(
      largestFirst(linesOf('departmentId', departments.ids, by.department, names.department)),
    ),
    byCondition: shares(linesOf('condition', CONDITIONS, by.condition, (key) => CONDITION_LABELS[key])),
    byAge: shares(linesOf('age', AGE_BANDS, by.age, (key) => AGE_LABELS[key])),
    attention: shares(linesOf('attention', ATTENTION_KINDS, by.attention, (key) => ATTENTION_LABELS[key])),
  };
}

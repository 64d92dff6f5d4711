import { LIMITS } from '../limits';
import { LocationTree, PATH_SEPARATOR } from '../references/location-tree';
import type { Category, Department, Location } from '../references/records';
import { type Problem, problemIf } from '../refusal';
import { identityKey } from '../text';
import type { ImportRow } from './import-row';

type Entry<T> = Omit<T, 'orgId'>;

export interface Lists {
  categories: Entry<Category>[];
  departments: Entry<Department>[];
  locations: Entry<Location>[];
}

export const NO_LISTS: Lists = { categories: [], departments: [], locations: [] };

type Names = Pick<ImportRow, 'category' | 'department' | 'location'>;

/** `Plant › Hall 2`, as an export writes it, or `Plant > Hall 2`, as people type it. */
const stepsOf = (path: string) =>
  path
    .split(path.includes('›') ? '›' : '>')
    .map((step) => step.trim())
    .filter(Boolean);

const pathKey = (steps: string[]) => identityKey(steps.join(PATH_SEPARATOR));
const byName = <T extends { name: string }>(entries: T[]) =>
  new Map(entries.map((entry) => [identityKey(entry.name), entry]));

const archivedProblems = (field: string, entry: { name: string; archived: boolean } | undefined) =>
  problemIf(
    entry?.archived,
    field,
    `The ${field} "${entry?.name}" is archived. Restore it, or name another.`,
  );

/** An organization's lists by name, with the entries that an import adds to them. */
export class ImportLists {
  /** Parents come before their children. */
  readonly added: Lists = { categories: [], departments: [], locations: [] };
  readonly addedPaths: string[] = [];
  private readonly categories;
  private readonly departments;
  private readonly paths = new Map<string, Entry<Location>>();
  /** Existing locations by each ending of their path, so that `Room 12` finds `Plant › Room 12`. */
  private readonly endings = new Map<string, Entry<Location>[]>();
  /** By the path as the file spells it: a file repeats a few of them thousands of times. */
  private readonly locationIds = new Map<string, string>();

  constructor(
    lists: Lists,
    private readonly newId: () => string,
  ) {
    this.categories = byName(lists.categories);
    this.departments = byName(lists.departments);
    const tree = new LocationTree(lists.locations);
    for (const location of lists.locations) {
      const steps = tree.lineageOf(location.id).map(({ name }) => name);
      this.paths.set(pathKey(steps), location);
      for (let from = 1; from < steps.length; from++) {
        const key = pathKey(steps.slice(from));
        this.endings.set(key, [...(this.endings.get(key) ?? []), location]);
      }
    }
  }

  /** A category that the import itself adds has no life that anyone chose for it. */
  defaultLifeOf(category: string): number | undefined {
    const entry = this.categories.get(identityKey(category));
    return entry && !this.added.categories.includes(entry) ? entry.defaultLifeMonths : undefined;
  }

  problemsOf({ category, department, location }: Names): Problem[] {
    return [
      ...archivedProblems('category', this.categories.get(identityKey(category))),
      ...archivedProblems('department', this.departments.get(identityKey(department))),
      ...(this.locationIds.has(location) ? [] : this.locationProblems(location)),
    ];
  }

  /** The ids for names that have no problems, adding the entries that are new. */
  idsOf({ category, department, location }: Names, defaultLifeMonths: number) {
    const categoryId = this.entry(this.categories, this.added.categories, category, category, {
      defaultLifeMonths,
    });
    const departmentId = this.entry(this.departments, this.added.departments, department, department, {});
    const locationId = this.locationIds.get(location) ?? this.locationId(location);
    this.locationIds.set(location, locationId);
    return { categoryId, departmentId, locationId };
  }

  private entry<Extra>(
    index: Map<string, Entry<Department> & Extra>,
    added: (Entry<Department> & Extra)[],
    lookup: string,
    name: string,
    extra: Extra,
  ): string {
    const key = identityKey(lookup);
    const entry = index.get(key) ?? { id: this.newId(), name, archived: false, ...extra };
    if (!index.has(key)) added.push(entry);
    index.set(key, entry);
    return entry.id;
  }

  private locationsAt(path: string): Entry<Location>[] {
    const key = pathKey(stepsOf(path));
    const exact = this.paths.get(identityKey(path)) ?? this.paths.get(key);
    return exact ? [exact] : (this.endings.get(key) ?? []);
  }

  private locationProblems(path: string): Problem[] {
    const [found, ...others] = this.locationsAt(path);
    if (others.length > 0)
      return [
        {
          field: 'location',
          message: `Several locations are called "${path}". Give its path: Site > ${path}.`,
        },
      ];
    if (found) return archivedProblems('location', found);
    const steps = stepsOf(path);
    return [
      ...problemIf(
        steps.length === 0 || steps.length > LIMITS.locationDepth,
        'location',
        `A location's path has from 1 to ${LIMITS.locationDepth} levels.`,
      ),
      ...problemIf(
        steps.some((step) => step.length > LIMITS.nameLength),
        'location',
        `A location's name is longer than ${LIMITS.nameLength} characters.`,
      ),
      ...steps.flatMap((_, depth) =>
        archivedProblems('location', this.paths.get(pathKey(steps.slice(0, depth)))),
      ),
    ];
  }

  private locationId(path: string): string {
    const [found] = this.locationsAt(path);
    if (found) return found.id;
    let id = '';
    stepsOf(path).forEach((name, depth, steps) => {
      const walked = steps.slice(0, depth + 1).join(PATH_SEPARATOR);
      if (!this.paths.has(identityKey(walked))) this.addedPaths.push(walked);
      id = this.entry(this.paths, this.added.locations, walked, name, { parentId: id || null });
    });
    return id;
  }
}

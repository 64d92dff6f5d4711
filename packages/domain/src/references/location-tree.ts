import type { Location } from './records';

type Node = Pick<Location, 'id' | 'name' | 'parentId'>;

export const PATH_SEPARATOR = ' › ';

/** An organization's locations as a tree: site, building, room. */
export class LocationTree<T extends Node = Location> {
  private readonly byId = new Map<string, T>();
  private readonly byParent = new Map<string | null, T[]>();

  constructor(locations: Iterable<T>) {
    for (const location of locations) {
      this.byId.set(location.id, location);
      const siblings = this.byParent.get(location.parentId);
      if (siblings) siblings.push(location);
      else this.byParent.set(location.parentId, [location]);
    }
  }

  get(id: string): T | undefined {
    return this.byId.get(id);
  }

  /** The roots, for null. */
  childrenOf(id: string | null): readonly T[] {
    return this.byParent.get(id) ?? [];
  }

  /** From the root down to the location itself. */
  lineageOf(id: string | null): T[] {
    const location = id === null ? undefined : this.byId.get(id);
    return location ? [...this.lineageOf(location.parentId), location] : [];
  }

  pathOf(id: string): string {
    return this.lineageOf(id)
      .map(({ name }) => name)
      .join(PATH_SEPARATOR);
  }

  /** The id itself and those of all its descendants. */
  subtreeOf(id: string): string[] {
    return [id, ...this.childrenOf(id).flatMap((child) => this.subtreeOf(child.id))];
  }
}

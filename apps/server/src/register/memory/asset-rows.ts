import { type Asset, CONDITIONS, STATUSES } from '@fam/domain/assets/asset';
import { type Day, monthsAfter, monthsElapsed, pack, type PackedDay } from '@fam/domain/day';
import type { Minor } from '@fam/domain/money';
import { searchText } from '@fam/domain/register/keys';
import type { Standing } from '@fam/domain/register/standing';
import { fold, identityKey } from '@fam/domain/text';
import { isHeld, NEVER, straightLine, type Terms, valuationOf } from '@fam/domain/value/book-value';
import { Codes } from './codes';
import { Columns } from './columns';
import { IdColumn } from './id-column';
import { SearchedColumn } from './searched-column';
import { TextColumn } from './text-column';

type Placed = Pick<Asset, 'locationId' | 'departmentId'>;

export interface IndexedAsset
  extends
    Placed,
    Pick<Asset, 'id' | 'tag' | 'name' | 'serial' | 'categoryId' | 'status' | 'condition' | 'updatedAt'> {
  terms: Terms;
  /** Where it was before each transfer, oldest first. */
  formerPlaces: readonly (Placed & { leftOn: Day })[];
}

/** As a day to look a place up on: after every transfer. */
export const PRESENT: PackedDay = NEVER - 1;

/**
 * An organization's assets in columns. Rows are only added: a change adds a row and clears the
 * earlier one's `live` mark. A copy of the marks is therefore a view that no later write disturbs.
 */
export class AssetRows {
  readonly ids = new IdColumn();
  readonly tagKeys = new TextColumn();
  readonly searchTexts = new SearchedColumn();
  readonly categories = new Codes();
  readonly locations = new Codes();
  readonly departments = new Codes();
  readonly assets = new Columns({
    live: Uint8Array,
    status: Uint8Array,
    condition: Uint8Array,
    nameKeyLength: Uint16Array,
    category: Int32Array,
    purchased: Int32Array,
    start: Int32Array,
    disposed: Int32Array,
    firstPlace: Int32Array,
    firstStretch: Int32Array,
    cost: Float64Array,
    updatedAt: Float64Array,
  });
  /** Each asset's places and stretches of terms are adjacent and in date order; its last runs until `NEVER`. */
  readonly places = new Columns({ until: Int32Array, location: Int32Array, department: Int32Array });
  private readonly stretches = new Columns({
    until: Int32Array,
    baseMonths: Uint16Array,
    life: Uint16Array,
    base: Float64Array,
    salvage: Float64Array,
  });
  private readonly labels = new TextColumn();
  deadCount = 0;

  get length(): number {
    return this.assets.length;
  }

  put(asset: IndexedAsset): void {
    this.retire(this.ids.add(asset.id));
    const { cost, purchased, start, disposed, stretches } = valuationOf(asset.terms);
    const row = this.assets.add();
    const columns = this.assets.of;
    columns.live[row] = 1;
    columns.status[row] = STATUSES.indexOf(asset.status);
    columns.condition[row] = CONDITIONS.indexOf(asset.condition);
    columns.nameKeyLength[row] = Buffer.byteLength(fold(asset.name));
    columns.category[row] = this.categories.add(asset.categoryId);
    columns.purchased[row] = purchased;
    columns.start[row] = start;
    columns.disposed[row] = disposed;
    columns.firstPlace[row] = this.places.length;
    columns.firstStretch[row] = this.stretches.length;
    columns.cost[row] = cost;
    columns.updatedAt[row] = Date.parse(asset.updatedAt);
    this.tagKeys.add(identityKey(asset.tag));
    this.searchTexts.add(searchText(asset));
    this.labels.add(`${asset.tag}\0${asset.name}\0${asset.serial ?? ''}`);

    for (const place of asset.formerPlaces) this.addPlace(place, pack(place.leftOn));
    this.addPlace(asset, NEVER);
    stretches.forEach((stretch, position) => {
      const at = this.stretches.add();
      const { until, baseMonths, life, base, salvage } = this.stretches.of;
      until[at] = stretches[position + 1]?.from ?? NEVER;
      baseMonths[at] = stretch.baseMonths;
      life[at] = stretch.life;
      base[at] = stretch.base;
      salvage[at] = stretch.salvage;
    });
  }

  remove(id: string): void {
    this.retire(this.ids.rowOf(id));
  }

  originOf(id: string): number {
    return this.ids.originOf(this.ids.rowOf(id));
  }

  labelsOf(row: number) {
    const [tag = '', name = '', serial = ''] = this.labels.get(row).split('\0');
    return { tag, name, serial };
  }

  isHeld(row: number, day: PackedDay): boolean {
    const { purchased, disposed } = this.assets.of;
    return isHeld(purchased[row]!, disposed[row]!, day);
  }

  /** A row of `places`. */
  placeOn(row: number, day: PackedDay): number {
    return entryOn(this.places.of.until, this.assets.of.firstPlace[row]!, day);
  }

  placeIdsOn(row: number, day: PackedDay): Placed {
    const { location, department } = this.places.of;
    const place = this.placeOn(row, day);
    return {
      locationId: this.locations.ids[location[place]!]!,
      departmentId: this.departments.ids[department[place]!]!,
    };
  }

  /** For a day up to the disposal date. */
  valueOn(row: number, day: PackedDay): Minor {
    return this.valueUnder(this.stretchOn(row, day), monthsElapsed(this.assets.of.start[row]!, day));
  }

  /** The gaps between stated and computed values, for revisions after `after` up to `through`. */
  adjustmentsBetween(row: number, after: PackedDay, through: PackedDay): Minor {
    const { until, base, baseMonths } = this.stretches.of;
    let sum = 0;
    for (let at = this.stretchOn(row, after); until[at]! <= through; at++)
      sum += this.valueUnder(at, baseMonths[at + 1]!) - base[at + 1]!;
    return sum;
  }

  /** After this day neither its value nor its place changes. */
  settledOn(row: number): PackedDay {
    const { start, disposed, firstPlace, firstStretch } = this.assets.of;
    if (disposed[row] !== NEVER) return disposed[row]!;
    const place = this.placeOn(row, PRESENT);
    const stretch = this.stretchOn(row, PRESENT);
    return Math.max(
      monthsAfter(start[row]!, this.stretches.of.life[stretch]!),
      stretch > firstStretch[row]! ? this.stretches.of.until[stretch - 1]! : 0,
      place > firstPlace[row]! ? this.places.of.until[place - 1]! : 0,
    );
  }

  standingOn(row: number, day: PackedDay): Standing & { life: number } {
    const { cost, start, condition } = this.assets.of;
    const stretch = this.stretchOn(row, day);
    const months = monthsElapsed(start[row]!, day);
    const life = this.stretches.of.life[stretch]!;
    return {
      cost: cost[row]!,
      salvage: this.stretches.of.salvage[stretch]!,
      bookValue: this.valueUnder(stretch, months),
      life,
      monthsLeft: life - months,
      condition: CONDITIONS[condition[row]!]!,
    };
  }

  get bytes(): number {
    const { ids, tagKeys, searchTexts, labels, assets, places, stretches } = this;
    const parts = [ids, tagKeys, searchTexts, labels, assets, places, stretches];
    return parts.reduce((sum, part) => sum + part.bytes, 0);
  }

  private stretchOn(row: number, day: PackedDay): number {
    return entryOn(this.stretches.of.until, this.assets.of.firstStretch[row]!, day);
  }

  private valueUnder(stretch: number, months: number): Minor {
    const { base, baseMonths, salvage, life } = this.stretches.of;
    return straightLine(
      base[stretch]!,
      salvage[stretch]!,
      life[stretch]! - months,
      life[stretch]! - baseMonths[stretch]!,
    );
  }

  private addPlace({ locationId, departmentId }: Placed, leftOn: PackedDay): void {
    const at = this.places.add();
    const { until, location, department } = this.places.of;
    until[at] = leftOn;
    location[at] = this.locations.add(locationId);
    department[at] = this.departments.add(departmentId);
  }

  private retire(row: number): void {
    if (this.assets.of.live[row] !== 1) return;
    this.assets.of.live[row] = 0;
    this.deadCount++;
  }
}

/** Of the entries from `first` on, the one in force on a day. */
export function entryOn(until: Int32Array, first: number, day: PackedDay): number {
  let at = first;
  while (until[at]! <= day) at++;
  return at;
}

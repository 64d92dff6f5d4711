import { type Minor, Sum, toDecimal } from '@fam/domain/money';

/** A count of assets with their cost and book value. */
export class Tally {
  assetCount = 0;
  private readonly cost = new Sum();
  private readonly value = new Sum();
  private readonly parts: Tally[] = [];

  static of(parts: Iterable<Tally | undefined>): Tally {
    const whole = new Tally();
    for (const part of parts) {
      if (!part) continue;
      whole.assetCount += part.assetCount;
      whole.parts.push(part);
    }
    return whole;
  }

  add(cost: Minor, bookValue: Minor): void {
    this.assetCount++;
    this.cost.add(cost);
    this.value.add(bookValue);
  }

  get totalCost(): bigint {
    return this.parts.reduce((sum, part) => sum + part.totalCost, this.cost.total);
  }

  get bookValue(): bigint {
    return this.parts.reduce((sum, part) => sum + part.bookValue, this.value.total);
  }

  figuresIn(currency: string) {
    return {
      assetCount: this.assetCount,
      totalCost: toDecimal(this.totalCost, currency),
      totalBookValue: toDecimal(this.bookValue, currency),
    };
  }
}

export const tallies = (count: number) => Array.from({ length: count }, () => new Tally());

import fc from 'fast-check';
import moment from 'moment';
import type { Day } from '../day';
import type { RevisedTerms, Terms } from '../value/book-value';
import { referenceMonths, referenceValue } from './reference-value';

export const SEEDED = { seed: 20_240_115, numRuns: 300 };

const LARGEST_AMOUNT = 10 ** 15 - 1;

const shifted = (day: Day, days: number) => moment.utc(day).add(days, 'days').format('YYYY-MM-DD');

/** Half of these lie in the last days of a month, where month arithmetic goes wrong. */
export const anyDay = (fromYear = 1800, toYear = 2100) =>
  fc
    .tuple(
      fc.integer({ min: fromYear, max: toYear }),
      fc.integer({ min: 0, max: 11 }),
      fc.oneof(fc.integer({ min: 1, max: 27 }), fc.integer({ min: 28, max: 31 })),
    )
    .map(([year, month, day]) => {
      const first = moment.utc([year, month]);
      return first.date(Math.min(day, first.daysInMonth())).format('YYYY-MM-DD');
    });

export const anyAmount = fc.oneof(
  fc.integer({ min: 0, max: 500 }),
  fc.integer({ min: 0, max: 100_000_000 }),
  fc.integer({ min: LARGEST_AMOUNT - 10 ** 14, max: LARGEST_AMOUNT }),
);

const perMille = fc.oneof(fc.constantFrom(0, 1000), fc.integer({ min: 0, max: 1000 }));
const part = (amount: number, share: number) => Number((BigInt(amount) * BigInt(share)) / 1000n);
const life = fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 600 }));
const gap = fc.oneof(fc.integer({ min: 0, max: 62 }), fc.integer({ min: 0, max: 1500 }));

const revisionDraw = fc.record({
  gap,
  monthsLeft: life,
  stated: fc.option(perMille, { freq: 2 }),
  salvage: perMille,
});

/** Any asset that the rules allow, with up to four revisions, in service late or disposed. */
export const anyTerms: fc.Arbitrary<Terms> = fc
  .record({
    cost: anyAmount,
    salvage: perMille,
    life,
    purchaseDate: anyDay(1990, 2030),
    inServiceAfter: fc.option(gap, { freq: 2 }),
    revisions: fc.array(revisionDraw, { maxLength: 4 }),
    disposedAfter: fc.option(gap, { freq: 2 }),
  })
  .map(({ cost, purchaseDate, inServiceAfter, disposedAfter, ...draw }) => {
    const revisions: RevisedTerms[] = [];
    const terms: Terms = {
      cost,
      salvageValue: part(cost, draw.salvage),
      usefulLifeMonths: draw.life,
      purchaseDate,
      inServiceDate: inServiceAfter === null ? null : shifted(purchaseDate, inServiceAfter),
      revisions,
      disposalDate: null,
    };
    let latest = purchaseDate;
    for (const { gap, monthsLeft, stated, salvage } of draw.revisions) {
      latest = shifted(latest, gap + Math.min(revisions.length, 1));
      const bookValue = stated === null ? null : part(cost, stated);
      revisions.push({
        effectiveDate: latest,
        usefulLifeMonths: referenceMonths(terms.inServiceDate ?? purchaseDate, latest) + monthsLeft,
        salvageValue: part(bookValue ?? referenceValue(terms, latest), salvage),
        bookValue,
      });
    }
    return { ...terms, disposalDate: disposedAfter === null ? null : shifted(latest, disposedAfter) };
  });

/** An asset and a day on or after its purchase, often beside a revision or its disposal. */
export const anyTermsAndDay = fc
  .tuple(anyTerms, fc.nat(), fc.oneof(fc.integer({ min: -1, max: 1 }), gap, fc.nat(20_000)))
  .map(([terms, pick, days]): [Terms, Day] => {
    const { purchaseDate, disposalDate, revisions } = terms;
    const anchors = [purchaseDate, disposalDate ?? purchaseDate, ...revisions.map((r) => r.effectiveDate)];
    const day = shifted(anchors[pick % anchors.length]!, days);
    return [terms, day < purchaseDate ? purchaseDate : day];
  });

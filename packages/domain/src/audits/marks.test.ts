import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEEDED } from '../testing/arbitraries';
import { addresses, marked, markProblems, recounted, strangerLine } from './marks';
import type { Audit, AuditLine } from './records';

const stranger = strangerLine('line', 'audit', {
  id: 'asset',
  tag: 'É-1',
  name: 'Saw',
  status: 'active',
  location: 'Hall',
});
const unchecked: AuditLine = { ...stranger, result: 'unchecked' };
const audit = {
  name: 'Count',
  status: 'open',
  counts: { unchecked: 1, found: 2, missing: 0, unexpected: 0, not_counted: 0 },
} as Audit;

describe('a mark', () => {
  it('addresses a line by asset, or else by tag in any case', () => {
    expect(addresses({ tag: 'e\u0301-1' }, unchecked)).toBe(true);
    expect(addresses({ assetId: 'other', tag: 'É-1' }, unchecked)).toBe(false);
  });

  it('takes a condition to mean found, and drops it when the asset is missing after all', () => {
    const found = marked(unchecked, { condition: 'poor', note: 'Rust' }, 'noon');
    expect(found).toMatchObject({ result: 'found', condition: 'poor', seenAt: 'noon' });
    expect(marked(found, { result: 'found' }, 'later')).toEqual(found);
    expect(marked(found, { result: 'missing' }, 'later')).toMatchObject({
      condition: null,
      note: 'Rust',
      seenAt: null,
    });
  });

  it('adds a stranger as unexpected, can take it back, and cannot call it missing', () => {
    const added = marked(stranger, { result: 'found' }, 'noon');
    expect(added.result).toBe('unexpected');
    expect(marked(added, { result: 'unchecked' }, 'later').result).toBe('withdrawn');
    expect(markProblems(audit, added, { result: 'missing' })).toMatchObject([{ field: 'result' }]);
  });

  it('leaves a line that is not counted outside the count', () => {
    expect(marked({ ...stranger, result: 'not_counted' }, { result: 'found' }, 'noon')).toMatchObject({
      result: 'not_counted',
      seenAt: 'noon',
    });
  });

  it('moves the counts and the found-rate', () => {
    expect(recounted(audit, 'unchecked', 'missing')).toMatchObject({
      counts: { unchecked: 0, missing: 1 },
      foundRate: 2 / 3,
    });
  });

  it('has no second effect when it is repeated', () => {
    const anyMark = fc.record(
      {
        result: fc.constantFrom('found', 'missing', 'unchecked'),
        condition: fc.constantFrom(null, 'fair'),
        note: fc.string(),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(
        fc.constantFrom(unchecked, stranger),
        fc.array(anyMark),
        anyMark,
        (start, earlier, mark) => {
          const once = [...earlier, mark].reduce((line, each) => marked(line, each, 'noon'), start);
          expect(marked(once, mark, 'later')).toEqual(once);
        },
      ),
      SEEDED,
    );
  });
});

import { expect, test } from 'vitest';
import { describeEvent } from './describe';
import { EVENT_TYPES } from './events';

function words(event, withSubject = true) {
  const { sentence, changes } = describeEvent(
    { subject: 'FL-001', before: null, after: null, ...event },
    { currency: 'USD', withSubject },
  );
  return [
    sentence,
    ...changes.map(
      ({ label, before, after }) => `${label}: ${before === null ? '' : `${before} > `}${after}`,
    ),
  ];
}

test.each(EVENT_TYPES)('%s reads as a sentence with and without its subject', (type) => {
  for (const withSubject of [true, false])
    expect(words({ type }, withSubject)).toEqual([expect.stringMatching(/^[A-Z][\w' -]+\w$/)]);
});

test('an edit shows each value before and after, as people read them, and no ids', () => {
  const before = { cost: '12000.00', serial: null, usefulLifeMonths: 60, locationId: 'a', location: 'Plant' };
  const after = {
    cost: '1250000.50',
    serial: 'S-1',
    usefulLifeMonths: 1,
    locationId: 'b',
    location: 'Depot',
  };
  expect(words({ type: 'asset.edited', before, after })).toEqual([
    'Edited FL-001',
    'Cost: $12,000.00 > $1,250,000.50',
    'Location: Plant > Depot',
    'Useful life: 60 months > 1 month',
    'Serial number: None > S-1',
  ]);
});

test('values with no counterpart are facts, and blank ones are left out', () => {
  expect(
    words(
      { type: 'usage.logged', after: { reading: '12400.5', unit: 'km', date: '2025-03-09', notes: '' } },
      false,
    ),
  ).toEqual(['Logged a reading', 'Reading: 12,400.5 km', 'Date: 9 Mar 2025']);
});

test('a reference entry is named with its kind', () => {
  expect(
    words({ type: 'list.created', subject: 'Depot', after: { list: 'location', name: 'Depot' } }),
  ).toEqual(['Added the location Depot']);
});

test('moving the closing date says which way', () => {
  const moved = (from, to) =>
    words({ type: 'organization.edited', before: { closedThrough: from }, after: { closedThrough: to } });
  expect(moved(null, '2024-12-31')).toEqual(['Closed the books', 'Closed through: None > 31 Dec 2024']);
  expect(moved('2024-12-31', '2024-06-30')[0]).toBe('Reopened the books');
  expect(moved('2024-12-31', null)[0]).toBe('Reopened the books');
});

test("a subject's text stays text", () => {
  expect(words({ type: 'asset.created', subject: '[$&] 5%' })).toEqual(['Registered [$&] 5%']);
});

import { createAsset } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { addMonths, dayIn } from '@fam/domain/day';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { call } from '@/lib/api/call';
import { useSessionStore } from '@/lib/session';
import { goTo, openAppAs, press, pressLabelled, type } from '@/testing/app';

const shows = (testID: string, text: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

test("a record is read and updated through the phone's own sheets", async () => {
  await openAppAs('manager');
  const today = dayIn(useSessionStore.getState().membership.organization.timeZone, new Date());
  const [{ categoryId, locationId, departmentId }] = (await call(listAssets, {})).items;
  const { id } = await call(createAsset, {
    body: {
      ...{
        tag: `ZZ-${Platform.OS}`,
        name: 'Forklift',
        categoryId,
        locationId,
        departmentId,
        usageUnit: 'hours',
      },
      ...{ purchaseDate: addMonths(today, -12), cost: '12000', salvageValue: '2000', usefulLifeMonths: 60 },
    },
  });
  goTo('AssetDetail', { id });
  await shows('book-value', /\$10,000.00/);

  await press('Condition');
  await press('Needs repair soon');
  await shows('asset-condition', /Poor/);

  await press('Log usage');
  await type('Reading', '1250.5');
  await press('Save reading');
  await shows('asset-usage', /1,250.5 hours/);

  await pressLabelled('Revise value');
  await type('Book value on that date', '6800');
  await type('Reason', 'Flood damage');
  await shows('value-change', /\$10,000.00 → \$6,800.00/);
  await press('Save revision');
  await shows('book-value', /\$6,800.00/);

  await press('Depreciation schedule');
  await shows('schedule', /Total\$6,800.00\$3,200.00\$2,000.00/);
});

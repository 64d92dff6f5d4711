import { getAudit, listAuditLines, openAudit } from '@fam/domain/api/audits';
import { listAssets } from '@fam/domain/api/register';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { call } from '@/lib/api/call';
import { goTo, openAppAs } from '@/testing/app';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(() => Promise.reject(new Error('This phone has no motor.'))),
}));

test('found and missing feel different, and count even where nothing can be felt', async () => {
  await openAppAs('auditor');
  const [asset] = (await call(listAssets, { query: { status: 'active' } })).items;
  const { id } = await call(openAudit, { body: { name: 'Spot check', locationIds: [asset.locationId] } });
  const [{ tag }] = (await call(listAuditLines, { params: { id }, query: { result: 'unchecked' } })).items;
  await goTo('AuditSession', { id });

  for (const [label, result, feedback] of [
    ['Found', 'found', 'success'],
    ['Missing', 'missing', 'warning'],
  ]) {
    fireEvent.press(await screen.findByLabelText(`${label}: ${tag}`));
    expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
    await waitFor(async () => expect((await call(getAudit, { params: { id } })).counts[result]).toBe(1));
  }
});

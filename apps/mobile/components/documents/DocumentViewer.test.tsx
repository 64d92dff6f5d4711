import { REPORT_ENDPOINTS } from '@fam/domain/api/reports';
import { tablesHtml } from '@fam/domain/documents/table-html';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { call } from '@/lib/api/call';
import type { DocumentRequest } from '@/lib/documents/document';
import { saveDownload } from '@/lib/documents/save-download';
import { discardScratchFiles } from '@/lib/documents/scratch';
import { useSessionStore } from '@/lib/session';
import { cachedFiles, Directory, File, Paths } from '@/testing/disk';
import { DocumentViewer } from './DocumentViewer';

jest.mock('expo-file-system', () => require('@/testing/disk'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { register } = REPORT_ENDPOINTS;
const signInAs = (role: string) =>
  useSessionStore.setState({ serverUrl: process.env.DEMO_URL, token: `demo-${role}` });
const view = (request: DocumentRequest) => render(<DocumentViewer request={request} onClose={() => {}} />);
const shownPdf = () => waitFor(() => screen.UNSAFE_getByType('Pdf' as never), { timeout: 30_000 });

const registerPdf: DocumentRequest = {
  title: 'Asset register',
  fileName: '../Register A/B.pdf',
  load: async () => tablesHtml([await call(register.table, { query: { rows: 'print' } })], 'UTC'),
};

/** Runs `action`, then lets the time pass for which a shared file is kept. */
async function afterHandover(action: () => unknown) {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await act(async () => void (await action()));
  const [[removal], { value: timer }] = timers.mock.calls
    .map((args, index) => [args, timers.mock.results[index]] as const)
    .findLast(([[, delay]]) => delay === 60_000)!;
  timers.mockRestore();
  expect(cachedFiles()).toHaveLength(1);
  clearTimeout(timer);
  removal();
}

beforeEach(() => {
  signInAs('viewer');
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    new Directory(Paths.cache, 'Print').create({ intermediates: true });
    const file = new File(Paths.cache, 'Print', 'output.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterAll(() => Paths.cache.delete());

test('a report is printed on A4, viewed, and removed when the viewer closes', async () => {
  view(registerPdf);
  const printed = new File((await shownPdf()).props.source.uri).textSync();

  const { width, height, margins } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect([[width, height].sort(), margins?.left]).toEqual([[595, 842], 34]);
  expect(printed).toContain('Accumulated depreciation');
  expect(printed.includes('<script>')).toBe(Platform.OS === 'ios');
  expect(cachedFiles()).toEqual(['Register A-B.pdf']);

  screen.unmount();
  await waitFor(() => expect(cachedFiles()).toEqual([]));
});

test('a shared attachment outlasts the viewer only until the other app has had time to read it', async () => {
  const bytes = new TextEncoder().encode('%PDF-1.4');
  view({
    title: 'Invoice',
    fileName: 'Invoice.pdf',
    load: async () => ({ mediaType: 'application/pdf', bytes }),
  });
  const { uri } = (await shownPdf()).props.source;
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(new File(uri).textSync()).toBe('%PDF-1.4');

  await afterHandover(() => screen.unmount());
  expect(cachedFiles()).toEqual([]);
});

test('a failure to print is shown, and can be tried again', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left'));
  view(registerPdf);
  await screen.findByText(/No space left/, {}, { timeout: 30_000 });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await shownPdf();

  // As after a crash with the viewer open.
  discardScratchFiles();
  expect(cachedFiles()).toEqual([]);
});

test('a CSV is downloaded with the session, shared whole, and then removed', async () => {
  let shared = '';
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (shared = new File(uri).textSync()));
  await afterHandover(() => saveDownload(register.csv, {}, 'Register.csv'));

  const { rowCount } = await call(register.table, {});
  expect(shared.trimEnd().split('\n')).toHaveLength(rowCount + 1);
  expect(cachedFiles()).toEqual([]);
});

test('a refused download shares nothing and leaves nothing', async () => {
  signInAs('technician');
  await expect(saveDownload(register.csv, {}, 'Register.csv')).rejects.toThrow('nothing was saved');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(cachedFiles()).toEqual([]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pick-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function userPicks(bytes: Uint8Array) {
  const copy = new File(Paths.cache, 'copy.pdf');
  copy.write(bytes);
  const assets = [{ uri: copy.uri, name: 'Manual.pdf', size: bytes.length }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets } as any);
  return copy;
}

test('a picked file is read, and its copy leaves the cache', async () => {
  const copy = userPicks(new Uint8Array([37, 80, 68, 70]));
  const picked = await pickFile('application/pdf', 1024);
  expect([picked.name, [...picked.bytes]]).toEqual(['Manual.pdf', [37, 80, 68, 70]]);
  expect(copy.exists).toBe(false);
});

test('a file over the limit is refused, and its copy leaves too', async () => {
  const copy = userPicks(new Uint8Array(2048));
  await expect(pickFile('application/pdf', 1024)).rejects.toThrow(
    'Manual.pdf is 2 KB, and the limit is 1 KB.',
  );
  expect(copy.exists).toBe(false);
});

test('cancelling picks nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile('application/pdf', 1024)).toBeNull();
});

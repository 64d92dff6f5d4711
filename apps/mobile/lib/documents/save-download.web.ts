import type { InputOf } from '@fam/domain/api/endpoint';
import { download } from '@/lib/api/call';
import { blobFile } from './blob-file';
import type { Download } from './save-download';

/** The browser is handed the file only once all of it has arrived. */
export async function saveDownload<E extends Download>(endpoint: E, input: InputOf<E>, fileName: string) {
  const bytes = await download(endpoint, input);
  const { share, discard } = blobFile(fileName, { mediaType: endpoint.download, bytes });
  await share().finally(discard);
}

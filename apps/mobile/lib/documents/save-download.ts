import type { Endpoint, InputOf } from '@fam/domain/api/endpoint';
import { File } from 'expo-file-system';
import { sourceOf } from '@/lib/api/call';
import { offlineError } from '@/lib/api/errors';
import { scratchFile } from './scratch';

export type Download = Endpoint & { download: string };

/** Streams a download to disk, since a large register would not fit in memory, and shares it once it is whole. */
export async function saveDownload<E extends Download>(endpoint: E, input: InputOf<E>, fileName: string) {
  const { uri, headers } = sourceOf(endpoint, input);
  const { share, discard } = await scratchFile(fileName, (file) =>
    File.downloadFileAsync(uri, file, { headers }).catch((error: Error) => {
      throw offlineError(`The download did not finish, so nothing was saved. ${error.message}`);
    }),
  );
  await share(endpoint.download).finally(discard);
}

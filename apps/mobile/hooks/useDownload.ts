import type { InputOf } from '@fam/domain/api/endpoint';
import { useState } from 'react';
import { toastError } from '@/components/kit/toast';
import { type Download, saveDownload } from '@/lib/documents/save-download';

/** Saves a download in a browser and shares it on a phone. A failure is shown, and saves nothing. */
export function useDownload() {
  const [busy, setBusy] = useState(false);
  async function download<E extends Download>(endpoint: E, input: InputOf<E>, fileName: string) {
    setBusy(true);
    await saveDownload(endpoint, input, fileName).catch(toastError);
    setBusy(false);
  }
  return { download, busy };
}

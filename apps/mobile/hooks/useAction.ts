import { useState } from 'react';
import { toastError } from '@/components/kit/toast';

/** For a button outside any form: `run` tracks that it is busy, and shows a failure as a toast. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const run = (action: () => Promise<unknown>) => {
    setBusy(true);
    action()
      .catch(toastError)
      .finally(() => setBusy(false));
  };
  return { busy, run };
}

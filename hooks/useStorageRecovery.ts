import {useEffect} from 'react';

import {useRuntime} from 'hooks/useRuntime';
import {showToast} from 'utils/toast';

/** Reports a failed write, and repeats it whenever the app enters or leaves the foreground. Call it once. */
export function useStorageRecovery(): void {
  const {services, storage} = useRuntime();
  useEffect(
    () =>
      storage.writeFailureCount.subscribe(() => showToast('Changes could not be saved. Is your phone’s storage full?')),
    [storage],
  );
  useEffect(() => services.lifecycle.subscribe(() => void storage.flush()), [services, storage]);
}

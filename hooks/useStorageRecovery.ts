import {useEffect} from 'react';

import {useRuntime} from 'hooks/useRuntime';
import {showToast} from 'utils/toast';

const READ_FAILURE_MESSAGE = 'Your saved data could not be opened. Close and reopen Fairvane to try again.';
const WRITE_FAILURE_MESSAGE = 'Changes could not be saved. Is your phone’s storage full?';

/** Reports a failed read or write, and repeats a write when the app enters or leaves the foreground. Call it once. */
export function useStorageRecovery(): void {
  const {services, storage} = useRuntime();
  useEffect(() => {
    const reportFailure = (): void => showToast(storage.hasReadFailure ? READ_FAILURE_MESSAGE : WRITE_FAILURE_MESSAGE);
    if (storage.hasReadFailure) {
      reportFailure();
    }
    return storage.writeFailureCount.subscribe(reportFailure);
  }, [storage]);
  useEffect(() => services.lifecycle.subscribe(() => void storage.flush()), [services, storage]);
}

import type {PermissionResponse} from 'expo';

import type {PermissionStatus} from 'services/deviceServices';

/** Android allows a second prompt after the first refusal, so that state counts as `undetermined`. */
export function toPermissionStatus({granted, canAskAgain}: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

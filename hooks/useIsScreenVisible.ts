import {useIsFocused} from '@react-navigation/native';

import {useIsForeground} from 'hooks/useDeviceState';

/** True while the enclosing screen has the focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

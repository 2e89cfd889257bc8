import {useIsFocused} from '@react-navigation/native';
import {createContext, type Dispatch, type ReactNode, type SetStateAction, use, useEffect} from 'react';

export interface StatusBarOverride {
  style: 'light' | 'dark';
}

/** Sets the navigator's `statusBarStyle`, which on iOS takes precedence over a `StatusBar`. Null restores the theme's. */
export const StatusBarContext = createContext<Dispatch<SetStateAction<StatusBarOverride | null>> | null>(null);

/** Overrides the status bar style while the enclosing screen has the focus. */
export function ScreenStatusBar({style}: StatusBarOverride): ReactNode {
  const setOverride = use(StatusBarContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !setOverride) {
      return undefined;
    }
    const override = {style};
    setOverride(override);
    // Another page can have set its own override since.
    return () => setOverride(current => (current === override ? null : current));
  }, [isFocused, setOverride, style]);
  return null;
}

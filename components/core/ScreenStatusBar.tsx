import {useIsFocused} from '@react-navigation/native';
import {createContext, type ReactNode, use, useEffect} from 'react';

export type StatusBarStyle = 'light' | 'dark';

/** Sets the navigator's `statusBarStyle`, which on iOS takes precedence over a `StatusBar`. Null restores the theme's. */
export const StatusBarContext = createContext<((style: StatusBarStyle | null) => void) | null>(null);

interface ScreenStatusBarProps {
  style: StatusBarStyle;
}

/** Overrides the status bar style while the enclosing screen has the focus. */
export function ScreenStatusBar({style}: ScreenStatusBarProps): ReactNode {
  const setStyle = use(StatusBarContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !setStyle) {
      return undefined;
    }
    setStyle(style);
    return () => setStyle(null);
  }, [isFocused, setStyle, style]);
  return null;
}

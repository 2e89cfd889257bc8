import {useIsFocused} from '@react-navigation/native';
import {StatusBar, type StatusBarStyle} from 'expo-status-bar';
import type {ReactNode} from 'react';

interface ScreenStatusBarProps {
  style: StatusBarStyle;
}

/** Overrides the status bar style while the enclosing screen has the focus. */
export function ScreenStatusBar({style}: ScreenStatusBarProps): ReactNode {
  return useIsFocused() && <StatusBar style={style} animated />;
}

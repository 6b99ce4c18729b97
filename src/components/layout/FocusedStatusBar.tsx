import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens stay mounted under the top one, so only the focused screen sets the status bar. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

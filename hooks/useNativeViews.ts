import {createContext, use} from 'react';

import type {NativeViews} from 'services/nativeViews';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (!nativeViews) {
    throw new Error('useNativeViews requires a NativeViewsContext provider.');
  }
  return nativeViews;
}

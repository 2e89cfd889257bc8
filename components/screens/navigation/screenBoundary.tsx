import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {CrashScreen} from 'components/screens/CrashScreen';

/** The `screenLayout` of each navigator. It confines a render error to one screen. */
export function renderScreenBoundary({children}: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

import type {ReactNode} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import type {ManualRefresh} from 'hooks/useRefresh';
import {useTheme} from 'theme';

type PullToRefreshProps = ManualRefresh & Omit<RefreshControlProps, 'refreshing' | 'onRefresh'>;

/** The `refreshControl` of a scroll view. On Android the scroll view passes itself in `children`. */
export function PullToRefresh({isRefreshing, refresh, ...props}: PullToRefreshProps): ReactNode {
  const {colors} = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

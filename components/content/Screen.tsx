import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {HorizontalStack, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {CARD_GAP, SCREEN_MARGIN} from 'theme';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A button at the trailing edge of the title. */
  action?: ReactNode;
}

/** The frame of a tab: a large title below the status bar, above `children` that scroll. */
export function TabScreen({title, subtitle, action, children}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <VerticalStack flex={1} style={{paddingTop: insets.top}}>
      <HorizontalStack gap={12} style={{paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8}}>
        <VerticalStack flex={1}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography variant="small" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </VerticalStack>
        {action}
      </HorizontalStack>
      {children}
    </VerticalStack>
  );
}

/** A scrolling column of cards above the tab bar. */
export function TabScrollView({contentContainerStyle, ...props}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        {flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: SCREEN_MARGIN},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** A scrolling column of cards on a screen without the tab bar. Its end stays clear of the home indicator. */
export function DetailScrollView({contentContainerStyle, ...props}: ScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <TabScrollView
      contentContainerStyle={[{paddingBottom: insets.bottom + SCREEN_MARGIN}, contentContainerStyle]}
      {...props}
    />
  );
}

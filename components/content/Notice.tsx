import type {ReactNode} from 'react';

import type {Action} from 'components/content/Button';
import {HorizontalStack, Icon, type IconName, Touchable} from 'components/core';
import {Typography} from 'components/text';
import {
  BUTTON_RADIUS,
  CARD_PADDING,
  type ColorName,
  getMaxFontScale,
  MIN_REGULAR_SCREEN_WIDTH,
  TEXT_STYLES,
  useIsLargeText,
  useTheme,
} from 'theme';

const TONES = {
  neutral: {background: 'inverse', foreground: 'onInverse'},
  info: {background: 'primaryBackground', foreground: 'onPrimaryBackground'},
  danger: {background: 'dangerBackground', foreground: 'danger'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  /** `spokenLabel` replaces `label` for screen readers. */
  action?: Action & {spokenLabel?: string};
  maxFontScale?: number;
}

/** A bar that states a lasting condition, such as being offline. */
export function Notice({
  icon,
  message,
  tone = 'neutral',
  action,
  maxFontScale = getMaxFontScale(TEXT_STYLES.small.fontSize),
}: NoticeProps): ReactNode {
  const {colors} = useTheme();
  const canWrapAction = useIsLargeText(MIN_REGULAR_SCREEN_WIDTH);
  const {background, foreground} = TONES[tone];
  return (
    <HorizontalStack
      justify="space-between"
      wrap={canWrapAction}
      style={{
        backgroundColor: colors[background],
        borderRadius: BUTTON_RADIUS,
        paddingHorizontal: CARD_PADDING,
        columnGap: 12,
      }}>
      <HorizontalStack gap={10} style={{flexShrink: 1, paddingVertical: 10}}>
        <Icon name={icon} size={18} color={foreground} />
        <Typography variant="small" weight="bold" maxFontSizeMultiplier={maxFontScale} color={foreground}>
          {message}
        </Typography>
      </HorizontalStack>
      {action && (
        <Touchable aria-label={action.spokenLabel} onPress={() => action.onPress()} style={{marginLeft: 'auto'}}>
          <Typography
            variant="small"
            weight="black"
            maxFontSizeMultiplier={maxFontScale}
            color={foreground}
            style={{textDecorationLine: 'underline'}}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </HorizontalStack>
  );
}

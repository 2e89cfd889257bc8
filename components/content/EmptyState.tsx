import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Icon, type IconName, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {type ColorName, useTheme} from 'theme';
import type {ConditionCode} from 'types/condition';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ConditionCode;
  badge: IconName;
  badgeColor?: ColorName;
  title: string;
  message: string;
}

/** A full-screen state. `children` are its buttons. It fills a scroll view whose content container can grow. */
export function EmptyState({
  illustration,
  badge,
  badgeColor = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const {colors} = useTheme();
  return (
    <VerticalStack gap={20} justify="center" style={styles.container}>
      <View aria-hidden style={[styles.circle, styles.illustration, {backgroundColor: colors.primaryBackground}]}>
        <ConditionIcon condition={illustration} size={92} />
        <View style={[styles.circle, styles.badge, {backgroundColor: colors.surface}]}>
          <Icon name={badge} size={28} color={badgeColor} />
        </View>
      </View>
      <VerticalStack gap={8}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </VerticalStack>
      <VerticalStack gap={12}>{children}</VerticalStack>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: 16, paddingVertical: 24},
  circle: {borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
  illustration: {width: 132, height: 132, alignSelf: 'center'},
  badge: {width: 44, height: 44, position: 'absolute', right: 0, bottom: 0},
});

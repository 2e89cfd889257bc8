import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from 'components/content/Card';
import {Divider, HorizontalStack, Icon, type IconName, Touchable, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {CARD_PADDING} from 'theme';
import {joinParts} from 'utils/text';

interface CollapsibleCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  isInitiallyExpanded?: boolean;
}

/** A card whose title row shows and hides `children`. */
export function CollapsibleCard({
  icon,
  title,
  subtitle,
  isInitiallyExpanded = false,
  children,
}: CollapsibleCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card gap={0} style={styles.card}>
      <Touchable
        aria-label={joinParts([title, subtitle], ', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.titleRow}>
        <HorizontalStack gap={12}>
          <Icon name={icon} size={22} color="primary" />
          <VerticalStack flex={1}>
            <Typography weight="bold">{title}</Typography>
            {Boolean(subtitle) && (
              <Typography variant="caption" color="textSecondary">
                {subtitle}
              </Typography>
            )}
          </VerticalStack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
        </HorizontalStack>
      </Touchable>
      {isExpanded && (
        <VerticalStack gap={12} style={styles.body}>
          <Divider />
          {children}
        </VerticalStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  titleRow: {minHeight: 56, paddingVertical: 8, paddingHorizontal: CARD_PADDING, marginHorizontal: -CARD_PADDING},
  body: {paddingBottom: CARD_PADDING},
});

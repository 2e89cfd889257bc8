import {type ReactNode, useState} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';

import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

const PADDING = 12;

interface PreformattedTextProps {
  text: string;
}

/** Keeps the columns of `text`. A table can be cut off between two columns, so a caption says when there is more. */
export function PreformattedText({text}: PreformattedTextProps): ReactNode {
  const {colors} = useTheme();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <VerticalStack gap={6}>
      <ScrollView
        horizontal
        onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        style={[styles.scrollView, {backgroundColor: colors.background}]}>
        <Typography variant="caption" style={styles.text}>
          {text}
        </Typography>
      </ScrollView>
      {contentWidth - PADDING > visibleWidth && (
        <HorizontalStack aria-hidden gap={4} justify="flex-end">
          <Typography variant="caption" color="textSecondary">
            Scroll for more
          </Typography>
          <Icon name="arrow-forward" size={12} color="textSecondary" />
        </HorizontalStack>
      )}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  scrollView: {borderRadius: 8},
  text: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    lineHeight: 18,
    flexShrink: 0,
    padding: PADDING,
  },
});

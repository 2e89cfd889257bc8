import type {ReactNode} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';

import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';
import type {DiscussionBlock} from 'weather/discussionBlocks';

function Block({kind, text}: DiscussionBlock): ReactNode {
  const {colors} = useTheme();
  switch (kind) {
    case 'paragraph':
      return <Typography selectable>{text}</Typography>;
    case 'bullet':
      return (
        <HorizontalStack gap={8} align="flex-start">
          <Typography aria-hidden weight="black" color="primary" style={styles.bullet}>
            •
          </Typography>
          <Typography selectable>{text}</Typography>
        </HorizontalStack>
      );
    case 'subheading':
      return (
        <Typography role="heading" weight="bold">
          {text}
        </Typography>
      );
    case 'timestamp':
      return (
        <Typography variant="caption" color="textSecondary">
          {text}
        </Typography>
      );
    case 'table':
      return (
        <ScrollView horizontal persistentScrollbar style={[styles.table, {backgroundColor: colors.background}]}>
          <Typography variant="caption" style={styles.tableText}>
            {text}
          </Typography>
        </ScrollView>
      );
  }
}

interface DiscussionBlocksProps {
  blocks: DiscussionBlock[];
}

export function DiscussionBlocks({blocks}: DiscussionBlocksProps): ReactNode {
  return blocks.map((block, index) => <Block key={index} {...block} />);
}

const styles = StyleSheet.create({
  bullet: {flexShrink: 0},
  table: {borderRadius: 8},
  tableText: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    lineHeight: 18,
    flexShrink: 0,
    padding: 12,
  },
});

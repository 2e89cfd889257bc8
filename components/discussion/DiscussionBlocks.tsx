import type {ReactNode} from 'react';

import {HorizontalStack} from 'components/core';
import {PreformattedText} from 'components/discussion/PreformattedText';
import {Typography} from 'components/text';
import type {DiscussionBlock} from 'weather/discussionBlocks';

function Block({kind, text}: DiscussionBlock): ReactNode {
  switch (kind) {
    case 'paragraph':
      return <Typography selectable>{text}</Typography>;
    case 'bullet':
      return (
        <HorizontalStack gap={8} align="flex-start">
          <Typography aria-hidden weight="black" color="primary" style={{flexShrink: 0}}>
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
      return <PreformattedText text={text} />;
  }
}

interface DiscussionBlocksProps {
  blocks: DiscussionBlock[];
}

export function DiscussionBlocks({blocks}: DiscussionBlocksProps): ReactNode {
  return blocks.map((block, index) => <Block key={index} {...block} />);
}

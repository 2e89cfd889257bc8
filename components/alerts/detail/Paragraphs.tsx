import type {ReactNode} from 'react';

import {VerticalStack} from 'components/core';
import {Typography, type TypographyProps} from 'components/text/Typography';

interface ParagraphsProps extends TypographyProps {
  /** A blank line separates paragraphs. */
  text: string;
}

export function Paragraphs({text, testID, ...textProps}: ParagraphsProps): ReactNode {
  return (
    <VerticalStack testID={testID} gap={8}>
      {text.split('\n\n').map((paragraph, index) => (
        <Typography key={index} {...textProps}>
          {paragraph}
        </Typography>
      ))}
    </VerticalStack>
  );
}

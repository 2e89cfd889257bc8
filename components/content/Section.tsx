import type {PropsWithChildren, ReactNode} from 'react';

import {VerticalStack} from 'components/core';
import {Typography} from 'components/text';

interface SectionProps extends PropsWithChildren {
  title: string;
}

/** A capital label above one or more cards. */
export function Section({title, children}: SectionProps): ReactNode {
  return (
    <VerticalStack gap={8} style={{paddingTop: 4}}>
      <Typography role="heading" variant="label" color="textSecondary" style={{paddingHorizontal: 4}}>
        {title}
      </Typography>
      {children}
    </VerticalStack>
  );
}

import type {ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {DividedRows} from 'components/content/ListRow';
import {VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import type {AlertSection} from 'weather/alerts/text/sections';

interface SectionsCardProps {
  sections: AlertSection[];
}

export function SectionsCard({sections}: SectionsCardProps): ReactNode {
  return (
    <Card>
      <DividedRows>
        {sections.map(({title, text}) => (
          <VerticalStack key={title} gap={4}>
            <CardTitle title={title} />
            <Typography>{text}</Typography>
          </VerticalStack>
        ))}
      </DividedRows>
    </Card>
  );
}

import type {ReactNode} from 'react';

import {Paragraphs} from 'components/alerts/detail/Paragraphs';
import {CardTitle} from 'components/content/Card';
import {DividedRows} from 'components/content/ListRow';
import {VerticalStack} from 'components/core';
import type {AlertSection} from 'weather/alerts/text/sections';

interface SectionRowsProps {
  sections: AlertSection[];
}

export function SectionRows({sections}: SectionRowsProps): ReactNode {
  return (
    <DividedRows>
      {sections.map(({title, text}) => (
        <VerticalStack key={title} gap={4}>
          <CardTitle title={title} />
          <Paragraphs testID={`${title} section`} text={text} />
        </VerticalStack>
      ))}
    </DividedRows>
  );
}

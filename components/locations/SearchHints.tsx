import type {ReactNode} from 'react';

import {ControlRow, RowGroup} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import {Typography} from 'components/text';

/** The state of the search before the first keystroke. It is short enough to fit above the keyboard. */
export function SearchHints(): ReactNode {
  return (
    <Section title="Search by">
      <RowGroup>
        <ControlRow icon="business-outline" title="City or town" subtitle="Like “Boise” or “Portland, ME”" />
        <ControlRow icon="mail-outline" title="ZIP code" subtitle="Like “80202”" />
        <ControlRow icon="home-outline" title="Street address" subtitle="Like “400 Broad St, Seattle, WA”" />
      </RowGroup>
      <Typography variant="small" color="textSecondary" style={{paddingHorizontal: 4}}>
        Fairvane covers the United States and its territories. City and ZIP code search also works offline.
      </Typography>
    </Section>
  );
}

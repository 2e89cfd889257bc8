import {type ReactNode, useMemo} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {CollapsibleCard} from 'components/content/CollapsibleCard';
import {InfoButton} from 'components/content/InfoButton';
import {Section} from 'components/content/Section';
import {VerticalStack} from 'components/core';
import {DiscussionBlocks} from 'components/discussion/DiscussionBlocks';
import {PreformattedText} from 'components/discussion/PreformattedText';
import {formatSectionTitle, getSectionIcon} from 'components/discussion/sectionHeading';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Discussion} from 'types/forecast';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatAge, formatTimeWithDay} from 'utils/timeFormat';
import {parseDiscussion} from 'weather/discussion';

const EXPLANATION =
  'Several times a day, the meteorologists at your National Weather Service office explain the reasoning behind the forecast and how sure they are. This is their own text, in US units. The alerts it mentions may have changed since: the Alerts tab has the current ones.';
/** Offices put their summary first, or second after a note about an update. */
const EXPANDED_SECTION_COUNT = 2;

interface DiscussionProps extends LocationProps {
  discussion: Discussion;
}

function IssuanceTime({location, discussion: {issuedAt}}: DiscussionProps): ReactNode {
  const now = useNow();
  const timeFormat = useTimeFormat(location);
  const text = joinParts([`Issued ${formatTimeWithDay(issuedAt, now, timeFormat)}`, formatAge(issuedAt, now)]);
  return (
    <Typography variant="small" color="textSecondary" aria-label={spellOutUnits(text)}>
      {text}
    </Typography>
  );
}

export function DiscussionCards({location, discussion}: DiscussionProps): ReactNode {
  const {officeId, text} = discussion;
  const {officeName, header, introduction, sections, signature} = useMemo(() => parseDiscussion(text), [text]);
  const sourceText = joinParts([header, signature], '\n\n');
  return (
    <>
      <Card>
        <CardTitle icon="chatbox-ellipses-outline" title="From local forecasters">
          <InfoButton title="About the discussion" message={EXPLANATION} />
        </CardTitle>
        <VerticalStack gap={4}>
          <Typography variant="heading">NWS {officeName ?? officeId}</Typography>
          <IssuanceTime location={location} discussion={discussion} />
        </VerticalStack>
        <DiscussionBlocks blocks={introduction} />
      </Card>
      {sections.map(({title, period, blocks}, index) =>
        blocks.length === 0 ? (
          <Section key={`${index} ${title}`} title={joinParts([title, period])} />
        ) : (
          <CollapsibleCard
            key={`${index} ${title}`}
            icon={getSectionIcon(title)}
            title={formatSectionTitle(title, officeId)}
            subtitle={period}
            isInitiallyExpanded={index < EXPANDED_SECTION_COUNT}>
            <DiscussionBlocks blocks={blocks} />
          </CollapsibleCard>
        ),
      )}
      {sourceText !== '' && (
        <CollapsibleCard icon="people-outline" title="Source and authors">
          <PreformattedText text={sourceText} />
        </CollapsibleCard>
      )}
    </>
  );
}

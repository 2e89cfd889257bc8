import type {ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {RowGroup} from 'components/content/ListRow';
import {DetailScrollView} from 'components/content/Screen';
import {Section} from 'components/content/Section';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {LinkRow} from 'components/settings/LinkRow';
import {type PrivacyTopic, RECIPIENT_TOPICS, STORAGE_TOPICS} from 'components/settings/privacyStatement';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

function renderTopic({icon, title, paragraphs}: PrivacyTopic): ReactNode {
  return (
    <VerticalStack key={title} gap={8} style={{paddingVertical: 16}}>
      <HorizontalStack gap={10}>
        <Icon name={icon} size={22} color="primary" />
        <Typography role="heading" weight="bold">
          {title}
        </Typography>
      </HorizontalStack>
      {paragraphs.map(paragraph => (
        <Typography key={paragraph} variant="small" color="textSecondary">
          {paragraph}
        </Typography>
      ))}
    </VerticalStack>
  );
}

export function PrivacyScreen(): ReactNode {
  const {colors} = useTheme();
  return (
    <DetailScrollView>
      <Card
        align="center"
        gap={8}
        style={{backgroundColor: colors.primaryBackground, borderWidth: 0, paddingVertical: 24}}>
        <Icon name="shield-checkmark" size={44} color="primary" />
        <Typography role="heading" variant="heading" align="center">
          No account, no ads, no tracking
        </Typography>
        <Typography variant="small" color="textSecondary" align="center">
          Fairvane sells nothing about you. Here is everything it keeps, and everything it sends.
        </Typography>
      </Card>
      <Section title="What stays on your phone">
        <RowGroup>{STORAGE_TOPICS.map(renderTopic)}</RowGroup>
      </Section>
      <Section title="What others receive">
        <RowGroup>{RECIPIENT_TOPICS.map(renderTopic)}</RowGroup>
        <Typography variant="small" color="textSecondary" style={{paddingHorizontal: 4}}>
          Like any server, each of these also sees your IP address and which app is asking.
        </Typography>
      </Section>
      <Section title="Their privacy policies">
        <RowGroup>
          <LinkRow icon="partly-sunny-outline" title="National Weather Service" url="https://www.weather.gov/privacy" />
          <LinkRow icon="leaf-outline" title="Open-Meteo" url="https://open-meteo.com/en/terms" />
          <LinkRow icon="home-outline" title="US Census Bureau" url="https://www.census.gov/privacy" />
          <LinkRow icon="logo-google" title="Google" url="https://policies.google.com/privacy" />
          <LinkRow icon="logo-apple" title="Apple" url="https://www.apple.com/legal/privacy/" />
        </RowGroup>
      </Section>
    </DetailScrollView>
  );
}

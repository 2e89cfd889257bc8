import type {PropsWithChildren, ReactNode} from 'react';

import {ButtonRow, RowGroup} from 'components/content/ListRow';
import {DetailScrollView} from 'components/content/Screen';
import {Section} from 'components/content/Section';
import {AlertNotificationsRow} from 'components/monitoring/AlertNotificationsRow';
import {DATA_SOURCES} from 'components/settings/dataSources';
import {LinkRow} from 'components/settings/LinkRow';
import {UnitRows} from 'components/settings/UnitRows';
import {Typography} from 'components/text';
import {useServices} from 'hooks/useRuntime';
import type {RootScreenProps} from 'routes';

function TextRow({children}: PropsWithChildren): ReactNode {
  return (
    <Typography variant="small" style={{paddingVertical: 14}}>
      {children}
    </Typography>
  );
}

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>): ReactNode {
  const {appVersion} = useServices();
  return (
    <DetailScrollView>
      <Section title="Units">
        <UnitRows />
      </Section>
      <Section title="Alerts">
        <RowGroup>
          <AlertNotificationsRow />
        </RowGroup>
      </Section>
      <Section title="Data sources">
        <RowGroup>
          <TextRow>
            Your phone gets the weather straight from the National Weather Service. Fairvane is not a government app,
            and no agency endorses it.
          </TextRow>
          {DATA_SOURCES.map(({name, icon, purpose, url}) => (
            <LinkRow key={name} icon={icon} title={name} subtitle={purpose} url={url} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Privacy">
        <RowGroup>
          <TextRow>
            No account, no ads, no tracking. Your exact position is used only to show your weather and is never stored.
            Alert monitoring shares only zone and county codes and a push token.
          </TextRow>
          <ButtonRow
            icon="document-text-outline"
            title="Privacy statement"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ButtonRow icon="ribbon-outline" title="Licenses" onPress={() => navigation.navigate('Licenses')} />
        </RowGroup>
      </Section>
      <Typography variant="caption" color="textSecondary" align="center">
        Fairvane {appVersion}
      </Typography>
    </DetailScrollView>
  );
}

import type {ReactNode} from 'react';

import {RowGroup} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import {DATA_SOURCES} from 'components/settings/dataSources';
import {LinkRow} from 'components/settings/LinkRow';

export function Credits(): ReactNode {
  return (
    <>
      <Section title="Data">
        <RowGroup>
          {DATA_SOURCES.map(({name, icon, credit, url}) => (
            <LinkRow key={name} icon={icon} title={name} subtitle={credit} url={url} />
          ))}
          <LinkRow
            icon="map-outline"
            title="Google Maps"
            subtitle="Base maps, with their own legal notices"
            url="https://www.google.com/help/legalnotices_maps/"
          />
          <LinkRow
            icon="ribbon-outline"
            title="CC BY 4.0"
            subtitle="The Creative Commons Attribution license"
            url="https://creativecommons.org/licenses/by/4.0/"
          />
        </RowGroup>
      </Section>
      <Section title="Fonts">
        <RowGroup>
          <LinkRow
            icon="text-outline"
            title="Lato"
            subtitle="By Łukasz Dziedzic, under the SIL Open Font License 1.1"
            url="https://www.latofonts.com/"
          />
          <LinkRow
            icon="shapes-outline"
            title="Ionicons"
            subtitle="By Ionic, under the MIT License"
            url="https://ionic.io/ionicons"
          />
        </RowGroup>
      </Section>
    </>
  );
}

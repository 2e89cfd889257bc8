import type {ReactNode} from 'react';

import {InstructionCard} from 'components/alerts/detail/InstructionCard';
import {OfficialTextCard} from 'components/alerts/detail/OfficialTextCard';
import {SectionRows} from 'components/alerts/detail/SectionRows';
import {WarnedAreaCard} from 'components/alerts/detail/WarnedAreaCard';
import {Card} from 'components/content/Card';
import {CollapsibleCard} from 'components/content/CollapsibleCard';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {getAlertSections} from 'weather/alerts/text/sections';

interface AlertCardsProps {
  alert: Alert;
  location: SavedLocation | undefined;
  isInEffect: boolean;
}

export function AlertCards({alert, location, isInEffect}: AlertCardsProps): ReactNode {
  const timeFormat = useTimeFormat(location);
  const {what, where, when, whatToDo, otherSections, fullText} = getAlertSections(alert, useNow(), timeFormat);
  const mainSections = [
    {title: 'What', text: what},
    ...(where === null ? [] : [{title: 'Where', text: where}]),
    {title: 'When', text: when},
  ];
  const isUrgent = isInEffect && alert.category === 'warning';
  const instructionCard = whatToDo !== null && <InstructionCard instruction={whatToDo} isUrgent={isUrgent} />;
  return (
    <>
      {isUrgent && instructionCard}
      {alert.polygons.length > 0 && <WarnedAreaCard alert={alert} location={location} isInEffect={isInEffect} />}
      <Card>
        <SectionRows sections={mainSections} />
      </Card>
      {!isUrgent && instructionCard}
      {otherSections.length > 0 && (
        // Collapsed, because the full text below repeats these sections.
        <CollapsibleCard icon="list-outline" title="More details">
          <SectionRows sections={otherSections} />
        </CollapsibleCard>
      )}
      <OfficialTextCard alert={alert} fullText={fullText} timeFormat={timeFormat} />
    </>
  );
}

import type {ReactNode} from 'react';

import {InstructionCard} from 'components/alerts/detail/InstructionCard';
import {OfficialTextCard} from 'components/alerts/detail/OfficialTextCard';
import {SectionsCard} from 'components/alerts/detail/SectionsCard';
import {WarnedAreaCard} from 'components/alerts/detail/WarnedAreaCard';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {getAlertSections} from 'weather/alerts/text/sections';

interface AlertCardsProps {
  alert: Alert;
  location: SavedLocation | undefined;
  /** Emphasizes the instruction and puts it before everything else. */
  isUrgent: boolean;
}

export function AlertCards({alert, location, isUrgent}: AlertCardsProps): ReactNode {
  const timeFormat = useTimeFormat(location);
  const {what, where, when, whatToDo, otherSections, fullText} = getAlertSections(alert, useNow(), timeFormat);
  const mainSections = [
    {title: 'What', text: what},
    ...(where === null ? [] : [{title: 'Where', text: where}]),
    {title: 'When', text: when},
  ];
  const instructionCard = whatToDo !== null && <InstructionCard instruction={whatToDo} isUrgent={isUrgent} />;
  return (
    <>
      {isUrgent && instructionCard}
      {alert.polygons.length > 0 && <WarnedAreaCard alert={alert} location={location} />}
      <SectionsCard sections={mainSections} />
      {!isUrgent && instructionCard}
      {otherSections.length > 0 && <SectionsCard sections={otherSections} />}
      <OfficialTextCard alert={alert} fullText={fullText} timeFormat={timeFormat} />
    </>
  );
}

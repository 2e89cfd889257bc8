import type {ReactNode} from 'react';

import {BriefingCard} from 'components/briefing/BriefingCard';
import {LIMIT_MESSAGE} from 'components/briefing/briefingText';
import {DeliveryNotice} from 'components/briefing/DeliveryNotice';
import {AddButton} from 'components/content/AddButton';
import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import {Notice} from 'components/content/Notice';
import {TabScreen, TabScrollView} from 'components/content/Screen';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import {useBriefings, useDefaultBriefingLocation} from 'hooks/useBriefings';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useIsLargeText} from 'theme';
import {MAX_BRIEFINGS} from 'types/briefing';

interface NoBriefingsStateProps {
  onAdd: () => void;
}

function NoBriefingsState({onAdd}: NoBriefingsStateProps): ReactNode {
  const problem = useLocationProblem(useDefaultBriefingLocation());
  if (problem) {
    return <LocationProblemState problem={problem} />;
  }
  return (
    <EmptyState
      illustration="few"
      badge="alarm"
      title="No briefings yet"
      message="Pick a time and a place, and get the forecast as a notification every day.">
      <Button label="Create a briefing" onPress={onAdd} />
    </EmptyState>
  );
}

export function BriefingScreen(): ReactNode {
  const navigation = useRootNavigation();
  const briefings = useBriefings();
  // The header does not scroll, and with large text it has room only for its title and an icon.
  const isLargeText = useIsLargeText();
  const isAtLimit = briefings.length >= MAX_BRIEFINGS;

  function openEditor(briefingId?: string): void {
    navigation.navigate('BriefingEditor', {briefingId});
  }

  return (
    <TabScreen
      title="Briefing"
      subtitle={isLargeText ? undefined : 'The day’s weather, when you want it'}
      action={<AddButton label="Add a briefing" disabled={isAtLimit} onPress={openEditor} />}>
      <TabScrollView>
        {briefings.length === 0 && <NoBriefingsState onAdd={openEditor} />}
        {briefings.some(briefing => briefing.enabled) && <DeliveryNotice />}
        {isAtLimit && <Notice tone="info" icon="information-circle-outline" message={LIMIT_MESSAGE} />}
        {briefings.map(briefing => (
          <BriefingCard key={briefing.id} briefing={briefing} onEdit={() => openEditor(briefing.id)} />
        ))}
      </TabScrollView>
    </TabScreen>
  );
}

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {PERIOD_LABELS} from 'components/briefing/briefingText';
import {PreviewBody} from 'components/briefing/PreviewBody';
import {Card} from 'components/content/Card';
import {Toggle} from 'components/content/Toggle';
import {HorizontalStack, Touchable} from 'components/core';
import {TimeOfDayText} from 'components/form/TimeOfDayText';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useBriefingPreview, useSaveBriefing} from 'hooks/useBriefings';
import {useLocation} from 'hooks/useLocations';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {BUTTON_RADIUS, useTheme} from 'theme';
import type {Briefing} from 'types/briefing';
import {formatTimeOfDay} from 'utils/timeFormat';
import {parseTimeOfDay} from 'utils/timeOfDay';

interface BriefingCardProps {
  briefing: Briefing;
  onEdit: () => void;
}

/** A tap on it edits too. Screen readers read it as text, because the card already has that button. */
function CardPreview({briefing, location, onEdit}: BriefingCardProps & LocationProps): ReactNode {
  const {colors} = useTheme();
  const preview = useBriefingPreview(briefing, location);
  // The notification's own fallback asks the user to open the app.
  const body = preview.forecastPeriod ? preview.body : 'Forecast not loaded yet';
  return (
    <Touchable
      accessible={false}
      focusable={false}
      role="none"
      onPress={onEdit}
      style={[styles.preview, {backgroundColor: colors.background}]}>
      <PreviewBody preview={{...preview, body}} iconSize={28} />
    </Touchable>
  );
}

export function BriefingCard({briefing, onEdit}: BriefingCardProps): ReactNode {
  const location = useLocation(briefing.locationId);
  const saveBriefing = useSaveBriefing();
  const timeText = formatTimeOfDay(parseTimeOfDay(briefing.time), useTimeFormat().is24Hour);
  if (!location) {
    return null;
  }
  const periodLabel = PERIOD_LABELS[briefing.period];
  const label = `${timeText} briefing, ${location.name}, ${periodLabel}`;
  return (
    <Card style={{paddingTop: 12}}>
      <HorizontalStack gap={12}>
        <Touchable aria-label={`Edit ${label}`} onPress={onEdit} style={{flex: 1}}>
          <TimeOfDayText text={timeText} color={briefing.enabled ? 'text' : 'textSecondary'} />
          <Typography variant="small" color="textSecondary">
            Every day · {location.name} · {periodLabel}
          </Typography>
        </Touchable>
        <Toggle
          label={label}
          value={briefing.enabled}
          onChange={enabled => saveBriefing(briefing.id, {...briefing, enabled})}
        />
      </HorizontalStack>
      {briefing.enabled && <CardPreview briefing={briefing} location={location} onEdit={onEdit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {borderRadius: BUTTON_RADIUS, paddingHorizontal: 12, paddingVertical: 8},
});

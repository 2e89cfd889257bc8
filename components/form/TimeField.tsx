import {type ReactNode, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {Card} from 'components/content/Card';
import {HorizontalStack, Touchable, VerticalStack} from 'components/core';
import type {FieldProps} from 'components/form/fieldProps';
import {TimeOfDayText} from 'components/form/TimeOfDayText';
import {Typography} from 'components/text';
import {useNativeViews} from 'hooks/useNativeViews';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {formatTimeOfDay} from 'utils/timeFormat';
import {parseTimeOfDay} from 'utils/timeOfDay';

/** A card that shows an `HH:mm` value and opens the platform's time picker. */
export function TimeField<Values extends FieldValues>({control, name, label}: FieldProps<Values, string>): ReactNode {
  const {TimePicker} = useNativeViews();
  const {is24Hour} = useTimeFormat();
  const {value, onChange} = useController({control, name}).field;
  const [isOpen, setIsOpen] = useState(false);
  const time = parseTimeOfDay(value);
  const timeText = formatTimeOfDay(time, is24Hour);
  return (
    <Card gap={4}>
      <Touchable
        aria-label={`${label} ${timeText}, change time`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}>
        <HorizontalStack gap={8} justify="space-between" wrap>
          <VerticalStack>
            <Typography variant="label" color="textSecondary">
              {label}
            </Typography>
            <TimeOfDayText text={timeText} color={isOpen ? 'primary' : 'text'} />
          </VerticalStack>
          <Typography weight="black" color="primary">
            {isOpen ? 'Done' : 'Change'}
          </Typography>
        </HorizontalStack>
      </Touchable>
      {isOpen && (
        <TimePicker
          value={time}
          is24Hour={is24Hour}
          onChange={nextTime => onChange(formatTimeOfDay(nextTime, true))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}

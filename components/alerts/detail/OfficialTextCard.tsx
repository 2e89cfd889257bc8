import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Paragraphs} from 'components/alerts/detail/Paragraphs';
import {Card, CardTitle} from 'components/content/Card';
import {Divider, HorizontalStack, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import type {Alert} from 'types/alert';
import {formatTimeWithDay, type TimeFormat} from 'utils/timeFormat';
import {isExpiryBeforeEnd} from 'weather/alerts/text/timing';

interface FieldProps {
  label: string;
  value: string;
}

function Field({label, value}: FieldProps): ReactNode {
  return (
    <VerticalStack accessible aria-label={`${label}: ${value}`} style={styles.field}>
      <Typography variant="label" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="small">{value}</Typography>
    </VerticalStack>
  );
}

interface OfficialTextCardProps {
  alert: Alert;
  fullText: string;
  timeFormat: TimeFormat;
}

export function OfficialTextCard({alert, fullText, timeFormat}: OfficialTextCardProps): ReactNode {
  const now = useNow();
  return (
    <Card>
      <VerticalStack gap={4}>
        <CardTitle title="Full official text" />
        <Paragraphs selectable variant="small" text={fullText} />
      </VerticalStack>
      <Divider />
      <HorizontalStack wrap gap={12} align="flex-start">
        <Field label="Issued" value={formatTimeWithDay(alert.sent, now, timeFormat)} />
        <Field label="Expires" value={formatTimeWithDay(alert.expires, now, timeFormat)} />
        <Field label="Sender" value={alert.sender} />
      </HorizontalStack>
      {isExpiryBeforeEnd(alert) && (
        <Typography variant="caption" color="textSecondary">
          “Expires” is when this message is due for an update. The alert itself lasts longer.
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, maxWidth: '100%'},
});

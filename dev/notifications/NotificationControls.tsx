import {type ReactNode, useState} from 'react';
import {useStore} from 'zustand';

import {ButtonRow, ControlRow, RowGroup} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import type {FakeDevice} from 'dev/device/fakeDevice';
import {issueAlerts, pollRelay} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {loadRuntime} from 'runtime';
import {formatClockTime} from 'utils/timeFormat';

const MAX_LISTED_COUNT = 5;

interface DeviceProps {
  device: FakeDevice;
}

function DeliveredList({device: {notifications, clock, setForeground}}: DeviceProps): ReactNode {
  const deliveries = useStore(notifications.delivered);
  const timeFormat = {timeZone: clock.getTimeZone(), is24Hour: clock.is24Hour()};
  const rows = deliveries.map((delivery, index) => (
    <ButtonRow
      key={index}
      icon={delivery.origin === 'local' ? 'phone-portrait-outline' : 'cloud-download-outline'}
      title={`${delivery.title} (${formatClockTime(delivery.deliveredAt, timeFormat)})`}
      subtitle={delivery.body}
      onPress={() => {
        setForeground(true);
        notifications.tap(delivery);
      }}
    />
  ));
  return (
    <Section title={`Delivered notifications: ${deliveries.length}`}>
      <RowGroup>
        {rows.slice(-MAX_LISTED_COUNT).reverse()}
        {rows.length === 0 && <ControlRow title="None yet" subtitle="Monitor a location or create a briefing." />}
      </RowGroup>
    </Section>
  );
}

export function NotificationControls({device}: DeviceProps): ReactNode {
  const [emittedCount, setEmittedCount] = useState(0);

  function emitWarning(): void {
    setEmittedCount(emittedCount + 1);
    void issueAlerts(device, [{...tornadoWarning, eventNumberOffset: emittedCount + 1}]);
  }

  return (
    <>
      <Section title="Notifications">
        <RowGroup>
          <ButtonRow
            icon="thunderstorm-outline"
            title="Emit a new tornado warning"
            trailingIcon={null}
            onPress={emitWarning}
          />
          <ButtonRow
            icon="repeat"
            title="Replay the alerts in force"
            trailingIcon={null}
            onPress={() => void pollRelay(device)}
          />
          <ButtonRow
            icon="cog-outline"
            title="Run the background task"
            trailingIcon={null}
            onPress={() => void loadRuntime(device).then(runBackgroundTask)}
          />
        </RowGroup>
      </Section>
      <DeliveredList device={device} />
    </>
  );
}

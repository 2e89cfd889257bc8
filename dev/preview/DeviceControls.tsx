import {type ReactNode, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import {ButtonRow, ControlRow, RowGroup} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import type {FakeDevice} from 'dev/device/fakeDevice';
import {refreshWithToast} from 'hooks/useRefresh';
import {loadRuntime} from 'runtime';
import {MINUTE_MS} from 'utils/time';

/** Stands in for pull to refresh, which a browser lacks. */
async function refreshSelectedLocation(device: FakeDevice): Promise<void> {
  const runtime = await loadRuntime(device);
  await refreshWithToast(runtime, runtime.storage.settings.getState().selectedLocationId, {isForced: true});
}

interface DeviceControlsProps {
  device: FakeDevice;
}

export function DeviceControls({device}: DeviceControlsProps): ReactNode {
  const isOnline = useSyncExternalStore(device.connectivity.subscribe, device.connectivity.isOnline);
  const isForeground = useSyncExternalStore(device.lifecycle.subscribe, device.lifecycle.isForeground);
  const lastSystemCall = useStore(device.system.calls, calls => calls.at(-1));
  const actions = [
    {icon: 'refresh', title: 'Pull to refresh', onPress: () => void refreshSelectedLocation(device)},
    {
      icon: 'airplane-outline',
      title: isOnline ? 'Go offline' : 'Go online',
      onPress: () => device.setOnline(!isOnline),
    },
    {
      icon: 'phone-portrait-outline',
      title: isForeground ? 'Send to the background' : 'Return to the foreground',
      onPress: () => device.setForeground(!isForeground),
    },
    {
      icon: 'play-forward-outline',
      title: 'Advance the clock 15 min',
      onPress: () => device.clock.advanceTime(15 * MINUTE_MS),
    },
  ] as const;
  return (
    <Section title="Device">
      <RowGroup>
        {actions.map(action => (
          <ButtonRow key={action.icon} trailingIcon={null} {...action} />
        ))}
        {lastSystemCall && (
          <ControlRow
            icon="terminal-outline"
            title={`Last call: ${lastSystemCall.name}`}
            subtitle={lastSystemCall.argument}
          />
        )}
      </RowGroup>
    </Section>
  );
}

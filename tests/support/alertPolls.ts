import {NOW, TULSA_ZONES} from 'tests/support/alerts';
import {createAlertIndex} from 'weather/alerts/notification/alertIndex';
import {planNotifications} from 'weather/alerts/notification/plan';

/** Returns the notification plan of one device for one response. */
export function planPoll({alerts, monitoredZones = [TULSA_ZONES], records = [], now = NOW}) {
  return planNotifications({alertIndex: createAlertIndex(alerts, now), monitoredZones, records, now});
}

/** Runs `polls` in order, passing the records of each to the next, and returns all notifications. */
export function replayPolls(polls) {
  let records = [];
  return polls.flatMap(poll => {
    const plan = planPoll({...poll, records});
    records = plan.records;
    return plan.notifications;
  });
}

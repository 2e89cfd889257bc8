import {planPoll} from 'tests/support/alertPolls';
import {
  createAdvisory,
  createStatement,
  createWarning,
  createWarningUpdate,
  CREEK_ZONES,
  NOW,
  TULSA_ZONES,
} from 'tests/support/alerts';
import {createAlertIndex} from 'weather/alerts/notification/alertIndex';
import {findCurrentNotification, planNotifications} from 'weather/alerts/notification/plan';

function findNotificationAfterChange(plannedAlerts, currentAlerts) {
  const {notifications} = planPoll({alerts: plannedAlerts, monitoredZones: [TULSA_ZONES, CREEK_ZONES]});
  return findCurrentNotification(createAlertIndex(currentAlerts, NOW), notifications[0].record);
}

test.each([
  ['no change', 'warning', createWarning()],
  ['a routine update', 'update', createWarningUpdate()],
])('after %s, a planned warning is delivered as message "%s"', (_description, expectedId, alert) => {
  expect(findNotificationAfterChange([createWarning()], [alert]).alert.id).toBe(expectedId);
});

test.each([
  ['an update for another county', createWarningUpdate({counties: ['OKC037']})],
  ['an escalation', createWarningUpdate({threats: {damage: 'catastrophic'}})],
  ['an expiration notice', createWarningUpdate({action: 'EXP'})],
])('a planned warning is not delivered after %s has replaced it', (_description, alert) => {
  expect(findNotificationAfterChange([createWarning()], [alert])).toBeNull();
});

test('a statement is replaced by the message that references it', () => {
  const update = createStatement({id: 'update', sender: 'NWS Norman OK', references: ['statement']});

  expect(findNotificationAfterChange([createStatement()], [update]).alert.id).toBe('update');
});

test('a notification for two messages of one event keeps the zones of both', () => {
  const alerts = [createWarning(), createWarning({id: 'creek', counties: ['OKC037']})];

  expect(findNotificationAfterChange(alerts, alerts).record.zoneKeys).toEqual(['county:OKC037', 'county:OKC143']);
});

test('onlyCategory leaves the other categories to the next plan', () => {
  const alertIndex = createAlertIndex([createAdvisory(), createWarning()], NOW);
  const input = {alertIndex, monitoredZones: [TULSA_ZONES], now: NOW};

  const firstPlan = planNotifications({...input, records: [], onlyCategory: 'warning'});
  const secondPlan = planNotifications({...input, records: firstPlan.records});

  expect(firstPlan.notifications).toMatchObject([{alert: {id: 'warning'}}]);
  expect(secondPlan.notifications).toMatchObject([{alert: {id: 'advisory'}}]);
});

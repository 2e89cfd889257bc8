import {
  createAdvisory,
  createEvacuation,
  createWarning,
  createWarningUpdate,
  NOW,
  TULSA_TIME_FORMAT,
} from 'tests/support/alerts';
import {planAnnouncement} from 'weather/alerts/announcement';

function planTulsaAnnouncement(activeAlerts, records = []) {
  return planAnnouncement({activeAlerts, records, locationName: 'Tulsa', timeFormat: TULSA_TIME_FORMAT, now: NOW});
}

test('new warnings share one announcement', () => {
  expect(planTulsaAnnouncement([createWarning(), createEvacuation()]).text).toBe(
    'Tornado Warning for Tulsa. Until 2:15 PM. Evacuation Immediate for Tulsa. Until 8:00 PM.',
  );
});

test('an advisory is not announced', () => {
  expect(planTulsaAnnouncement([createAdvisory()])).toBeNull();
});

test('a routine update is not announced', () => {
  const {records} = planTulsaAnnouncement([createWarning()]);
  expect(planTulsaAnnouncement([createWarningUpdate()], records)).toBeNull();
});

test('an escalation is announced with its threat', () => {
  const {records} = planTulsaAnnouncement([createWarning()]);
  expect(planTulsaAnnouncement([createWarningUpdate({threats: {tornado: 'observed'}})], records).text).toBe(
    'Tornado Warning for Tulsa. Tornado observed. Until 2:15 PM.',
  );
});

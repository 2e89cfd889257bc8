import {createWarning} from 'tests/support/alerts';
import {getAlertTitle, getThreatLabels, isEmergency} from 'weather/alerts/text/labels';

test.each([
  ['catastrophic', true],
  ['destructive', false],
  [null, false],
])('isEmergency for damage threat %s is %s', (damage, expected) => {
  expect(isEmergency(createWarning({threats: {damage}}))).toBe(expected);
});

test.each([
  ['Tornado Warning', 'catastrophic', 'Tornado Emergency'],
  ['Flash Flood Warning', 'catastrophic', 'Flash Flood Emergency'],
  ['Tornado Warning', 'considerable', 'Tornado Warning'],
  ['Extreme Wind Warning', 'catastrophic', 'Extreme Wind Warning'],
])('the title of a %s with a %s threat is %s', (event, damage, expected) => {
  expect(getAlertTitle(createWarning({event, threats: {damage}}))).toBe(expected);
});

test.each([
  [{}, []],
  [{tornado: 'possible'}, ['Tornado possible']],
  [{tornado: 'observed', damage: 'considerable'}, ['Tornado observed', 'Considerable damage threat']],
])('the threats %j have the labels %j', (threats, expected) => {
  expect(getThreatLabels(createWarning({threats}))).toEqual(expected);
});

import {fireEvent, screen} from '@testing-library/react-native';

import {changeDevice, createDevice, renderApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

async function openEditor(scenarioName, buttonName, changeSetUp = () => {}) {
  const device = await createDevice(scenarioName);
  changeSetUp(device);
  const {storage} = await renderApp(device);
  await openTab('Briefing');
  await pressControl(buttonName);
  return {device, getBriefings: storage.briefings.getState};
}

const openNewBriefing = changeSetUp => openEditor('fair', 'Create a briefing', changeSetUp);
const openFirstBriefing = () => openEditor('briefings', /^Edit 6:45 AM/);

test('a new briefing is for today at 7 AM at the selected location', async () => {
  await openNewBriefing();

  await pressControl('Save');

  expect(screen.getByRole('button', {name: 'Edit 7:00 AM briefing, Denver, CO, Today'})).toBeOnTheScreen();
});

test.each([
  ['an enabled briefing requests', true, 'granted'],
  ['a disabled briefing does not request', false, 'undetermined'],
])('saving %s the permission', async (_description, isEnabled, expectedStatus) => {
  const {device} = await openNewBriefing();
  await fireEvent(screen.getByLabelText('Enabled'), 'valueChange', isEnabled);

  await pressControl('Save');

  expect(device.notifications.permissions.status).toBe(expectedStatus);
});

test('the preview follows the time and the period', async () => {
  await openNewBriefing();
  expect(screen.getByText('Denver, CO · Wed, May 20')).toBeOnTheScreen();

  await pressControl(/change time/);
  await pressControl('Meridiem PM', 'radio');
  await pressControl('Tonight', 'radio');

  expect(screen.getByText('Denver, CO · Tue, May 19')).toBeOnTheScreen();
  expect(screen.getByText(/^Tonight: .+, low \d+°/)).toBeOnTheScreen();
});

test('times follow the phone’s 24-hour setting', async () => {
  await openNewBriefing(({clock}) => clock.set24Hour(true));

  await pressControl(/change time/);
  await pressControl('Hour 19', 'radio');

  expect(screen.getByText('Next briefing: 19:00')).toBeOnTheScreen();
});

test('Retry loads a preview whose forecast failed', async () => {
  const {device} = await openNewBriefing(({providers}) => providers.setFault('forecast', 'timeout'));
  expect(screen.getByText("Open the app for today's forecast")).toBeOnTheScreen();
  await changeDevice(() => device.providers.setFault('forecast', null));

  await pressControl('Retry');

  expect(screen.getByText(/^Today: .+, high \d+°/)).toBeOnTheScreen();
});

test('outside coverage the preview says that there is no forecast', async () => {
  await openEditor('outside-coverage', 'Add a briefing');

  expect(screen.getByText('There is no forecast for this spot.')).toBeOnTheScreen();
});

test('an edit replaces its briefing', async () => {
  const {getBriefings} = await openFirstBriefing();

  await pressControl('Tonight', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Every day · Denver, CO · Tonight')).toBeOnTheScreen();
  expect(getBriefings()).toHaveLength(3);
});

test('Cancel closes an unchanged editor without a confirmation', async () => {
  await openFirstBriefing();

  await pressControl('Cancel');

  expect(screen.queryByText('Edit briefing')).toBeNull();
});

test('Keep editing retains unsaved changes', async () => {
  await openFirstBriefing();
  await pressControl('Tonight', 'radio');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(screen.getByRole('radio', {name: 'Tonight'})).toBeChecked();
});

test('Discard closes the editor and leaves the briefing unchanged', async () => {
  await openFirstBriefing();
  await pressControl('Tonight', 'radio');

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(screen.queryByText('Edit briefing')).toBeNull();
  expect(screen.getByText('Every day · Denver, CO · Today')).toBeOnTheScreen();
});

test('a briefing is deleted only after the confirmation', async () => {
  const {getBriefings} = await openFirstBriefing();

  await pressControl('Delete briefing');
  expect(getBriefings()).toHaveLength(3);
  await pressControl('Delete');

  expect(getBriefings().map(({locationId}) => locationId)).toEqual(['fairbanks', 'tulsa']);
});

test('without a location the editor asks for one and cannot save', async () => {
  await openEditor('permission-revoked', 'Add a briefing');

  expect(screen.getByText('New briefing')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Search a city'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

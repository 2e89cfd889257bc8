import {screen} from '@testing-library/react-native';

import {advanceTimers, changeDevice, renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

const SYNOPSIS = /^A sharp trough is closing in on a very unstable air mass\./;

async function openDiscussion(scenarioName) {
  const device = await renderScenario(scenarioName);
  await pressControl(/^Forecast discussion/);
  return device;
}

test('the discussion names its office and its issuance time', async () => {
  await openDiscussion('severe-storms');

  expect(screen.getByText('NWS Tulsa OK')).toBeOnTheScreen();
  expect(screen.getByText('Issued 12:20 PM · 1 h ago')).toBeOnTheScreen();
});

test('only the first two sections start expanded', async () => {
  await openDiscussion('severe-storms');

  const expandedSections = screen.getAllByRole('button', {expanded: true});

  expect(expandedSections.map(section => section.props.accessibilityLabel)).toEqual(['Key messages', 'Synopsis']);
});

test('a press collapses an expanded section', async () => {
  await openDiscussion('severe-storms');

  await pressControl('Synopsis');

  expect(screen.queryByText(SYNOPSIS)).not.toBeOnTheScreen();
});

test('a table keeps its columns in a monospace font', async () => {
  await openDiscussion('severe-storms');

  await pressControl('Preliminary point temps / pops');

  const table = screen.getByText(/^Tulsa {17}88 {2}67 {2}76 {2}58 \/.*\n/, {normalizer: text => text});
  expect(table).toHaveStyle({fontFamily: expect.stringMatching(/^(Menlo|monospace)$/)});
});

test('offline, the cached discussion is readable and shows its age', async () => {
  await openDiscussion('offline-old-cache');

  expect(screen.getByText(SYNOPSIS)).toBeOnTheScreen();
  expect(screen.getByText('Offline — updated 1:41 PM Tuesday')).toBeOnTheScreen();
  expect(screen.getByText('Issued 12:20 PM Tuesday · 3 days ago')).toBeOnTheScreen();
});

test('offline without a cache, the discussion loads after a reconnection', async () => {
  const device = await openDiscussion('discussion-failure');
  await changeDevice(() => device.setOnline(false));
  device.providers.setFault('discussion', null);
  await advanceTimers(2000);
  expect(screen.getByText('The discussion loads as soon as you’re back online.')).toBeOnTheScreen();

  await changeDevice(() => device.setOnline(true));

  expect(screen.getByText('Key messages')).toBeOnTheScreen();
});

test('a skeleton is shown while the discussion loads', async () => {
  await openDiscussion('details-loading');

  expect(screen.getByLabelText('Loading the discussion')).toBeOnTheScreen();
});

test('an office without a discussion is not a failure', async () => {
  await openDiscussion('no-discussion');

  expect(screen.getByText('No recent discussion')).toBeOnTheScreen();
});

test('the discussion loads with Retry after a failure', async () => {
  const {providers} = await openDiscussion('discussion-failure');
  await advanceTimers(1000);
  expect(screen.getByText('Can’t load the discussion')).toBeOnTheScreen();
  providers.setFault('discussion', null);

  await pressControl('Retry');

  expect(screen.getByText('Key messages')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';

import {getHomeTitle, submitQuery, typeQuery} from 'tests/support/locationActions';
import {advanceTimers, changeDevice, renderScenario} from 'tests/support/renderApp';
import {listRequestUrls} from 'tests/support/requestLog';
import {pressControl} from 'tests/support/userActions';

const ADDRESS = '400 Broad St, Seattle, WA';
const ADDRESS_RESULT = /^400 Broad St, Seattle, Washington/;

let device;

beforeEach(async () => {
  device = await renderScenario('first-run');
  await pressControl('Search a city');
});

test('the empty field explains what can be searched', () => {
  expect(screen.getByRole('heading', {name: 'Search by'})).toBeOnTheScreen();
});

test('Cancel returns to the first run', async () => {
  await pressControl('Cancel');

  expect(screen.getByRole('button', {name: 'Use my location'})).toBeOnTheScreen();
});

test('results appear offline from a prefix, without a submit', async () => {
  await changeDevice(() => device.setOnline(false));

  await typeQuery('denv');

  expect(screen.getAllByRole('button', {name: /^Denv/})[0]).toHaveAccessibleName('Denver, Colorado');
});

test('the clear button removes the results', async () => {
  await typeQuery('denv');

  await pressControl('Clear text');

  expect(screen.queryByRole('button', {name: /^Denv/})).toBeNull();
});

test('the results scroll clear of the keyboard', async () => {
  await changeDevice(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}));
  const {contentContainerStyle} = screen.getByTestId('search-results').props;
  await changeDevice(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(316);
});

test('a result receives the first tap while the keyboard is open', () => {
  expect(screen.getByTestId('search-results')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test('a foreign city has no match, and the state says that only the US is covered', async () => {
  await typeQuery('Reykjavik');

  expect(screen.getByText(/covers only the United States and its territories/)).toBeOnTheScreen();
});

test('101 characters stay in the field with a message, and are not sent', async () => {
  await submitQuery('x'.repeat(101));

  expect(screen.getByDisplayValue('x'.repeat(101))).toBeOnTheScreen();
  expect(screen.getByText('Shorten your search to 100 characters or fewer.')).toBeOnTheScreen();
  expect(device.providers.requests).toEqual([]);
});

describe('address lookup', () => {
  test('typed text is not sent before a submit', async () => {
    await typeQuery(ADDRESS);
    await advanceTimers(5000);

    expect(device.providers.requests).toEqual([]);
  });

  test('a submitted query that the index matches is not sent', async () => {
    await submitQuery('Denver');

    expect(listRequestUrls(device, 'geocoder')).toEqual([]);
  });

  test('the offered lookup finds an address that can be saved', async () => {
    await typeQuery(ADDRESS);

    await pressControl(/^Look up as a street address/);
    await pressControl(ADDRESS_RESULT);

    expect(getHomeTitle('400 Broad St, Seattle, WA')).toBeOnTheScreen();
  });

  test('a lookup without a match says so', async () => {
    await submitQuery('Reykjavik');

    expect(screen.getByText('No US address matches')).toBeOnTheScreen();
  });

  test.each(['503', 'timeout', 'truncatedJson'])(
    'the fault %s gives an inline error whose Retry works',
    async fault => {
      device.providers.setFault('geocoder', fault);
      await submitQuery(ADDRESS);
      await advanceTimers(1000);
      expect(screen.getByText(/^The address lookup isn’t answering/)).toBeOnTheScreen();

      device.providers.setFault('geocoder', null);
      await pressControl('Retry');

      expect(screen.getByRole('button', {name: ADDRESS_RESULT})).toBeOnTheScreen();
    },
  );

  test('offline, the error names the connection as the cause', async () => {
    await changeDevice(() => device.setOnline(false));

    await submitQuery(ADDRESS);
    await advanceTimers(1000);

    expect(screen.getByText('You’re offline. You can still search by city or ZIP code.')).toBeOnTheScreen();
  });

  test('a late response is not shown for a newer query', async () => {
    device.providers.setLatency(2000, 'geocoder');
    await submitQuery(ADDRESS);

    await typeQuery('Reykjavik');
    await advanceTimers(3000);

    expect(screen.queryByRole('button', {name: ADDRESS_RESULT})).toBeNull();
    expect(screen.getByText('No US city or ZIP code matches')).toBeOnTheScreen();
  });
});

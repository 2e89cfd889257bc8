import {parseSettings} from 'relay/settings';

const REQUIRED_VARIABLES = {DATABASE_URL: 'postgres://127.0.0.1/fairvane', PUSH_SERVER_URL: 'http://127.0.0.1:8088'};

test('by default the relay listens on loopback, trusts no proxy and polls NWS every 30 s', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: ['127.0.0.1', '::1'],
    nwsBaseUrl: 'https://api.weather.gov',
    pollIntervalMs: 30_000,
  });
});

test('an empty variable has its default', () => {
  expect(parseSettings({...REQUIRED_VARIABLES, HOST: '', PORT: ' '})).toMatchObject({host: '127.0.0.1', port: 8080});
});

test('TRUSTED_PROXIES is a list of addresses and ranges', () => {
  const settings = parseSettings({...REQUIRED_VARIABLES, TRUSTED_PROXIES: '::1, 10.0.0.0/8'});

  expect(settings.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

test('one error names every missing variable', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL: .+; PUSH_SERVER_URL: /);
});

test.each([
  ['PUSH_SERVER_URL', 'localhost:8088'],
  ['PORT', '65536'],
  ['POLL_INTERVAL_SECONDS', '0'],
  ['POLL_INTERVAL_SECONDS', '30s'],
  ['TRUSTED_PROXIES', 'true'],
  ['NWS_CONTACT', 'ops@example.org\nX-Other: 1'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => parseSettings({...REQUIRED_VARIABLES, [name]: value})).toThrow(`Invalid settings. ${name}`);
});

test('the error for DATABASE_URL omits its value', () => {
  expect(() => parseSettings({...REQUIRED_VARIABLES, DATABASE_URL: 'postgres://relay:pass#word@db/x'})).toThrow(
    new Error('Invalid settings. DATABASE_URL: Expected a postgres:// URL'),
  );
});

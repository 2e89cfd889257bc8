import {execFileSync} from 'node:child_process';

import withIosLaunchCode from 'plugins/withIosLaunchCode';

jest.mock('expo/config-plugins', () => ({withAppDelegate: (config, modify) => modify(config)}));

const TEMPLATE = execFileSync('tar', [
  '-xzOf',
  'node_modules/expo/template.tgz',
  'package/ios/HelloWorld/AppDelegate.swift',
]).toString();

function applyPlugin(contents) {
  return withIosLaunchCode({modResults: {contents}}).modResults.contents;
}

test.each(['URLCache.shared = ', 'factory.rootViewFactory.initializeReactHost('])(
  "Expo's template gains %s after the factory has been created",
  statement => {
    const [, launchCode] = applyPlugin(TEMPLATE).split(/let factory = |return super\.application/);

    expect(launchCode).toContain(statement);
  },
);

test('a second prebuild changes nothing', () => {
  expect(applyPlugin(applyPlugin(TEMPLATE))).toBe(applyPlugin(TEMPLATE));
});

test('a template without the expected statement fails the prebuild', () => {
  expect(() => applyPlugin('class AppDelegate {}')).toThrow('AppDelegate.swift does not contain');
});

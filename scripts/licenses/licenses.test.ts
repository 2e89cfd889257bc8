import catalog from 'assets/licenses.json';
import {buildCatalog} from 'scripts/licenses/buildCatalog';
import {getShippedPackageNames} from 'scripts/licenses/shippedPackages';

import {dependencies} from '../../package.json';

test('assets/licenses.json lists every direct dependency (update it with `npm run licenses:build`)', () => {
  const listedNames = catalog.packages.map(({name}) => name);

  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});

test('transitive dependencies ship, except for build tools and their own dependencies', () => {
  const packages = {
    '': {dependencies: {expo: '1'}},
    'node_modules/expo': {dependencies: {'@expo/cli': '1', 'expo-asset': '1'}},
    'node_modules/expo/node_modules/expo-asset': {dependencies: {invariant: '1'}},
    'node_modules/@expo/cli': {dependencies: {ora: '1'}},
    'node_modules/jest': {dev: true},
  };

  expect([...getShippedPackageNames({packages})]).toEqual(['expo', 'expo-asset', 'invariant']);
});

test('a paragraph is stored once, however its lines are wrapped', () => {
  const sources = [
    {name: 'beta', type: 'MIT', content: 'Copyright B\r\n\r\nPermission is\r\ngranted.\r\n'},
    {name: 'alpha', type: 'MIT', content: 'Copyright A\n\nPermission\nis granted.'},
  ];

  expect(buildCatalog(sources)).toEqual({
    packages: [
      {name: 'alpha', licenseId: 'MIT', paragraphIndices: [0, 1]},
      {name: 'beta', licenseId: 'MIT', paragraphIndices: [2, 1]},
    ],
    paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
  });
});

test('a package without a license file gets the standard text of its license', () => {
  const {paragraphs} = buildCatalog([{name: 'alpha', type: 'MIT'}]);

  expect(paragraphs).toContainEqual(expect.stringMatching(/^Permission is hereby granted, free of charge/));
});

test('a package with no license file and no known license fails the build', () => {
  expect(() => buildCatalog([{name: 'alpha', type: 'UNLICENSED'}])).toThrow(
    'Package "alpha" has no license file, and its license "UNLICENSED" is not an SPDX identifier.',
  );
});

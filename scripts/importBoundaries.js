/** The app's directories. A directory imports only those that follow it. */
const LAYERS = ['components', 'hooks', 'notifications', 'network', 'storage', 'geocoding', 'services', 'weather'];
const BASE_DIRECTORIES = ['types', 'theme', 'utils'];

const RELATIVE_IMPORTS = {regex: '^\\.', message: 'Import by absolute path from the project root.'};
const TOOLING_IMPORTS = {regex: '^(dev|tests|benchmarks|scripts|relay)/', message: 'App code imports no tooling.'};
const NATIVE_IMPORTS = {regex: '^services/native/', message: 'Only index.ts imports services/native/.'};
const REACT_IMPORTS = {regex: '^(react|react-native|expo.*)$', message: 'This directory runs without React.'};
const APP_PATTERNS = [TOOLING_IMPORTS, NATIVE_IMPORTS];

function forbidLayers(layers) {
  return layers.map(layer => ({regex: `^${layer}/`, message: `This directory does not import ${layer}/.`}));
}

function forbidLayersAbove(layer) {
  return forbidLayers(LAYERS.slice(0, LAYERS.indexOf(layer)));
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts', '**/*.test.tsx', '**/*.js'],
    rules: {'no-restricted-imports': ['error', {patterns: [RELATIVE_IMPORTS, ...patterns]}]},
  };
}

/** ESLint entries for docs/architecture.md. A later entry replaces an earlier one for the same file. */
const importBoundaries = [
  restrictImports(['index.ts'], [TOOLING_IMPORTS]),
  restrictImports(['App.tsx', 'routes.ts', 'runtime.ts'], APP_PATTERNS),
  ...LAYERS.map(layer => restrictImports([`${layer}/**`], [...APP_PATTERNS, ...forbidLayersAbove(layer)])),
  ...['notifications', 'network', 'storage', 'geocoding', 'weather'].map(layer =>
    restrictImports([`${layer}/**`], [...APP_PATTERNS, ...forbidLayersAbove(layer), REACT_IMPORTS]),
  ),
  ...BASE_DIRECTORIES.map(directory =>
    restrictImports([`${directory}/**`], [...APP_PATTERNS, ...forbidLayers(LAYERS)]),
  ),
  restrictImports(
    ['components/{core,text,content,form}/**'],
    [...APP_PATTERNS, ...forbidLayers(['weather', 'network'])],
  ),
  restrictImports(['services/native/**'], [TOOLING_IMPORTS, ...forbidLayersAbove('services')]),
  restrictImports(
    ['relay/**'],
    [
      ...forbidLayersAbove('weather'),
      REACT_IMPORTS,
      {
        regex: '^(weather/(?!alerts/)|theme|runtime|dev/|tests/)',
        message: 'The relay imports only weather/alerts/, types/ and utils/.',
      },
    ],
  ),
];

module.exports = {importBoundaries};

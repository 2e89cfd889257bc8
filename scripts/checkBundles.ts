import {readFileSync} from 'node:fs';

import {listExportedFiles, PLATFORMS} from 'scripts/exportedFiles';

const TOOLING_MODULE_PATTERN = /^\/(dev|tests|benchmarks|scripts|relay)\//;

/** Returns the project-relative paths of the modules in the exported bundle of `platform`. */
function listBundledModules(platform: string): string[] {
  return listExportedFiles(platform, '.map')
    .map(filePath => readFileSync(filePath, 'utf8'))
    .flatMap(sourceMap => (JSON.parse(sourceMap) as {sources: string[]}).sources);
}

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx, so its paths cannot be checked.`);
  }
  const toolingPaths = modulePaths.filter(modulePath => TOOLING_MODULE_PATTERN.test(modulePath));
  if (toolingPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling modules: ${toolingPaths.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${modulePaths.length} modules and no tooling module.`);
}

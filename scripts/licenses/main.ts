import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {buildCatalog, type LicenseSource} from 'scripts/licenses/buildCatalog';
import {getShippedPackageNames, type Lockfile} from 'scripts/licenses/shippedPackages';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licenses.json');

async function readPackageLicenses(): Promise<LicenseSource[]> {
  // tsx compiles a static import to `require`, for which the package does not export this path.
  const {scanDependencies} = await import('@callstack/licenses/node');
  const lockfile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8')) as Lockfile;
  const shippedNames = getShippedPackageNames(lockfile);
  const installedPackages = Object.values(scanDependencies(path.join(ROOT_DIRECTORY, 'package.json')));
  return installedPackages.filter(({name}) => shippedNames.has(name));
}

/** The main license file of the font's package covers its code only. */
function readFontLicense(): LicenseSource {
  const content = readFileSync(require.resolve('@expo-google-fonts/lato/LICENSE_FONT'), 'utf8');
  return {name: 'Lato', type: 'OFL-1.1', content};
}

async function writeCatalog(): Promise<void> {
  const catalog = buildCatalog([...(await readPackageLicenses()), readFontLicense()]);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog)}\n`);
  console.log(`Wrote ${catalog.packages.length} licenses to ${OUTPUT_PATH}`);
}

void writeCatalog();

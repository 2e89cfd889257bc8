import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {buildPlaceIndex} from 'scripts/gazetteer/buildPlaceIndex';
import {readSourceTables} from 'scripts/gazetteer/sourceFiles';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/placeIndex.json');

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error('Usage: npm run gazetteer:build -- SOURCE_DIRECTORY\ndocs/search.md lists the source files.');
  process.exit(2);
}

const json = `${JSON.stringify(buildPlaceIndex(readSourceTables(sourceDirectory)), null, 2)}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${json.length} bytes to ${OUTPUT_PATH}`);

import {readdirSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];

/** Returns the paths of the files with `extension` that `npm run build` wrote for `platform`. */
export function listExportedFiles(platform: string, extension: '.hbc' | '.map'): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.join(directory, fileName));
}

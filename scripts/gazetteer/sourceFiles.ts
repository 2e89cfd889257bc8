import {gunzipSync, strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {type Coordinates, coordinatesSchema} from 'types/location';

/** The fields of one line of a source file. */
export type SourceRow = string[];

export interface SourceTables {
  geoNamesCities: SourceRow[];
  geoNamesPostalCodes: SourceRow[];
  censusPlaces: SourceRow[];
  censusSubdivisions: SourceRow[];
  censusZipCodeAreas: SourceRow[];
}

function readLines(filePath: string): string[] {
  const bytes = readFileSync(filePath);
  const files = filePath.endsWith('.zip') ? Object.values(unzipSync(bytes)) : [gunzipSync(bytes)];
  return files.flatMap(file => strFromU8(file).split('\n')).filter(line => line.trim() !== '');
}

export function readSourceTables(sourceDirectory: string): SourceTables {
  function readRows(fileName: string, fieldCount: number): SourceRow[] {
    return readLines(path.join(sourceDirectory, fileName)).map((line, rowIndex) => {
      const fields = line.split('\t').map(field => field.trim());
      if (fields.length !== fieldCount) {
        throw new Error(
          `${fileName}, row ${rowIndex + 1}: expected ${fieldCount} tab-separated fields, found ${fields.length}`,
        );
      }
      return fields;
    });
  }

  // Only the Census files have a header row.
  return {
    geoNamesCities: readRows('geonames_cities500_us.txt.gz', 19),
    geoNamesPostalCodes: readRows('geonames_postal_codes_us.txt.gz', 12),
    censusPlaces: readRows('2023_Gaz_place_national.zip', 12).slice(1),
    censusSubdivisions: readRows('2023_Gaz_cousubs_national.zip', 11).slice(1),
    censusZipCodeAreas: readRows('2023_Gaz_zcta_national.zip', 7).slice(1),
  };
}

/** Reads the latitude at `latitudeIndex` and the longitude that follows it in every source file. */
export function readCoordinates(row: SourceRow, latitudeIndex: number): Coordinates {
  return coordinatesSchema.parse({
    lat: parseFloat(row[latitudeIndex] ?? ''),
    lon: parseFloat(row[latitudeIndex + 1] ?? ''),
  });
}

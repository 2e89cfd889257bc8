import type {Coordinates} from 'types/location';
import {capitalizeFirstLetter} from 'utils/text';

/** Two sorted tables of ASCII text. docs/search.md describes their fields. */
export interface PlaceIndex {
  names: string;
  zipCodes: string;
}

/** The leading fields of a name row, which suffice to match and rank it. */
export interface NameHeader {
  searchKey: string;
  stateCode: string;
  /** For ranking only. Zero where it is unknown. */
  population: number;
  /** True when `searchKey` is not a name of the place, but its later words (`tahoe`) or its state (`guam`). */
  isKeyword: boolean;
}

/** A place has one entry for each search key that finds it. */
export interface NameEntry extends NameHeader {
  name: string;
  /** Distinguishes places of one name in one state: `Orange County` or `near Fresno`. Otherwise empty. */
  vicinity: string;
  coordinates: Coordinates;
}

export interface ZipCodeEntry {
  zipCode: string;
  coordinates: Coordinates;
  /** The offset of the city's row in `PlaceIndex.names`. */
  cityOffset: number;
}

const FIELD_SEPARATOR = '|';
const RADIX = 36;
const UNITS_PER_DEGREE = 10_000;
const LONGITUDE_LENGTH = 5;

function encodeCoordinates({lat, lon}: Coordinates): string {
  const latitude = Math.round((lat + 90) * UNITS_PER_DEGREE).toString(RADIX);
  const longitude = Math.round((lon + 180) * UNITS_PER_DEGREE).toString(RADIX);
  return latitude + longitude.padStart(LONGITUDE_LENGTH, '0');
}

function decodeCoordinates(text: string): Coordinates {
  return {
    lat: (parseInt(text.slice(0, -LONGITUDE_LENGTH), RADIX) - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lon: (parseInt(text.slice(-LONGITUDE_LENGTH), RADIX) - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

/** One non-ASCII character would make Hermes store the whole table in two bytes a character. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replaceAll('%20', ' ');
}

export function encodeNameEntry(entry: NameEntry): string {
  return [
    entry.searchKey,
    entry.stateCode,
    entry.isKeyword ? 'k' : 'n',
    entry.population.toString(RADIX),
    // A name that follows from its search key is not stored.
    entry.name === capitalizeFirstLetter(entry.searchKey) ? '' : encodeText(entry.name),
    encodeText(entry.vicinity),
    encodeCoordinates(entry.coordinates),
  ].join(FIELD_SEPARATOR);
}

/** Runs on thousands of rows a keystroke, so it reads `denver|CO|n|fbkq|` by position instead of splitting it. */
export function decodeNameHeader(row: string): NameHeader {
  const keyLength = row.indexOf(FIELD_SEPARATOR);
  return {
    searchKey: row.slice(0, keyLength),
    stateCode: row.slice(keyLength + 1, keyLength + 3),
    isKeyword: row[keyLength + 4] === 'k',
    // parseInt stops at the next separator.
    population: parseInt(row.slice(keyLength + 6), RADIX),
  };
}

export function decodeNameEntry(row: string): NameEntry {
  const header = decodeNameHeader(row);
  const [name = '', vicinity = '', coordinates = ''] = row.split(FIELD_SEPARATOR).slice(-3);
  return {
    ...header,
    name: name === '' ? capitalizeFirstLetter(header.searchKey) : decodeURIComponent(name),
    vicinity: decodeURIComponent(vicinity),
    coordinates: decodeCoordinates(coordinates),
  };
}

export function encodeZipCodeEntry({zipCode, coordinates, cityOffset}: ZipCodeEntry): string {
  return [zipCode, encodeCoordinates(coordinates), cityOffset.toString(RADIX)].join(FIELD_SEPARATOR);
}

export function decodeZipCodeEntry(row: string): ZipCodeEntry {
  const [zipCode = '', coordinates = '', cityOffset = ''] = row.split(FIELD_SEPARATOR);
  return {zipCode, coordinates: decodeCoordinates(coordinates), cityOffset: parseInt(cityOffset, RADIX)};
}

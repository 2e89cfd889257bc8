import type {IconName} from 'components/core';

interface DataSource {
  name: string;
  icon: IconName;
  url: string;
  purpose: string;
  /** The attribution that the license of the data requires. */
  credit: string;
}

export const DATA_SOURCES: DataSource[] = [
  {
    name: 'National Weather Service',
    icon: 'partly-sunny-outline',
    url: 'https://www.weather.gov/',
    purpose: 'Conditions, forecasts, alerts and radar',
    credit: 'Weather data and radar imagery, in the public domain',
  },
  {
    name: 'Open-Meteo',
    icon: 'leaf-outline',
    url: 'https://open-meteo.com/',
    purpose: 'Air quality and UV estimates',
    credit: 'Air quality and UV data, under CC BY 4.0',
  },
  {
    name: 'Copernicus (CAMS)',
    icon: 'earth-outline',
    url: 'https://atmosphere.copernicus.eu/',
    purpose: 'The model behind those estimates',
    credit: 'Contains modified Copernicus Atmosphere Monitoring Service information',
  },
  {
    name: 'GeoNames',
    icon: 'business-outline',
    url: 'https://www.geonames.org/',
    purpose: 'Cities and ZIP codes',
    credit: 'Cities and postal codes, under CC BY 4.0. Filtered, merged and rounded for search',
  },
  {
    name: 'US Census Bureau',
    icon: 'home-outline',
    url: 'https://www.census.gov/',
    purpose: 'Towns and street addresses',
    credit: 'Gazetteer files and geocoder results, in the public domain',
  },
];

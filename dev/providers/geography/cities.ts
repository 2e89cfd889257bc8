import type {Coordinates} from 'types/location';

export interface City extends Coordinates {
  name: string;
  state: string;
  zip: string;
  countyCode: string;
  timeZone: string;
  officeId: string;
  stationId: string;
  stationName: string;
}

type CityRow = [
  name: string,
  zip: string,
  countyCode: string,
  lat: number,
  lon: number,
  timeZone: string,
  officeId: string,
  stationId: string,
  stationName: string,
];

const EASTERN = 'America/New_York';
const CENTRAL = 'America/Chicago';
const MOUNTAIN = 'America/Denver';
const PACIFIC = 'America/Los_Angeles';

const CITY_ROWS: CityRow[] = [
  ['Boston', '02108', 'MAC025', 42.36, -71.06, EASTERN, 'BOX', 'KBOS', 'Logan International Airport'],
  ['New York', '10018', 'NYC061', 40.75, -73.99, EASTERN, 'OKX', 'KLGA', 'LaGuardia Airport'],
  ['Buffalo', '14202', 'NYC029', 42.89, -78.87, EASTERN, 'BUF', 'KBUF', 'Buffalo Niagara International Airport'],
  ['Philadelphia', '19102', 'PAC101', 39.95, -75.17, EASTERN, 'PHI', 'KPNE', 'Northeast Philadelphia Airport'],
  ['Washington', '20006', 'DCC001', 38.9, -77.04, EASTERN, 'LWX', 'KDCA', 'Reagan National Airport'],
  ['Raleigh', '27601', 'NCC183', 35.78, -78.64, EASTERN, 'RAH', 'KRDU', 'Raleigh-Durham International Airport'],
  ['Atlanta', '30303', 'GAC121', 33.75, -84.39, EASTERN, 'FFC', 'KPDK', 'DeKalb-Peachtree Airport'],
  ['Miami', '33130', 'FLC086', 25.77, -80.2, EASTERN, 'MFL', 'KMIA', 'Miami International Airport'],
  ['Detroit', '48201', 'MIC163', 42.35, -83.06, 'America/Detroit', 'DTX', 'KDET', 'Detroit City Airport'],
  ['Indianapolis', '46204', 'INC097', 39.77, -86.16, EASTERN, 'IND', 'KIND', 'Indianapolis International Airport'],
  ['Louisville', '40203', 'KYC111', 38.24, -85.75, EASTERN, 'LMK', 'KLOU', 'Bowman Field'],
  ['Knoxville', '37902', 'TNC093', 35.96, -83.92, EASTERN, 'MRX', 'KTYS', 'McGhee Tyson Airport'],
  ['Chicago', '60606', 'ILC031', 41.88, -87.64, CENTRAL, 'LOT', 'KMDW', 'Chicago Midway Airport'],
  ['Nashville', '37203', 'TNC037', 36.16, -86.78, CENTRAL, 'OHX', 'KBNA', 'Nashville International Airport'],
  ['Birmingham', '35203', 'ALC073', 33.52, -86.81, CENTRAL, 'BMX', 'KBHM', 'Birmingham International Airport'],
  ['New Orleans', '70112', 'LAC071', 29.95, -90.08, CENTRAL, 'LIX', 'KNEW', 'New Orleans Lakefront Airport'],
  ['Minneapolis', '55401', 'MNC053', 44.98, -93.27, CENTRAL, 'MPX', 'KMSP', 'Minneapolis-St. Paul Airport'],
  ['Des Moines', '50309', 'IAC153', 41.59, -93.62, CENTRAL, 'DMX', 'KDSM', 'Des Moines International Airport'],
  ['Kansas City', '64106', 'MOC095', 39.1, -94.58, CENTRAL, 'EAX', 'KMKC', 'Kansas City Downtown Airport'],
  ['Bismarck', '58501', 'NDC015', 46.81, -100.78, CENTRAL, 'BIS', 'KBIS', 'Bismarck Municipal Airport'],
  ['Omaha', '68102', 'NEC055', 41.26, -95.95, CENTRAL, 'OAX', 'KOMA', 'Eppley Airfield'],
  ['Wichita', '67202', 'KSC173', 37.69, -97.34, CENTRAL, 'ICT', 'KICT', 'Wichita National Airport'],
  ['Tulsa', '74103', 'OKC143', 36.15, -95.99, CENTRAL, 'TSA', 'KTUL', 'Tulsa International Airport'],
  ['Oklahoma City', '73102', 'OKC109', 35.47, -97.52, CENTRAL, 'OUN', 'KOKC', 'Will Rogers International Airport'],
  ['Dallas', '75201', 'TXC113', 32.78, -96.8, CENTRAL, 'FWD', 'KDAL', 'Dallas Love Field'],
  ['Houston', '77002', 'TXC201', 29.76, -95.37, CENTRAL, 'HGX', 'KHOU', 'Houston Hobby Airport'],
  ['Midland', '79701', 'TXC329', 32, -102.08, CENTRAL, 'MAF', 'KMAF', 'Midland International Airport'],
  ['Denver', '80202', 'COC031', 39.74, -104.99, MOUNTAIN, 'BOU', 'KDEN', 'Denver International Airport'],
  ['Albuquerque', '87102', 'NMC001', 35.08, -106.65, MOUNTAIN, 'ABQ', 'KABQ', 'Albuquerque International Sunport'],
  ['Salt Lake City', '84111', 'UTC035', 40.76, -111.89, MOUNTAIN, 'SLC', 'KSLC', 'Salt Lake City Airport'],
  ['El Paso', '79901', 'TXC141', 31.78, -106.45, MOUNTAIN, 'EPZ', 'KELP', 'El Paso International Airport'],
  ['Billings', '59101', 'MTC111', 45.78, -108.5, MOUNTAIN, 'BYZ', 'KBIL', 'Billings Logan International Airport'],
  ['Boise', '83702', 'IDC001', 43.62, -116.2, 'America/Boise', 'BOI', 'KBOI', 'Boise Air Terminal'],
  ['Phoenix', '85004', 'AZC013', 33.45, -112.07, 'America/Phoenix', 'PSR', 'KPHX', 'Sky Harbor International Airport'],
  ['Las Vegas', '89101', 'NVC003', 36.17, -115.14, PACIFIC, 'VEF', 'KVGT', 'North Las Vegas Airport'],
  ['Los Angeles', '90012', 'CAC037', 34.05, -118.24, PACIFIC, 'LOX', 'KLAX', 'Los Angeles International Airport'],
  ['San Francisco', '94103', 'CAC075', 37.77, -122.42, PACIFIC, 'MTR', 'KSFO', 'San Francisco International Airport'],
  ['Portland', '97205', 'ORC051', 45.52, -122.68, PACIFIC, 'PQR', 'KPDX', 'Portland International Airport'],
  ['Seattle', '98101', 'WAC033', 47.61, -122.33, PACIFIC, 'SEW', 'KBFI', 'Boeing Field'],
  ['Anchorage', '99503', 'AKC020', 61.2, -149.88, 'America/Anchorage', 'AFC', 'PAMR', 'Merrill Field'],
  [
    'Fairbanks',
    '99701',
    'AKC090',
    64.84,
    -147.72,
    'America/Anchorage',
    'AFG',
    'PAFA',
    'Fairbanks International Airport',
  ],
  ['Adak', '99546', 'AKC016', 51.87, -176.66, 'America/Adak', 'ALU', 'PADK', 'Adak Airport'],
  ['Honolulu', '96813', 'HIC003', 21.31, -157.85, 'Pacific/Honolulu', 'HFO', 'PHNL', 'Honolulu Airport'],
  ['San Juan', '00917', 'PRC127', 18.42, -66.06, 'America/Puerto_Rico', 'SJU', 'TJSJ', 'Muñoz Marín Airport'],
  ['Charlotte Amalie', '00802', 'VIC030', 18.34, -64.93, 'America/St_Thomas', 'SJU', 'TIST', 'Cyril E. King Airport'],
  ['Hagåtña', '96910', 'GUC010', 13.47, 144.75, 'Pacific/Guam', 'GUM', 'PGUM', 'Guam International Airport'],
  ['Saipan', '96950', 'MPC110', 15.19, 145.75, 'Pacific/Saipan', 'GUM', 'PGSN', 'Saipan International Airport'],
  ['Pago Pago', '96799', 'ASC010', -14.28, -170.7, 'Pacific/Pago_Pago', 'PPG', 'NSTU', 'Pago Pago Airport'],
];

/** Each county takes its time zone and its forecast office from one of these cities. */
export const CITIES: City[] = CITY_ROWS.map(
  ([name, zip, countyCode, lat, lon, timeZone, officeId, stationId, stationName]) => {
    return {name, state: countyCode.slice(0, 2), zip, countyCode, lat, lon, timeZone, officeId, stationId, stationName};
  },
);

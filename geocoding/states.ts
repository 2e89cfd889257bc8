/** The states, the District of Columbia and the five inhabited territories, by USPS code. */
export const STATE_NAMES: Record<string, string> = {
  AK: 'Alaska',
  AL: 'Alabama',
  AR: 'Arkansas',
  AS: 'American Samoa',
  AZ: 'Arizona',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DC: 'District of Columbia',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  IA: 'Iowa',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  MA: 'Massachusetts',
  MD: 'Maryland',
  ME: 'Maine',
  MI: 'Michigan',
  MN: 'Minnesota',
  MO: 'Missouri',
  MP: 'Northern Mariana Islands',
  MS: 'Mississippi',
  MT: 'Montana',
  NC: 'North Carolina',
  ND: 'North Dakota',
  NE: 'Nebraska',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NV: 'Nevada',
  NY: 'New York',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VA: 'Virginia',
  VI: 'U.S. Virgin Islands',
  VT: 'Vermont',
  WA: 'Washington',
  WI: 'Wisconsin',
  WV: 'West Virginia',
  WY: 'Wyoming',
};

/** Abbreviations such as `Calif.` need no entry: they are prefixes of the name. */
const OTHER_SPELLINGS: Record<string, string[]> = {
  FL: ['Fla.'],
  MP: ['CNMI', 'Northern Marianas'],
  NC: ['N. Carolina'],
  ND: ['N. Dakota'],
  PA: ['Penna.'],
  SC: ['S. Carolina'],
  SD: ['S. Dakota'],
  VI: ['USVI', 'Virgin Islands'],
  WA: ['Washington State'],
  WV: ['W. Va.', 'W. Virginia'],
};

export function getStateName(stateCode: string): string {
  return STATE_NAMES[stateCode] ?? stateCode;
}

/** Returns the name of a state and its other spellings, without its code. */
export function getStateSpellings(stateCode: string): string[] {
  return [getStateName(stateCode), ...(OTHER_SPELLINGS[stateCode] ?? [])];
}

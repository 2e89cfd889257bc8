import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';

const WARNING = {severity: 'Severe', certainty: 'Likely', urgency: 'Expected', zoneType: 'forecast'} as const;
const ADVISORY = {...WARNING, severity: 'Moderate'} as const;

function createBullets(what: string, where: string, when: string, impacts: string): string[] {
  return [`* WHAT...${what}`, `* WHERE...${where}.`, `* WHEN...${when}.`, `* IMPACTS...${impacts}`];
}

export const windAdvisory: AlertTemplate = {
  ...ADVISORY,
  event: 'Wind Advisory',
  vtec: 'WI.Y',
  startsInHours: 2,
  endsInHours: 17,
  createParagraphs: ({counties, onset, end}) =>
    createBullets(
      'Southwest wind of 15 to 25 mph, turning west, with gusts to 45 mph.',
      counties,
      `From ${onset} to ${end}`,
      'Loose objects will blow away and small branches may break. Crosswinds will push tall vehicles.',
    ),
  instruction: 'Bring in or tie down patio furniture and trash cans. Keep both hands on the wheel on open roads.',
};

export const hydrologicOutlook: AlertTemplate = {
  event: 'Hydrologic Outlook',
  severity: 'Unknown',
  certainty: 'Possible',
  urgency: 'Future',
  vtec: null,
  zoneType: 'forecast',
  endsInHours: 23,
  createParagraphs: ({officeId, town}) => [
    `ESF${officeId}`,
    `Repeated storms may bring 1 to 3 inches of rain to the ${town} area over the next two days. The ground is already wet, so most of it will run off.`,
    'Small streams will rise first, and larger rivers could approach flood stage later in the week. Where the heaviest rain will fall is still uncertain.',
    'A flood watch will follow if confidence increases.',
  ],
  instruction: null,
};

export const winterStormWarning: AlertTemplate = {
  ...WARNING,
  event: 'Winter Storm Warning',
  vtec: 'WS.W',
  endsInHours: 8,
  createParagraphs: ({counties, end}) =>
    createBullets(
      'Snow, heavy at times, with another 5 to 8 inches. Gusts near 30 mph will cause drifting.',
      counties,
      `Until ${end}`,
      'Roads will be snow covered, and blowing snow will cut visibility to a quarter mile at times.',
    ),
  instruction: 'Stay off the roads if you can. If you have to drive, take warm clothes, a shovel and a charged phone.',
};

export const extremeColdWarning: AlertTemplate = {
  ...WARNING,
  event: 'Extreme Cold Warning',
  vtec: 'EC.W',
  endsInHours: 44,
  expiresInHours: 12,
  createParagraphs: ({counties, end}) =>
    createBullets(
      'Life-threatening cold, with wind chills down to 70 below zero.',
      counties,
      `Until ${end}`,
      'Bare skin can freeze within 5 minutes. Vehicles may not start and pipes may burst.',
    ),
  instruction: 'Stay indoors and bring pets inside. Cover all skin if you go out, and tell someone your route.',
};

export const extremeHeatWarning: AlertTemplate = {
  ...WARNING,
  event: 'Extreme Heat Warning',
  vtec: 'XH.W',
  endsInHours: 56,
  expiresInHours: 12,
  createParagraphs: ({counties, end}) =>
    createBullets(
      'Dangerous heat, with afternoon temperatures of 115 to 120 and nights above 90.',
      counties,
      `Until ${end}`,
      'Anyone without cooling or enough water is at risk of heat stroke.',
    ),
  instruction:
    'Spend the day in an air-conditioned place and drink water often. Check on older neighbors. Never leave a child or a pet in a vehicle.',
};

export const airQualityAlert: AlertTemplate = {
  event: 'Air Quality Alert',
  severity: 'Unknown',
  certainty: 'Unknown',
  urgency: 'Unknown',
  vtec: null,
  zoneType: 'forecast',
  endsInHours: 30,
  createParagraphs: ({counties, end}) => [
    `State air quality officials have declared an alert for wildfire smoke in ${counties} until ${end}.`,
    'Fine particles have reached unhealthy levels. Keep windows closed and avoid hard exercise outdoors. Children, older adults and people with heart or lung disease should stay inside.',
  ],
  instruction: null,
};

export const redFlagWarning: AlertTemplate = {
  ...WARNING,
  event: 'Red Flag Warning',
  vtec: 'FW.W',
  zoneType: 'fire',
  endsInHours: 9,
  createParagraphs: ({counties, end}) => [
    `* AFFECTED AREA...${counties}.`,
    `* TIMING...Until ${end}.`,
    '* WIND...Southwest 15 to 20 mph, gusting to 30 mph.',
    '* HUMIDITY...Down to 6 percent.',
    '* IMPACTS...A single spark can start a fire that spreads faster than crews can contain it.',
  ],
  instruction: 'Do not burn anything outdoors. Keep vehicles and power tools away from dry grass.',
};

export const denseFogAdvisory: AlertTemplate = {
  ...ADVISORY,
  event: 'Dense Fog Advisory',
  vtec: 'FG.Y',
  endsInHours: 4,
  createParagraphs: ({counties, end}) =>
    createBullets(
      'Thick fog, with visibility near a quarter mile.',
      counties,
      `Until ${end}`,
      'Stopped traffic will be hard to see, and flights may be delayed.',
    ),
  instruction: 'Allow extra time, use low beams and leave more room behind the vehicle ahead.',
};

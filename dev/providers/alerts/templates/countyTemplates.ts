import type {AlertTemplate, AlertTextContext} from 'dev/providers/alerts/alertTemplate';

function createWarningPreamble(productCode: string, event: string, context: AlertTextContext): string[] {
  return [
    productCode + context.officeId,
    `The National Weather Service in ${context.officeCity} has issued a`,
    `* ${event} for...\n${context.counties}...`,
    `* Until ${context.end}.`,
  ];
}

export const severeThunderstormWarning: AlertTemplate = {
  event: 'Severe Thunderstorm Warning',
  severity: 'Severe',
  certainty: 'Observed',
  urgency: 'Immediate',
  vtec: 'SV.W',
  zoneType: 'county',
  polygon: 'wholeCounty',
  endsInHours: 0.5,
  parameters: {
    windThreat: ['RADAR INDICATED'],
    maxWindGust: ['70 MPH'],
    hailThreat: ['RADAR INDICATED'],
    maxHailSize: ['1.75'],
  },
  createParagraphs: context => [
    ...createWarningPreamble('SVR', 'Severe Thunderstorm Warning', context),
    `* At ${context.onset}, radar showed a severe thunderstorm 14 miles west of ${context.town}, moving east at 35 mph.`,
    'HAZARD...Wind gusts to 70 mph and hail the size of golf balls.',
    'SOURCE...Doppler radar.',
    'IMPACT...Hail this large injures anyone caught outside, breaks windows and dents vehicles. The wind will bring down trees and power lines.',
  ],
  instruction:
    'Go inside a sturdy building now. Stay on the lowest floor, away from windows, until the storm has passed.',
};

export const tornadoWarning: AlertTemplate = {
  event: 'Tornado Warning',
  severity: 'Extreme',
  certainty: 'Observed',
  urgency: 'Immediate',
  vtec: 'TO.W',
  zoneType: 'county',
  polygon: 'wholeCounty',
  endsInHours: 0.5,
  parameters: {tornadoDetection: ['RADAR INDICATED'], maxHailSize: ['1.00']},
  createParagraphs: context => [
    ...createWarningPreamble('TOR', 'Tornado Warning', context),
    `* At ${context.onset}, radar showed strong rotation in a storm 9 miles southwest of ${context.town}, moving northeast at 30 mph.`,
    'HAZARD...A tornado and hail the size of quarters.',
    'SOURCE...Rotation on Doppler radar.',
    'IMPACT...Wind-driven debris can kill anyone who is not in shelter. Expect damage to mobile homes, roofs and vehicles.',
  ],
  instruction:
    'Take cover now in a basement or in a small room without windows on the lowest floor. Leave mobile homes and vehicles for the nearest sturdy building.',
};

/** The same VTEC event as `tornadoWarning`, so it escalates that warning when it follows it. */
export const tornadoEmergency: AlertTemplate = {
  ...tornadoWarning,
  parameters: {tornadoDetection: ['OBSERVED'], tornadoDamageThreat: ['CATASTROPHIC'], maxHailSize: ['2.75']},
  createParagraphs: context => [
    ...createWarningPreamble('TOR', 'Tornado Warning', context),
    `* At ${context.onset}, a large and violent tornado was on the ground 5 miles southwest of ${context.town}, moving northeast at 30 mph.`,
    `This is a TORNADO EMERGENCY for ${context.town}. Get to shelter immediately.`,
    'HAZARD...A deadly tornado and hail the size of baseballs.',
    'SOURCE...Storm spotters and a debris signature on radar.',
    'IMPACT...Your life is in danger. Homes and businesses in the path will be destroyed, and debris will block roads.',
  ],
  instruction:
    'Act now to save your life. Go to a storm shelter or basement. If you have neither, put as many walls as you can between you and the outside, and cover your head.',
};

export const flashFloodWarning: AlertTemplate = {
  event: 'Flash Flood Warning',
  severity: 'Severe',
  certainty: 'Likely',
  urgency: 'Immediate',
  vtec: 'FF.W',
  zoneType: 'county',
  polygon: 'countyEdge',
  endsInHours: 3,
  parameters: {flashFloodDetection: ['RADAR INDICATED']},
  createParagraphs: context => [
    ...createWarningPreamble('FFW', 'Flash Flood Warning', context),
    `* At ${context.onset}, slow storms had dropped 2 to 3 inches of rain near the county line, and another inch may fall.`,
    'HAZARD...Rapid flooding from heavy rain.',
    'SOURCE...Radar and rain gauges.',
    'IMPACT...Creeks will leave their banks, and water will cover underpasses and low water crossings.',
  ],
  instruction: 'Never drive into water on a road. Move to higher ground if you are near a creek.',
};

export const tornadoWatch: AlertTemplate = {
  event: 'Tornado Watch',
  severity: 'Extreme',
  certainty: 'Possible',
  urgency: 'Future',
  vtec: 'TO.A',
  zoneType: 'county',
  endsInHours: 8,
  createParagraphs: ({counties, town, end}) =>
    [
      `A tornado watch is in effect until ${end} for these areas`,
      counties,
      `The watch includes ${town} and nearby communities.`,
    ].map(paragraph => paragraph.toUpperCase()),
  instruction: null,
};

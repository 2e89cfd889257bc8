import * as templates from 'dev/providers/alerts/templates';
import {FREEZING_RAIN, SHOWERS, SMOKE, SNOW, THUNDERSTORMS} from 'dev/providers/model/phenomena';
import type {WeatherEvent, WeatherProfile} from 'dev/providers/model/weatherProfile';

const EVENTS_AFTER_STORMS: WeatherEvent[] = [
  {phenomenon: SHOWERS, dayIndex: 1, hours: [9, 16], peakChancePct: 40, amountIn: 0.1},
  {phenomenon: THUNDERSTORMS, dayIndex: 6, hours: [11, 21], peakChancePct: 50, amountIn: 0.35},
];

export const severeStorms: WeatherProfile = {
  days: [
    [88, 67, 68, 50, 16, 200, 13],
    [76, 58, 60, 65, 20, 290, 7],
    [72, 52, 46, 8, 11, 330, 4],
    [78, 56, 49, 4, 6, 250, 6],
    [83, 62, 57, 32, 9, 180, 9],
    [90, 68, 65, 55, 13, 190, 12],
    [88, 69, 68, 60, 14, 180, 12],
  ],
  events: [{phenomenon: THUNDERSTORMS, hours: [2, 8], peakChancePct: 80, amountIn: 0.85}, ...EVENTS_AFTER_STORMS],
  alerts: [
    templates.windAdvisory,
    templates.severeThunderstormWarning,
    templates.hydrologicOutlook,
    templates.flashFloodWarning,
    templates.tornadoWatch,
  ],
  pressureInHg: 29.71,
  synopsis:
    'A sharp trough is closing in on a very unstable air mass. Storms that form along the cold front will rotate readily, with large hail, damaging wind and a few tornadoes all possible. Much drier air follows the front.',
};

export const tornadoEmergency: WeatherProfile = {
  ...severeStorms,
  events: [{phenomenon: THUNDERSTORMS, hours: [-2, 4], peakChancePct: 100, amountIn: 1.8}, ...EVENTS_AFTER_STORMS],
  alerts: [templates.tornadoWatch, templates.tornadoEmergency],
  pressureInHg: 29.38,
};

export const winterStorm: WeatherProfile = {
  days: [
    [22, 9, 16, 100, 15, 40, 4],
    [18, 2, 7, 80, 12, 20, 4],
    [14, 0, 0, 55, 7, 10, 7],
    [21, 5, 4, 8, 4, 60, 11],
    [28, 22, 18, 85, 8, 110, 8],
    [31, 24, 27, 98, 10, 80, 6],
    [33, 17, 22, 90, 9, 50, 5],
  ],
  events: [
    {phenomenon: SNOW, hours: [-6, 8], peakChancePct: 90, amountIn: 0.85},
    {phenomenon: SNOW, dayIndex: 4, hours: [9, 18], peakChancePct: 40, amountIn: 0.08},
    {phenomenon: FREEZING_RAIN, dayIndex: 5, hours: [7, 20], peakChancePct: 70, amountIn: 0.3},
  ],
  initialValues: {tempF: 20, windMph: 15},
  alerts: [templates.winterStormWarning],
  pressureInHg: 29.52,
  synopsis:
    'A deep low passing to the south is wrapping a band of heavy snow across the area, and gusty wind will drift it. Arctic air settles in afterward. Late in the period, warm air riding over that cold layer brings a risk of ice.',
};

export const heatAndSmoke: WeatherProfile = {
  days: [
    [120, 97, 38, 5, 14, 240, 78],
    [120, 95, 39, 5, 16, 250, 62],
    [117, 92, 41, 10, 11, 260, 34],
    [114, 90, 46, 15, 8, 220, 18],
    [111, 87, 54, 35, 9, 160, 10],
    [109, 88, 57, 45, 10, 140, 9],
    [115, 97, 44, 10, 9, 220, 48],
  ],
  events: [
    {phenomenon: SMOKE, hours: [-6, 26], peakChancePct: 100},
    {phenomenon: THUNDERSTORMS, dayIndex: 5, hours: [18, 27], peakChancePct: 20, amountIn: 0.02},
  ],
  alerts: [templates.airQualityAlert, templates.redFlagWarning, templates.extremeHeatWarning],
  pressureInHg: 29.74,
  synopsis:
    'An exceptionally strong ridge is centered overhead, and the nights offer little relief. Smoke from fires upwind is pooling beneath it, while dry afternoon wind makes any new fire hard to contain.',
};

export const extremeCold: WeatherProfile = {
  days: [
    [-34, -46, -48, 5, 8, 340, 16],
    [-36, -48, -51, 3, 6, 350, 22],
    [-31, -40, -45, 20, 4, 320, 26],
    [-22, -29, -34, 55, 5, 270, 17],
    [-11, -18, -20, 90, 9, 220, 8],
    [-15, -31, -26, 60, 12, 300, 5],
    [-27, -43, -41, 15, 9, 330, 10],
  ],
  events: [{phenomenon: SNOW, dayIndex: 4, hours: [8, 24], peakChancePct: 50, amountIn: 0.1}],
  initialValues: {tempF: -40, windMph: 8},
  alerts: [templates.extremeColdWarning],
  pressureInHg: 30.86,
  synopsis:
    'Arctic high pressure, clear skies and deep snow cover have combined for the coldest air of the season. Clouds ahead of a weak disturbance bring brief moderation in about four days.',
};

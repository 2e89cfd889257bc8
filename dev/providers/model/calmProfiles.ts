import {denseFogAdvisory} from 'dev/providers/alerts/templates';
import {FOG, RAIN, SHOWERS, THUNDERSTORMS} from 'dev/providers/model/phenomena';
import type {WeatherProfile} from 'dev/providers/model/weatherProfile';

export const fair: WeatherProfile = {
  days: [
    [74, 53, 50, 28, 8, 200, 6],
    [78, 58, 53, 15, 7, 180, 7],
    [71, 52, 56, 68, 12, 240, 5],
    [66, 45, 42, 30, 14, 320, 3],
    [72, 50, 43, 3, 6, 290, 4],
    [80, 59, 51, 20, 9, 190, 8],
    [83, 56, 58, 52, 12, 180, 9],
  ],
  events: [
    {phenomenon: SHOWERS, dayIndex: 2, hours: [9, 20], peakChancePct: 40, amountIn: 0.12},
    {phenomenon: THUNDERSTORMS, dayIndex: 6, hours: [11, 21], peakChancePct: 50, amountIn: 0.3},
  ],
  alerts: [],
  pressureInHg: 30.08,
  synopsis:
    'A broad ridge sits over the region and keeps the air dry and the wind light. A weak front slips through in two days with a few showers, and a second one arrives late in the period with enough moisture for thunder.',
};

export const rain: WeatherProfile = {
  days: [
    [56, 49, 50, 98, 12, 190, 3],
    [58, 48, 48, 80, 10, 210, 3],
    [63, 47, 46, 35, 8, 250, 4],
    [67, 50, 46, 30, 5, 320, 6],
    [62, 51, 49, 72, 7, 220, 5],
    [57, 48, 50, 95, 14, 180, 3],
    [58, 50, 48, 85, 10, 200, 3],
  ],
  events: [
    {phenomenon: RAIN, hours: [-4, 6], peakChancePct: 100, amountIn: 0.7},
    {phenomenon: SHOWERS, dayIndex: 1, hours: [10, 19], peakChancePct: 60, amountIn: 0.2},
    // Yields the longest text: "Slight Chance Showers And Thunderstorms then Mostly Sunny".
    {phenomenon: THUNDERSTORMS, dayIndex: 2, hours: [7, 11], peakChancePct: 20, amountIn: 0.03},
    {phenomenon: RAIN, dayIndex: 5, hours: [7, 27], peakChancePct: 70, amountIn: 0.55},
  ],
  alerts: [],
  pressureInHg: 29.68,
  synopsis:
    'A slow front is feeding a deep plume of moisture across the area. Steady rain breaks up into showers behind it, and cold air aloft may set off a stray morning storm before a short dry spell.',
};

export const fog: WeatherProfile = {
  days: [
    [55, 48, 49, 90, 2, 140, 11],
    [62, 47, 48, 55, 4, 200, 10],
    [65, 49, 47, 30, 6, 270, 8],
    [61, 50, 50, 60, 3, 240, 10],
    [64, 51, 49, 40, 8, 260, 6],
    [60, 48, 50, 80, 11, 220, 4],
    [58, 49, 48, 65, 4, 180, 7],
  ],
  events: [
    {phenomenon: FOG, hours: [-4, 5], peakChancePct: 100},
    {phenomenon: FOG, dayIndex: 3, hours: [2, 10], peakChancePct: 100},
    {phenomenon: SHOWERS, dayIndex: 5, hours: [8, 18], peakChancePct: 30, amountIn: 0.06},
  ],
  alerts: [denseFogAdvisory],
  pressureInHg: 30.21,
  synopsis:
    'A strong inversion has trapped a shallow, saturated layer over the lowlands. With almost no wind to stir it, the fog will be slow to thin, and it may return on any clear night this week.',
};

export const overcast: WeatherProfile = {
  days: [
    [52, 43, 39, 100, 7, 60, 7],
    [50, 41, 38, 98, 8, 50, 8],
    [53, 42, 39, 90, 5, 90, 9],
    [56, 45, 43, 85, 6, 140, 9],
    [59, 44, 45, 75, 10, 220, 6],
    [55, 39, 36, 55, 11, 300, 4],
    [53, 44, 38, 95, 6, 120, 6],
  ],
  events: [{phenomenon: SHOWERS, dayIndex: 4, hours: [8, 17], peakChancePct: 30, amountIn: 0.05}],
  alerts: [],
  pressureInHg: 30.14,
  synopsis:
    'Cool easterly flow holds a thick deck of stratus in place. The layer is too shallow for rain, so expect gray skies and a small daily temperature range until a front clears it out.',
};

import {readReferenceTable} from 'tests/recordings/readReferenceTable';
import {getFeelsLikeF} from 'weather/feelsLike';

function getRoundedFeelsLikeF({temperature_f, wind_speed_mph = 0, relative_humidity_percent = 0}) {
  const [tempF, windMph, humidityPct] = [temperature_f, wind_speed_mph, relative_humidity_percent].map(Number);
  return Math.round(getFeelsLikeF({tempF, windMph, humidityPct}));
}

test('all 216 cells of the NWS wind chill chart match', () => {
  const cells = readReferenceTable('nws_wind_chill_chart');
  expect(cells.filter(cell => getRoundedFeelsLikeF(cell) === Number(cell.wind_chill_f))).toHaveLength(216);
});

test('the NWS heat index chart matches within 1 °F, except where it omits the high-humidity adjustment', () => {
  const cells = readReferenceTable('nws_heat_index_chart');
  const isWithinOneDegree = cell => Math.abs(getRoundedFeelsLikeF(cell) - Number(cell.heat_index_f)) <= 1;
  expect(cells.filter(cell => !isWithinOneDegree(cell))).toMatchObject([
    {temperature_f: '80', relative_humidity_percent: '95'},
    {temperature_f: '80', relative_humidity_percent: '100'},
  ]);
});

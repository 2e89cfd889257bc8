import {Typography} from 'components/text/Typography';
import {advanceClock, advanceTimers, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {MINUTE_MS, SECOND_MS} from 'utils/time';

// Every component that displays text renders Typography, so its calls show which components rendered.
jest.mock('components/text/Typography', () => ({
  Typography: jest.fn(jest.requireActual('components/text/Typography').Typography),
}));

function listRenderedTexts() {
  return [...new Set(Typography.mock.calls.map(([props]) => props.children).filter(text => typeof text === 'string'))];
}

test('a clock tick within the minute renders nothing', async () => {
  const device = await renderScenario('fair');
  Typography.mockClear();

  await advanceClock(device, 5 * SECOND_MS);

  expect(listRenderedTexts()).toEqual([]);
});

test("a new minute, with its alert poll, renders only the observation's age", async () => {
  const device = await renderScenario('fair');
  Typography.mockClear();

  await advanceClock(device, MINUTE_MS);

  expect(listRenderedTexts()).toEqual(['Denver International Airport · 5\u00A0mi · 12\u00A0min ago']);
});

test('the arrival of the air quality renders only its card', async () => {
  const device = await createDevice('fair');
  device.providers.setLatency(SECOND_MS, 'airQuality');
  await renderApp(device);
  Typography.mockClear();

  await advanceTimers(2 * SECOND_MS);

  expect(listRenderedTexts()).toEqual(['Air quality', 'Good', 'PM2.5: 6 µg/m³', 'Open-Meteo']);
});

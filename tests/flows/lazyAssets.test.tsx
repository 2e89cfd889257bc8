import {openLocations} from 'tests/support/locationActions';
import {renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

// A factory runs when its module is first evaluated. During the imports above, it would throw.
const mockEvaluatedAssets = [];
jest.mock('assets/placeIndex.json', () => {
  mockEvaluatedAssets.push('placeIndex');
  return {names: '', zipCodes: ''};
});
jest.mock('assets/licenses.json', () => {
  mockEvaluatedAssets.push('licenses');
  return {packages: [], paragraphs: []};
});

test('the place index is not loaded until Add Location opens', async () => {
  await openLocations();
  expect(mockEvaluatedAssets).not.toContain('placeIndex');

  await pressControl('Add location');

  expect(mockEvaluatedAssets).toContain('placeIndex');
});

test('the license catalog is not loaded until Licenses opens', async () => {
  await renderScenario();
  await pressControl('Settings');
  expect(mockEvaluatedAssets).not.toContain('licenses');

  await pressControl('Licenses');

  expect(mockEvaluatedAssets).toContain('licenses');
});

test('the index module is evaluated by the first call, not by the import', () => {
  const mockEvaluateIndex = jest.fn(() => ({names: '', zipCodes: ''}));
  jest.doMock('assets/placeIndex.json', mockEvaluateIndex);
  jest.requireActual('geocoding/searchPlaces');
  const {loadPlaceIndex} = jest.requireActual('geocoding/loadPlaceIndex');
  expect(mockEvaluateIndex).not.toHaveBeenCalled();

  loadPlaceIndex();
  loadPlaceIndex();
  expect(mockEvaluateIndex).toHaveBeenCalledTimes(1);
});

import {parametersSchema, parseThreats, parseVtec} from 'weather/alerts/parsing/parameters';

describe('parseVtec', () => {
  const UPGRADE = '/O.UPG.KTSA.WS.A.0001.260119T0000Z-260120T0000Z/';

  test('reads the action and the event key', () => {
    expect(parseVtec(parametersSchema.parse({VTEC: [UPGRADE]}))).toEqual({action: 'UPG', eventKey: 'KTSA.WS.A.0001'});
  });

  test('prefers the event that an upgrade starts to the one that it ends', () => {
    const parameters = parametersSchema.parse({VTEC: [UPGRADE, '/O.NEW.KTSA.WS.W.0002.260119T0000Z-260120T0000Z/']});
    expect(parseVtec(parameters)).toEqual({action: 'NEW', eventKey: 'KTSA.WS.W.0002'});
  });

  test('gives null for a malformed code', () => {
    expect(parseVtec(parametersSchema.parse({VTEC: ['/O.NEW/']}))).toBeNull();
  });
});

describe('parseThreats', () => {
  test.each([
    [{maxWindGust: ['70 MPH']}, {windGustMph: 70}],
    [{maxWindGust: ['34 knots']}, {windGustMph: 39}],
    [{maxWindGust: ['unknown']}, {windGustMph: null}],
    [{maxHailSize: ['1.75']}, {hailInches: 1.75}],
    [{maxHailSize: ['Up to .75']}, {hailInches: 0.75}],
    [{maxHailSize: ['0.00']}, {hailInches: null}],
    [{tornadoDetection: ['POSSIBLE']}, {tornado: 'possible'}],
    [{tornadoDetection: ['RADAR INDICATED']}, {tornado: 'radarIndicated'}],
    [{tornadoDetection: ['Observed']}, {tornado: 'observed'}],
    [{tornadoDamageThreat: ['CONSIDERABLE']}, {damage: 'considerable'}],
    [{thunderstormDamageThreat: ['DESTRUCTIVE']}, {damage: 'destructive'}],
    [{flashFloodDamageThreat: ['CONSIDERABLE', 'CATASTROPHIC']}, {damage: 'catastrophic'}],
  ])('reads %j as %j', (parameters, expected) => {
    expect(parseThreats(parametersSchema.parse(parameters))).toMatchObject(expected);
  });

  test('reads a valid parameter beside an invalid one', () => {
    const parameters = parametersSchema.parse({maxHailSize: 2, tornadoDetection: ['OBSERVED']});
    expect(parseThreats(parameters).tornado).toBe('observed');
  });
});

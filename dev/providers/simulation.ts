import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import {COUNTIES, type County, hasListedCity} from 'dev/providers/geography/counties';
import type {Office} from 'dev/providers/geography/offices';
import type {WeatherModel} from 'dev/providers/model/hourlyModel';
import {getProfile, type WeatherProfileName} from 'dev/providers/model/profiles';

/** Null makes a reading missing. The dew point follows `tempF` and `humidityPct`. */
export interface ObservationOverrides {
  tempF?: number | null;
  humidityPct?: number | null;
  /** Also removes the gust. */
  windMph?: number | null;
  ageMinutes?: number;
  /** Also removes the icon. Null is sent as an empty string, as NWS does. */
  text?: string | null;
}

export interface AlertIssuance {
  template: AlertTemplate;
  /** The template's times are relative to this one. */
  anchorTime: number;
  /** Distinguishes the ids of issuances that have the same `anchorTime`. */
  serialNumber: number;
}

/** The state that the route handlers read. */
export interface Simulation {
  profileName: WeatherProfileName;
  startTime: number;
  observationOverrides: ObservationOverrides;
  alertOverrides: AlertIssuance[] | null;
  nextSerialNumber: number;
  /** The counties of the nationwide alert list: those of the city table and those that a request has named. */
  knownCounties: Set<County>;
}

/** Lower serial numbers are the indices of a profile's own alerts. */
const FIRST_OVERRIDE_SERIAL_NUMBER = 100;

export function createSimulation(
  profileName: WeatherProfileName,
  startTime: number,
  knownCounties = new Set(COUNTIES.filter(hasListedCity)),
): Simulation {
  return {
    profileName,
    startTime,
    observationOverrides: {},
    alertOverrides: null,
    nextSerialNumber: FIRST_OVERRIDE_SERIAL_NUMBER,
    knownCounties,
  };
}

export function getWeatherModel({profileName, startTime}: Simulation, office: Office): WeatherModel {
  return {profile: getProfile(profileName, office), startTime, timeZone: office.city.timeZone};
}

export function getAlertIssuances(
  {profileName, startTime, alertOverrides}: Simulation,
  office: Office,
): AlertIssuance[] {
  const {alerts} = getProfile(profileName, office);
  return alertOverrides ?? alerts.map((template, index) => ({template, anchorTime: startTime, serialNumber: index}));
}

export function overrideAlerts(simulation: Simulation, templates: AlertTemplate[] | null, now: number): void {
  const previousIssuances = simulation.alertOverrides ?? [];
  const getIssuance = (template: AlertTemplate): AlertIssuance =>
    previousIssuances.find(issuance => issuance.template === template) ?? {
      template,
      anchorTime: now,
      serialNumber: simulation.nextSerialNumber++,
    };
  simulation.alertOverrides = templates?.map(getIssuance) ?? null;
}

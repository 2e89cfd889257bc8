import {randomInt} from 'node:crypto';

import {type AlertArea, getAlertArea} from 'dev/providers/alerts/alertArea';
import {createAlertFeature, createAlertId} from 'dev/providers/alerts/alertFeature';
import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import type {County} from 'dev/providers/geography/counties';
import type {ZoneCodes} from 'types/location';

export function getCountyZones({forecastZone, code, fireZone}: County): ZoneCodes {
  return {forecastZone, county: code, fireZone};
}

/** Returns a feature that is issued now. Without `counties`, it has the template's usual area around `county`. */
export function createCountyFeature(template: AlertTemplate, county: County, counties?: County[]): object {
  const usualArea = getAlertArea(template, county);
  const area: AlertArea = counties ? {...usualArea, firstCounty: county, counties} : usualArea;
  const issuance = {template, anchorTime: Date.now(), serialNumber: randomInt(2 ** 40)};
  return createAlertFeature({id: createAlertId(issuance, area), issuance, area});
}

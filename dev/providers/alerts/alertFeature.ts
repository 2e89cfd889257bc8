import type {AlertArea} from 'dev/providers/alerts/alertArea';
import type {AlertTemplate, AlertTextContext} from 'dev/providers/alerts/alertTemplate';
import {type AlertTimes, getAlertTimes} from 'dev/providers/alerts/alertTimes';
import type {County} from 'dev/providers/geography/counties';
import {getCountyOffice} from 'dev/providers/geography/offices';
import {NWS} from 'dev/providers/hosts';
import {formatLocalTime, formatLocalTimestamp} from 'dev/providers/localTime';
import {formatProductText, getZoneCode, getZoneUrl} from 'dev/providers/nws/wireFormat';
import type {AlertIssuance} from 'dev/providers/simulation';

/** One issuance in one area. */
export interface AlertMessage {
  id: string;
  issuance: AlertIssuance;
  area: AlertArea;
}

const ID_PREFIX = 'urn:oid:2.49.0.1.840.0.';
const FIRST_EVENT_NUMBER = 12;

/** The 40 hexadecimal digits of an id begin with the FIPS code of the area's first county. */
export function createAlertId({anchorTime, serialNumber}: AlertIssuance, {firstCounty}: AlertArea): string {
  const time = Math.floor(anchorTime).toString(16).padStart(20, '0');
  return `${ID_PREFIX}${firstCounty.fips}${time}${serialNumber.toString(16).padStart(15, '0')}.001.1`;
}

export function getFipsOfAlertId(id: string): string {
  return id.slice(ID_PREFIX.length, ID_PREFIX.length + 5);
}

function formatCountyNames(counties: County[]): string {
  const names = counties.map(({name}) => name).join(', ');
  return counties.length === 1 ? `${names} County` : `${names.replace(/, ([^,]+)$/, ' and $1')} Counties`;
}

function createTextContext({polygon}: AlertTemplate, area: AlertArea, times: AlertTimes): AlertTextContext {
  const {id, city} = getCountyOffice(area.firstCounty);
  const timePattern = polygon ? 'hmm a zzz' : 'h a zzz EEEE';
  return {
    officeId: id,
    officeCity: city.name,
    town: (area.counties.find(({code}) => code === city.countyCode) ?? area.firstCounty).town,
    counties: formatCountyNames(area.counties),
    onset: formatLocalTime(times.onset, city.timeZone, timePattern),
    end: formatLocalTime(times.end, city.timeZone, timePattern),
  };
}

function createVtecParameter({vtec, eventNumberOffset = 0}: AlertTemplate, area: AlertArea, times: AlertTimes): object {
  if (!vtec) {
    return {};
  }
  const {wmoId, counties} = getCountyOffice(area.firstCounty);
  const eventNumber = FIRST_EVENT_NUMBER + counties.indexOf(area.firstCounty) + eventNumberOffset;
  const range = [times.onset, times.end].map(time => formatLocalTime(time, 'UTC', "yyMMdd'T'HHmm'Z'")).join('-');
  return {VTEC: [`/O.NEW.${wmoId}.${vtec}.${String(eventNumber).padStart(4, '0')}.${range}/`]};
}

export function createAlertFeature({id, issuance, area}: AlertMessage): object {
  const {template} = issuance;
  const {event, zoneType, vtec, instruction} = template;
  const {city} = getCountyOffice(area.firstCounty);
  const times = getAlertTimes(issuance);
  const senderName = `NWS ${city.name} ${city.state}`;
  const formatTimestamp = (time: number): string => formatLocalTimestamp(time, city.timeZone);
  const formatHeadlineTime = (time: number): string => formatLocalTime(time, city.timeZone, "MMMM d 'at' h:mma zzz");
  const headlineEnd = vtec ? ` until ${formatHeadlineTime(times.end)}` : '';
  return {
    id: `${NWS.origin}/alerts/${id}`,
    type: 'Feature',
    geometry: area.geometry,
    properties: {
      id,
      areaDesc: area.counties.map(({name, state}) => (zoneType === 'county' ? `${name}, ${state}` : name)).join('; '),
      geocode: {
        SAME: area.counties.map(({fips}) => `0${fips}`),
        UGC: area.counties.map(county => getZoneCode(county, zoneType)),
      },
      affectedZones: area.counties.map(county => getZoneUrl(county, zoneType)),
      references: [],
      sent: formatTimestamp(times.sent),
      effective: formatTimestamp(times.sent),
      onset: formatTimestamp(times.onset),
      expires: formatTimestamp(times.expires),
      ends: vtec ? formatTimestamp(times.end) : null,
      status: 'Actual',
      messageType: 'Alert',
      category: 'Met',
      severity: template.severity,
      certainty: template.certainty,
      urgency: template.urgency,
      event,
      sender: 'w-nws.webmaster@noaa.gov',
      senderName,
      headline: `${event} issued ${formatHeadlineTime(times.sent)}${headlineEnd} by ${senderName}`,
      description: formatProductText(template.createParagraphs(createTextContext(template, area, times))),
      instruction: instruction && formatProductText([instruction]),
      parameters: {...createVtecParameter(template, area, times), ...template.parameters},
    },
  };
}

import {ceilToStep, floorToStep} from 'dev/providers/math';
import type {AlertIssuance} from 'dev/providers/simulation';
import {HOUR_MS, MINUTE_MS} from 'utils/time';

export interface AlertTimes {
  sent: number;
  onset: number;
  expires: number;
  end: number;
}

const AGE_AT_ANCHOR_MS = 9 * MINUTE_MS;

/** Future times round up: to a quarter of an hour for a polygon alert, else to an hour. */
export function getAlertTimes({template, anchorTime}: AlertIssuance): AlertTimes {
  const {polygon, startsInHours, endsInHours, expiresInHours = endsInHours} = template;
  const getFutureTime = (hourCount: number): number =>
    ceilToStep(anchorTime + hourCount * HOUR_MS, polygon ? 15 * MINUTE_MS : HOUR_MS);
  const sent = floorToStep(anchorTime - AGE_AT_ANCHOR_MS, MINUTE_MS);
  return {
    sent,
    onset: startsInHours === undefined ? sent : getFutureTime(startsInHours),
    expires: getFutureTime(expiresInHours),
    end: getFutureTime(endsInHours),
  };
}

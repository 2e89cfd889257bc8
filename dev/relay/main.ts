/** Runs the relay against a fake feed and a fake push server, and issues the alerts that are typed in. */
import axios from 'axios';
import {createInterface} from 'node:readline';

import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import * as templates from 'dev/providers/alerts/templates';
import {COUNTIES, type County} from 'dev/providers/geography/counties';
import {createCountyFeature, getCountyZones} from 'dev/relay/countyAlerts';
import {startFakeEnvironment} from 'dev/relay/fakeEnvironment';
import type {FakeFeed} from 'dev/relay/fakeFeed';
import type {PushNotification} from 'dev/relay/fakePushServer';
import {getLoggableMessage} from 'relay/errors';

const SAMPLE_COUNTY_CODE = 'OKC143';
const SAMPLE_TOKENS = ['ios:sample-iphone', 'android:sample-pixel'];

const TEMPLATES_BY_NAME = new Map<string, AlertTemplate>(
  Object.entries(templates).map(([name, template]) => [name.toLowerCase(), template]),
);

function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

function printPush({platform, tokens, title, message}: PushNotification): void {
  printLine(`Push to ${platform} (${tokens.join(', ')}): ${title} | ${message.replaceAll('\n', ' | ')}`);
}

function printUsage(): void {
  printLine(`Type an alert and a county code, such as "tornadoWarning ${SAMPLE_COUNTY_CODE}". Ctrl+C quits.`);
  printLine(`Alerts: ${Object.keys(templates).join(', ')}`);
}

function findCounties(countyCode: string): County[] {
  return COUNTIES.filter(({code}) => code === countyCode.toUpperCase());
}

async function subscribeSampleDevices(relayUrl: string): Promise<void> {
  const zones = findCounties(SAMPLE_COUNTY_CODE).map(getCountyZones);
  await Promise.all(SAMPLE_TOKENS.map(token => axios.put(`${relayUrl}/v1/subscription`, {token, zones})));
  printLine(`The relay is at ${relayUrl}. Two sample devices monitor ${SAMPLE_COUNTY_CODE} (Tulsa).`);
}

/** Resolves on Ctrl+C, on SIGTERM and at the end of the input. */
async function issueTypedAlerts(feed: FakeFeed): Promise<void> {
  const features: object[] = [];
  const lines = createInterface({input: process.stdin});
  process.on('SIGINT', () => lines.close());
  process.on('SIGTERM', () => lines.close());
  printUsage();
  for await (const line of lines) {
    const [name = '', countyCode = SAMPLE_COUNTY_CODE] = line.trim().split(/\s+/);
    const template = TEMPLATES_BY_NAME.get(name.toLowerCase());
    const [county] = findCounties(countyCode);
    if (template && county) {
      features.push(createCountyFeature(template, county));
      feed.setFeatures(features);
      printLine(`Issued: ${template.event} for ${county.name}, ${county.state}`);
    } else {
      printLine(template ? `No county has the code "${countyCode}".` : `No alert has the name "${name}".`);
      printUsage();
    }
  }
}

async function runWithFakes(): Promise<void> {
  const environment = await startFakeEnvironment();
  environment.pushBehavior.onPush = printPush;
  try {
    const relay = await environment.startRelay({PORT: String(process.env.PORT ?? 0), POLL_INTERVAL_SECONDS: '1'});
    relay.child.stdout?.pipe(process.stdout);
    await subscribeSampleDevices(relay.url);
    await issueTypedAlerts(environment.feed);
  } finally {
    await environment.close();
  }
}

runWithFakes().catch((error: unknown) => {
  printLine(getLoggableMessage(error));
  process.exitCode = 1;
});

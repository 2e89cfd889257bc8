import type {Alert} from 'types/alert';
import {capitalizeFirstLetter, joinParts} from 'utils/text';
import type {TimeFormat} from 'utils/timeFormat';
import {getAlertTitle, isEmergency} from 'weather/alerts/text/labels';
import {type Paragraph, parseParagraphs, reflowDescription} from 'weather/alerts/text/paragraphs';
import {reflowText} from 'weather/alerts/text/reflow';
import {formatAlertTiming} from 'weather/alerts/text/timing';

const FREE_TEXT_LABEL = 'DETAILS';

export interface AlertSection {
  /** In sentence case, and unique within the alert. */
  title: string;
  text: string;
}

/** In each text, a blank line separates paragraphs and a list item starts with `• `. */
interface AlertSections {
  what: string;
  /** Null when the message names no area. */
  where: string | null;
  when: string;
  whatToDo: string | null;
  /** The rest of the description, in its original order. */
  otherSections: AlertSection[];
  /** The summary, description and instruction, or the headline when the message has none of them. */
  fullText: string;
}

/** Returns null when all of `texts` are absent or empty. */
function joinParagraphs(texts: (string | null)[]): string | null {
  const text = joinParts(texts, '\n\n');
  return text === '' ? null : text;
}

function getText(paragraphs: Paragraph[]): string | null {
  return joinParagraphs(paragraphs.map(({text}) => text));
}

function filterByLabel(paragraphs: Paragraph[], labels: Paragraph['label'][]): Paragraph[] {
  return paragraphs.filter(({label}) => labels.includes(label));
}

function selectWhatParagraphs(paragraphs: Paragraph[]): Paragraph[] {
  const labels = paragraphs.map(({label}) => label);
  if (labels.includes('WHAT')) {
    return filterByLabel(paragraphs, ['WHAT']);
  }
  if (labels.includes('HAZARD')) {
    return filterByLabel(paragraphs, ['HAZARD', 'IMPACT']);
  }
  // Forecasters emphasize a paragraph with ellipses: `...THIS IS A PARTICULARLY DANGEROUS SITUATION...`.
  return filterByLabel(paragraphs, [null]).filter(({text}, index) => index === 0 || text.startsWith('...'));
}

/** The summary states the subject of free text and the area of an emergency. Otherwise it repeats the headline. */
function getWhatText(alert: Alert, whatParagraphs: Paragraph[]): string {
  const isFreeText = whatParagraphs.every(({label}) => label === null);
  const summary = isFreeText || isEmergency(alert) ? formatSummary(alert) : null;
  return joinParagraphs([summary, getText(whatParagraphs)]) ?? getAlertTitle(alert);
}

/** The service joins several titles with `... ...`. */
function formatSummary({summary}: Alert): string | null {
  return summary && reflowText(summary).replaceAll('... ...', '\n');
}

/** Free text continues the section before it, unless that section is among `usedParagraphs`. */
function getOtherSections(paragraphs: Paragraph[], usedParagraphs: Set<Paragraph>): AlertSection[] {
  const textsByLabel = new Map<string, string>();
  let label = FREE_TEXT_LABEL;
  for (const paragraph of paragraphs) {
    if (usedParagraphs.has(paragraph)) {
      label = FREE_TEXT_LABEL;
    } else {
      label = paragraph.label ?? label;
      textsByLabel.set(label, joinParts([textsByLabel.get(label), paragraph.text], '\n\n'));
    }
  }
  return [...textsByLabel].map(([key, text]) => ({title: capitalizeFirstLetter(key.toLowerCase()), text}));
}

export function getAlertSections(alert: Alert, now: number, format: TimeFormat): AlertSections {
  const paragraphs = parseParagraphs(alert.description);
  const whatParagraphs = selectWhatParagraphs(paragraphs);
  const whereParagraphs = filterByLabel(paragraphs, ['WHERE']);
  const whenParagraphs = filterByLabel(paragraphs, ['WHEN']);
  const description = reflowDescription(alert.description);
  const instruction = alert.instruction && reflowText(alert.instruction);
  return {
    what: getWhatText(alert, whatParagraphs),
    where: getText(whereParagraphs) ?? joinParagraphs([alert.areaDesc]),
    when: getText(whenParagraphs) ?? formatAlertTiming(alert, now, format),
    whatToDo: instruction,
    otherSections: getOtherSections(paragraphs, new Set([...whatParagraphs, ...whereParagraphs, ...whenParagraphs])),
    fullText: joinParagraphs([formatSummary(alert), description, instruction]) ?? alert.headline,
  };
}

import type {IconName} from 'components/core';

/** The first match applies. */
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/watches|warnings/i, 'warning-outline'],
  [/key (message|point)/i, 'key-outline'],
  [/synopsis/i, 'earth-outline'],
  [/aviation/i, 'airplane-outline'],
  [/marine/i, 'boat-outline'],
  [/fire/i, 'flame-outline'],
  [/hydrology|flood|tides|beach|surf/i, 'water-outline'],
  [/climate|temps/i, 'stats-chart-outline'],
  [/update|changed/i, 'refresh-outline'],
  [/(near|short) term/i, 'time-outline'],
  [/long term|extended/i, 'calendar-outline'],
];

export function getSectionIcon(title: string): IconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(title))?.[1] ?? 'document-text-outline';
}

/** `SHORT TERM` gives `Short term`. `officeId` stays in capitals, and a line can break after a slash. */
export function formatSectionTitle(title: string, officeId: string): string {
  return title
    .replaceAll('/', ' / ')
    .replace(/\b[A-Z]{2,}\b/g, word => (word === officeId ? word : word.toLowerCase()))
    .replace(/^./, letter => letter.toUpperCase());
}

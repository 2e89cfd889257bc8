import {type AlertCategory, alertCategorySchema} from 'types/alert';

const WARNINGS_WITHOUT_SUFFIX = ['evacuation immediate', 'civil emergency message', 'local area emergency'];

export function getAlertCategory(event: string): AlertCategory {
  // Punctuation varies: the service has used both `Evacuation - Immediate` and `Evacuation Immediate`.
  const words: string[] = event.toLowerCase().match(/\w+/g) ?? [];
  if (WARNINGS_WITHOUT_SUFFIX.includes(words.join(' '))) {
    return 'warning';
  }
  return alertCategorySchema.options.find(category => category === words.at(-1)) ?? 'other';
}

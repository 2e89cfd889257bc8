/** Supplies the two features that the alert rules use and Node 20 lacks. The relay itself requires Node 24. */
const WHOLE_HOUR_OFFSET_PATTERN = /^([+-])(\d\d):00$/;

function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** `-05:00` gives `Etc/GMT+5`. */
function convertOffsetToZoneName(timeZone) {
  return timeZone?.replace(
    WHOLE_HOUR_OFFSET_PATTERN,
    (_match, sign, hours) => `Etc/GMT${sign === '-' ? '+' : '-'}${Number(hours)}`,
  );
}

if (process.versions.node.startsWith('20.')) {
  Map.groupBy = groupByKey;
  Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
    constructor(locales, options) {
      super(locales, {...options, timeZone: convertOffsetToZoneName(options?.timeZone)});
    }
  };
}

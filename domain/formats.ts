import { groupBy } from './lists';
import { matchKey, oneLine } from './text';

export const COMMON_FORMATS = [
  'Yoga',
  'Pilates',
  'Reformer',
  'Barre',
  'Dance',
  'Group fitness',
  'HIIT',
  'Cycling',
  'Strength',
  'Boxing',
  'Aqua',
  'Meditation',
];

const commonByKey = new Map(COMMON_FORMATS.map((format) => [matchKey(format), format]));

export const isCommonFormat = (text: string) => commonByKey.has(matchKey(text));

/** The pick-list's spelling where there is one, else the person's own. */
export const tidyFormat = (text: string) => commonByKey.get(matchKey(text)) ?? oneLine(text);

export const tidyFormats = (formats: readonly string[]) =>
  [...groupBy(formats.map(tidyFormat).filter(Boolean), matchKey).values()].map(([first]) => first);

/** An empty list qualifies for every format. */
export const qualifiesFor = (qualified: readonly string[], format: string) =>
  qualified.length === 0 || qualified.map(matchKey).includes(matchKey(format));

export const describeFormats = (formats: readonly string[]) => formats.join(', ') || 'All formats';

export const FORMER_MEMBER = 'Former member';

/** Drops half an emoji, as cutting a text short can leave. Firestore cannot store one. */
export const wholeCharacters = (text: string) => text.replace(/[\uD800-\uDFFF]/gu, '');

export const oneLine = (text: string) => wholeCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();

/** What two spellings share when they differ only in case or spacing. */
export const matchKey = (text: string) => text.normalize('NFKC').replace(/\s+/g, '').toLowerCase();

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const countClasses = (count: number) => plural(count, 'class', 'classes');

export const listWords = (words: readonly string[]) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');

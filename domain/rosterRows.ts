import Papa from 'papaparse';
import { oneLine } from './text';

export interface Row {
  /** Where the row starts in the text, counted from 1. */
  line: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', ','];
/** Marks that ride along with copied text. Joiners stay: they are part of some names. */
const INVISIBLE = /(?!\p{Join_Control})\p{Cf}/gu;
const MAIL_HEADER = /^(?:to|cc|bcc|from): */gim;

/** `"Doe, Jo" <jo@example.com>`, whose quotes must take in the address to be one CSV cell. */
const QUOTED_NAME = /(^|[,;\t]) ?"([^"\n]+)" *(<[^<>\n]+>)/gm;

/** A word that is an address, or was meant as one: `jo.example.com`. */
const isAddressLike = (word: string) => word.includes('@') || /\w\.(com|org|net|example)\b/i.test(word);

/** The addresses in a cell, each with the words before it: `Jo Doe <jo@example.com>`. */
export function addressesIn(cell: string, inEmailColumn = false) {
  const found: { address: string; label: string }[] = [];
  let words: string[] = [];
  for (const word of cell.match(/<[^<>]*>|[^\s<>,;]+|,/g) ?? []) {
    if (!isAddressLike(word)) {
      if (word !== 'and') words.push(word);
      continue;
    }
    const label = oneLine(words.join(' '))
      .replaceAll(' ,', ',')
      .replace(/^[\s"',•*-]+|[\s"',:-]+$/g, '');
    const address = word.replace(/^[<("']*(mailto:)?|[>)"'.]+$/gi, '');
    // In "jo doe@example.com" the space may be a slip, and the invite would go to a stranger.
    const broken = !word.startsWith('<') && (inEmailColumn ? label !== '' : /^[\p{Ll}\d._]+$/u.test(label));
    found.push(broken ? { address: `${label} ${address}`, label: '' } : { address, label });
    words = [];
  }
  return found;
}

function parse(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let line = 1;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const source = text.slice(start, meta.cursor);
      // A quote left open swallows the rows below it, so those are read again without their quotes.
      const read =
        errors.length > 0 ? parse(source.replaceAll('"', ''), delimiter) : [{ line: 1, cells: data }];
      for (const row of read)
        rows.push({ line: line + row.line - 1, cells: row.cells.map((cell) => cell.trim()) });
      line += source.split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}

const standsAlone = (cell: string) => cell.includes('@') && /^([^\s,;<>]+|[^\t;@<>]*<[^<>]+>)$/.test(cell);

/**
 * The rows of a pasted or saved table. Its delimiter is the one that sets the most addresses apart:
 * Papa Parse's own guess counts cells, which a title or a list of formats throws off.
 */
export function readRows(text: string): Row[] {
  const table = text
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(MAIL_HEADER, '')
    .replace(QUOTED_NAME, '$1"$2 $3"')
    .replace(/([,;]) "(?=[^\s,;"]|"(?:[,;]|$))/gm, '$1"');
  const readings = DELIMITERS.filter((delimiter) => delimiter === ',' || table.includes(delimiter)).map(
    (delimiter) => {
      const rows = parse(table, delimiter);
      return { rows, score: rows.flatMap(({ cells }) => cells.filter(standsAlone)).length };
    },
  );
  return readings.reduce((best, reading) => (reading.score > best.score ? reading : best)).rows;
}

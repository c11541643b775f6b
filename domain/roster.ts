import { isCommonFormat, tidyFormats } from './formats';
import { emailInput, formatsInput } from './inputs';
import { LIMITS } from './limits';
import { addressesIn, readRows, type Row } from './rosterRows';
import { matchKey, oneLine } from './text';

export interface RosterPerson {
  email: string;
  name?: string;
  formats: string[];
}

export interface RosterProblem {
  /** Null when the problem is with the whole file. */
  line: number | null;
  message: string;
}

export interface Roster {
  people: RosterPerson[];
  problems: RosterProblem[];
}

export const ROSTER_TOO_LARGE =
  'That file is over 1 MB. Keep only the name, email and formats columns, and save it again as CSV.';
const NOT_A_TABLE =
  'That file is not a CSV in UTF-8. In your spreadsheet, choose Save As and “CSV UTF-8”, or copy the cells and paste them here.';
const NO_ADDRESSES = 'No email address was found. Paste addresses, or a sheet with an email column.';

/** The positions of the cells that hold each fact. With no `email`, any cell may hold an address. */
interface Columns {
  email: number[];
  name: number[];
  formats: number[];
}

const HEADINGS = {
  email: /^(work|home|personal|primary|contact|instructor|teacher|staff)?e?mails?(add?ress(es?)?|id)?\d?$/,
  name: /^((full|display)?names?|(instructor|teacher|staff|employee|member)s?(name)?)$/,
  first: /^((first|given)(name)?|forename)$/,
  last: /^((last|family)(name)?|surname)$/,
  formats: /^((qualified|class)?(formats?|types?)|class(es)?|teaches|styles?|disciplines?|qualifications?)$/,
};

const hasAddress = ({ cells }: Row) => cells.some((cell) => cell.includes('@'));

/** Taken for a format, one of these would keep every request from the person. */
const NO_PARTICULAR_FORMAT = /^((all|any)( formats?| classes)?|everything|n\/a|\p{Pd}+)$/iu;

const splitFormats = (cell: string) =>
  NO_PARTICULAR_FORMAT.test(cell) ? [] : cell.split(/[,;/|\n]/).flatMap(splitPair);

/** "Yoga & Barre" is two formats, but "Stretch & Tone" is one. */
function splitPair(text: string) {
  const parts = text.split(/[&+]| and /i);
  return parts.every(isCommonFormat) ? parts : [text];
}

const headed = ({ cells }: Row, heading: RegExp) =>
  cells.flatMap((cell, index) => (heading.test(matchKey(cell).replace(/[^a-z\d@]/g, '')) ? [index] : []));

const positionsIn = (rows: Row[]) =>
  Array.from(
    { length: rows.reduce((most, row) => Math.max(most, row.cells.length), 0) },
    (_, index) => index,
  );

const isLoneCell = ({ cells }: Row) => cells.filter(Boolean).length === 1;

/** "Instructors" heads a column beside others. Alone on its line, it is a title. */
const isHeader = (row: Row) =>
  !hasAddress(row) &&
  (headed(row, HEADINGS.email).length > 0 || (headed(row, HEADINGS.name).length > 0 && !isLoneCell(row)));

const isTitle = (row: Row) => isLoneCell(row) && addressesIn(row.cells.join('')).length === 0;

function columnsByHeader(header: Row, rows: Row[]): Columns {
  const parts = [...headed(header, HEADINGS.first), ...headed(header, HEADINGS.last)];
  const formats = headed(header, HEADINGS.formats);
  // An unquoted "Yoga, Barre" in the last column spills past the header.
  const spill = formats.includes(header.cells.length - 1) ? positionsIn(rows).slice(header.cells.length) : [];
  return {
    email: headed(header, HEADINGS.email),
    name: parts.length > 1 ? parts : [...headed(header, HEADINGS.name).slice(0, 1), ...parts],
    formats: [...formats, ...spill],
  };
}

/** Formats are where a common one appears, and names in the first other column that holds only words. */
function columnsByContent(rows: Row[]): Columns {
  const cellsAt = (index: number) => rows.flatMap(({ cells }) => cells[index] || []);
  const positions = positionsIn(rows);
  const formats = positions.filter((index) => cellsAt(index).flatMap(splitFormats).some(isCommonFormat));
  const words = positions.filter(
    (index) => !formats.includes(index) && /^[^\d@]+$/.test(cellsAt(index).join('')),
  );
  return { email: [], name: words.slice(0, 1), formats };
}

/** The people in a row, and a message for each fault in it. */
function readRow({ cells }: Row, columns: Columns): (RosterPerson | string)[] {
  const at = (positions: number[]) => positions.flatMap((index) => cells[index] || []);
  const holders = columns.email.length > 0 ? at(columns.email).slice(0, 1) : cells;
  const addresses = holders.flatMap((cell) => addressesIn(cell, columns.email.length > 0));
  if (addresses.length === 0) return [`There is no email address in “${oneLine(cells.join(' '))}”.`];

  const formats = formatsInput.safeParse(at(columns.formats).flatMap(splitFormats));
  if (!formats.success) return formats.error.issues.map((issue) => issue.message);

  return addresses.map(({ address, label }) => {
    const email = emailInput.safeParse(address);
    if (!email.success) return `“${address}” is not a valid email address.`;
    const name = (addresses.length === 1 && oneLine(at(columns.name).join(' '))) || label;
    return { email: email.data, ...(name && { name }), formats: formats.data };
  });
}

const unreadable = (message: string): Roster => ({ people: [], problems: [{ line: null, message }] });

/** Reads a team out of a CSV file, cells pasted from a spreadsheet, or addresses pasted from a mail. */
export function readRoster(text: string): Roster {
  if (new TextEncoder().encode(text).length > LIMITS.rosterBytes) return unreadable(ROSTER_TOO_LARGE);
  if (
    text.includes('\0') ||
    text.includes('\uFFFD') ||
    /^\s*(PK\p{Cc}{2}|%PDF|\{|\[\s*\{|<(\?xml|!doctype|html)|BEGIN:VCARD)/iu.test(text)
  )
    return unreadable(NOT_A_TABLE);

  const rows = readRows(text);
  const header = rows.find(isHeader);
  if (!rows.some(hasAddress)) return unreadable(NO_ADDRESSES);

  const start = header ? rows.indexOf(header) : rows.findIndex((row) => !isTitle(row));
  const body = rows.slice(start).filter((row) => !isHeader(row));
  const columns = header ? columnsByHeader(header, body) : columnsByContent(body.filter(hasAddress));

  const people = new Map<string, RosterPerson>();
  const problems: RosterProblem[] = rows
    .slice(0, start)
    .filter(hasAddress)
    .map(({ line }) => ({ line, message: 'This line is above the header, so its address was left out.' }));
  for (const row of body) {
    for (const found of readRow(row, columns)) {
      if (typeof found === 'string') problems.push({ line: row.line, message: found });
      else people.set(found.email, merge(people.get(found.email), found));
    }
  }
  return { people: [...people.values()], problems };
}

const merge = (earlier: RosterPerson | undefined, repeat: RosterPerson): RosterPerson => ({
  ...repeat,
  ...earlier,
  formats: tidyFormats([...(earlier?.formats ?? []), ...repeat.formats]),
});

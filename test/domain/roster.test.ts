import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readRoster } from '../../domain/roster';

const clean = readFileSync(new URL('samples/roster.csv', import.meta.url), 'utf8');

const team = [
  { name: 'Zoë Marín', email: 'zoe@example.com', formats: ['Yoga', 'Barre'] },
  { name: "Ben O'Neil", email: 'ben.oneil@example.org', formats: ['Pilates'] },
  { name: 'Chen Wei', email: 'chen+subs@example.net', formats: [] },
];

const sheet = (header, row) =>
  [header, ...team.map((person) => row({ ...person, formats: person.formats.join(', ') }))].join('\n');

describe('the same people come out of', () => {
  test.each(
    Object.entries({
      'a clean file': clean,
      'a file saved by Excel': '\uFEFF' + clean.replaceAll('\n', '\r\n'),
      'decomposed accents': clean.normalize('NFD'),
      semicolons: sheet('Name;Email;Formats', (p) => `${p.name};${p.email};${p.formats}`),
      tabs: sheet('Name\tEmail\tFormats', (p) => `${p.name}\t${p.email}\t${p.formats}`),
      'a title above the header': `Team list, spring term\n\n${clean}`,
      'a title that reads like a header': `Instructors\n${clean}`,
      'no header': clean.slice(clean.indexOf('\n')),
      'a title and no header': sheet('Instructors', (p) => `${p.name}\t${p.email}\t${p.formats}`),
      'no header and another order': sheet('', (p) => `${p.formats};${p.email};${p.name}`),
      'columns in another order and case': sheet(
        'FORMATS;e-mail address;Full Name',
        (p) => `${p.formats};${p.email};${p.name}`,
      ),
      'extra columns': sheet(
        'Phone;Name;Manager email;Email;Formats;Rate',
        (p) => `555 0100;${p.name};boss@example.com;${p.email};${p.formats};45`,
      ),
      'first and last names': sheet(
        'Last name;First name;Email;Teaches',
        (p) => `${p.name.split(' ').reverse().join(';')};${p.email};${p.formats}`,
      ),
      'empty rows': clean.replaceAll('\n', '\n,,\n\n'),
      'the sheet pasted twice': clean + clean.toUpperCase(),
      'stray spaces and capitals': sheet(
        ' Name , Email , Formats ',
        (p) => ` ${p.name} ,\u00a0${p.email.toUpperCase()}\u200b , "${p.formats.toLowerCase()}"`,
      ),
      'formats without their quotes': clean.replaceAll('"', ''),
      'formats parted by semicolons': clean.replace('"Yoga, Barre"', 'Yoga; Barre'),
      'Name <address> in one column': sheet('Email\tFormats', (p) => `${p.name} <${p.email}>\t${p.formats}`),
      'formats joined by a word': clean.replace('"Yoga, Barre"', 'Yoga and Barre'),
      '"All" for no particular format': clean.replace('.net,', '.net,All'),
      'a row for each format': clean.replace('"Yoga, Barre"', 'Yoga\nZoë Marín,zoe@example.com,Barre'),
    }),
  )('%s', (_, text) => expect(readRoster(text)).toEqual({ people: team, problems: [] }));
});

describe('addresses pasted from a mail', () => {
  test.each([', ', '; ', '\n', ',\n'])('parted by %j', (gap) => {
    const text = `To: ${['"Marín, Zoë" <zoe@example.com>', 'Ben <mailto:ben@example.org>', 'chen@example.net'].join(gap)}`;
    expect(readRoster(text)).toEqual({
      people: [
        { name: 'Marín, Zoë', email: 'zoe@example.com', formats: [] },
        { name: 'Ben', email: 'ben@example.org', formats: [] },
        { email: 'chen@example.net', formats: [] },
      ],
      problems: [],
    });
  });

  test('typed in a sentence', () =>
    expect(
      readRoster('a@example.com b@example.com and c@example.com.').people.map(({ email }) => email),
    ).toEqual(['a@example.com', 'b@example.com', 'c@example.com']));
});

test('a bad row is named by its line while the good ones go through', () => {
  const { people, problems } = readRoster(
    [
      'Name,Email,Formats',
      'Ann,ann@example.com,"Yoga',
      'Barre"',
      '',
      'Bo,bo.example.com,',
      'Cy,,Yoga',
      'Di,di doe@example.com,',
      '"Ed,ed@example.com,',
      'Flo,flo@example,',
      'Gus,gus@example.com,',
    ].join('\n'),
  );
  expect(people.map(({ name }) => name)).toEqual(['Ann', 'Ed', 'Gus']);
  expect(problems).toEqual([
    { line: 5, message: '“bo.example.com” is not a valid email address.' },
    { line: 6, message: 'There is no email address in “Cy Yoga”.' },
    { line: 7, message: '“di doe@example.com” is not a valid email address.' },
    { line: 9, message: '“flo@example” is not a valid email address.' },
  ]);
});

test('a space inside an address never invites someone else', () =>
  expect(readRoster('Name,Email\nDi Doe,Di Doe@example.com')).toEqual({
    people: [],
    problems: [{ line: 2, message: '“Di Doe@example.com” is not a valid email address.' }],
  }));

test.each([
  ['a workbook', 'PK\u0003\u0004 a@example.com', /CSV UTF-8/],
  ['a PDF', '%PDF-1.7 a@example.com', /CSV UTF-8/],
  ['UTF-16', Buffer.from(clean, 'utf16le').toString(), /CSV UTF-8/],
  ['a legacy code page', Buffer.from(clean, 'latin1').toString(), /CSV UTF-8/],
  ['over 1 MB', 'é'.repeat(500_001), /over 1 MB/],
  ['no addresses', 'Name\nAnn', /No email address/],
])('%s gets a message that says what to do', (_, text, message) =>
  expect(readRoster(text)).toEqual({
    people: [],
    problems: [{ line: null, message: expect.stringMatching(message) }],
  }),
);

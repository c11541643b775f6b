// Node has a full Intl, which Hermes lacks. Without it, the entry's polyfills do all the work.
for (const name of [
  'Locale',
  'PluralRules',
  'NumberFormat',
  'DateTimeFormat',
  'supportedValuesOf',
  'ListFormat',
]) {
  delete Intl[name];
}
jest.requireActual('../../src/device/polyfills');

const { dateIn, formatStart, instantOf, isTimeZone, timeIn } = jest.requireActual('../../domain/time');
const { formatMoney, payInput } = jest.requireActual('../../domain/money');

test('the polyfill is what runs', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['America/New_York', '2027-03-13', '06:15', '2027-03-13T11:15Z'],
  ['America/New_York', '2027-03-14', '06:15', '2027-03-14T10:15Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['America/Los_Angeles', '2027-03-31', '22:30', '2027-04-01T05:30Z'],
  ['America/St_Johns', '2027-01-10', '06:15', '2027-01-10T09:45Z'],
  ['Europe/Lisbon', '2027-01-10', '06:15', '2027-01-10T06:15Z'],
  ['Europe/Kyiv', '2027-07-01', '06:15', '2027-07-01T03:15Z'],
  ['Asia/Calcutta', '2027-07-01', '06:15', '2027-07-01T00:45Z'],
  ['Asia/Kathmandu', '2027-07-01', '06:15', '2027-07-01T00:30Z'],
  ['Australia/Lord_Howe', '2027-07-01', '06:15', '2027-06-30T19:45Z'],
])('in %s, %s at %s is %s', (zone, date, time, instant) => {
  const at = Date.parse(instant);
  expect(instantOf(date, time, zone)).toBe(at);
  expect([dateIn(at, zone), timeIn(at, zone)]).toEqual([date, time]);
});

test('a time that the clock change skips does not exist, nor does a made-up zone', () => {
  expect(instantOf('2027-03-14', '02:30', 'America/New_York')).toBeNull();
  expect([isTimeZone('UTC'), isTimeZone('Mars/Olympus')]).toEqual([true, false]);
});

test('a reader abroad sees the studio’s time beside their own', () => {
  const start = { starts_at: Date.parse('2027-03-14T10:15Z'), timezone: 'America/New_York' };
  expect(formatStart(start, { timezone: 'Europe/Lisbon', hour12: false })).toBe(
    'Sun 14 Mar, 10:15 (06:15 New York time)',
  );
});

test('money keeps each currency’s decimals', () => {
  expect([formatMoney(123450, 'USD'), formatMoney(4500, 'JPY')]).toEqual(['$1,234.50', '¥4,500']);
  expect(payInput('CAD').parse('$45,50')).toBe(4550);
});

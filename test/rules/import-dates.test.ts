import { createMomentAt } from '@/domain/moment';

import { importContent, listQuestionIds, listReasons, readExample, readFirstRecord } from '../import/support';
import { parseMoment } from '../support/logbook';

function createRideLog(...dates) {
  return ['Date;km', ...dates.map((date) => `${date};10`)];
}

async function readDates(dates, answers = {}) {
  return (await importContent(createRideLog(...dates), answers)).records.map((record) => record.localDate);
}

test.each([
  '2026-03-14 16:05',
  '2026-03-14T16:05:00.000',
  '2026/3/14, 16:05',
  '2026. 3. 14. 16:05',
  '2026年3月14日 16:05',
  '14.03.2026 16:05 Uhr',
  '14.3.26 16.05',
  '14-03-2026 16:05',
  '3/14/2026, 4:05\u202FPM',
  '3/14/26 4:05 p.m.',
  'Mar 14, 2026, 4:05:00 PM',
  'Saturday, March 14th, 2026 at 4:05pm',
  '14-Mar-26 16:05',
  'Sa, 14. März 2026 um 16:05',
  '14 mars 2026 à 16h05',
  '46095.670138889',
])('%s is a time on the device’s clock', async (text) => {
  const at = new Date(parseMoment('2026-03-14 16:05').at).toISOString();
  expect(await readFirstRecord(createRideLog(text))).toMatchObject({ at, localDate: '2026-03-14', localTime: '16:05' });
});

test.each([
  ['12:10 AM', '00:10'],
  ['12:10 PM', '12:10'],
])('%s is %s', async (text, localTime) => {
  expect(await readFirstRecord(createRideLog(`2026-03-14 ${text}`))).toMatchObject({ localTime });
});

test.each(['2026-03-14T23:30:00-07:00', '2026-03-14 23:30 -0700', '3/14/2026, 11:30 PM PDT', '2026-03-14 23:30 GMT-7'])(
  '%s keeps both its instant and its written time',
  async (text) => {
    expect(await readFirstRecord(createRideLog(text))).toMatchObject({
      at: '2026-03-15T06:30:00.000Z',
      localDate: '2026-03-14',
      localTime: '23:30',
    });
  },
);

test.each(['2026-03-14T23:30:00Z', '1773531000', '1773531000000'])('%s is shown in the device’s zone', async (text) => {
  const { localDate, localTime } = createMomentAt(Date.UTC(2026, 2, 14, 23, 30));
  expect(await readFirstRecord(createRideLog(text))).toMatchObject({
    at: '2026-03-14T23:30:00.000Z',
    localDate,
    localTime,
  });
});

test.each([
  ['strava-activities.csv', '2026-02-03T18:33:00.000Z'],
  ['tessie-drives.csv', '2026-06-03T15:29:00.000Z'],
  ['openwb-ladeprotokoll.csv', '2026-08-03T11:43:40.000Z'],
])('%s starts at %s in any zone', async (name, at) => {
  expect(await readFirstRecord(readExample(name))).toMatchObject({ at });
});

test('one day above 12 settles the order of the whole file', async () => {
  expect(await readDates(['1/2/2026', '1/13/2026'], { dateOrder: 'dmy' })).toEqual(['2026-01-02', '2026-01-13']);
});

test('dates that fit both orders raise a question', async () => {
  expect(listQuestionIds(await importContent(createRideLog('1/2/2026', '3/4/2026')))).toEqual(['dateOrder']);
});

test('dates that contradict each other raise a question', async () => {
  expect(listQuestionIds(await importContent(createRideLog('13/2/2026', '2/13/2026')))).toEqual(['dateOrder']);
});

test.each([
  ['dmy', '2026-02-01'],
  ['mdy', '2026-01-02'],
])('the answer %s reads 1/2/2026 as %s', async (dateOrder, expected) => {
  expect(await readDates(['1/2/2026'], { dateOrder })).toEqual([expected]);
});

test('a date with dots is day first', async () => {
  expect(await importContent(createRideLog('01.02.2026'))).toMatchObject({
    questions: [],
    records: [{ localDate: '2026-02-01' }],
  });
});

test('midnight is kept among other times', async () => {
  expect(await readFirstRecord(createRideLog('2026-03-14 00:00', '2026-03-15 08:00'))).toMatchObject({
    localTime: '00:00',
  });
});

test.each([
  ['2026-02-30', 'invalidDate'],
  ['2026-03-14 25:00', 'invalidDate'],
  ['', 'noDate'],
  ['Total', 'total'],
  ['2031-01-01', 'futureDate'],
])('a row dated %j is skipped as %s', async (text, reason) => {
  expect(listReasons(await importContent(createRideLog('2026-03-01', text)))).toEqual([reason]);
});

test('an end time before the start time is on the next day', async () => {
  const record = await readFirstRecord(['Date,Start,End,kWh', '2026-01-08,22:19,04:19,33']);
  expect(record.durationMinutes).toBe(360);
});

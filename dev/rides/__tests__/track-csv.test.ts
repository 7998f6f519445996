import { parseTrackCsv } from '@/dev/rides/track-csv';

const HEADER = 'timestamp_ms,latitude,longitude,accuracy_m,speed_mps';
const ROW = '1780732800000,51.5,7.25,,1.5';
const FIX = {
  timestampMs: 1_780_732_800_000,
  latitude: 51.5,
  longitude: 7.25,
  accuracyM: null,
  speedMps: 1.5,
};

it.each([
  ['plain text', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['blank lines and empty rows', `\n${HEADER}\n\n${ROW}\n,,,,\n  \n`],
  ['spaces around cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
  ['a title and upper case', `Sunday ride\n${HEADER.toUpperCase()}\n${ROW}`],
  ['semicolons and decimal commas', `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ',')],
  ['other columns', 'speed_mps,longitude,latitude,timestamp_ms\n1.5,7.25,51.5,1780732800000'],
])('reads %s', (_, text) => {
  expect(parseTrackCsv(text)).toEqual([FIX]);
});

it.each([
  ['', 'no header line with the columns timestamp_ms, latitude, longitude'],
  ['timestamp_ms,lat,longitude', 'line 1: the header lacks latitude'],
  [`${HEADER}\n\n1780732800000,north,7,,`, 'line 3: latitude is "north", expected a number'],
  [`${HEADER}\n1780732800,51,7,,\n1780732805,51,7,,`, 'rises by 5.0 a row, expected milliseconds'],
])('names the fault in %j', (text, message) => {
  expect(() => parseTrackCsv(text)).toThrow(message);
});

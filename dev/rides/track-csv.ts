import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { LocationFix } from '@/domain/location-fix';

const REQUIRED_COLUMNS = ['timestamp_ms', 'latitude', 'longitude'];
const DELIMITERS = [',', ';', '\t'];
const HEADER_PATTERN = /(^|[,;\t])[\s"]*timestamp_ms[\s"]*([,;\t]|$)/i;
const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_PATTERN = /^(|-|n\/?a|nan|null|none)$/i;

/** No receiver logs this fast, so such timestamps are seconds. */
const MIN_MEAN_INTERVAL_MS = 90;

const numberSchema = z
  .string('expected a number')
  .regex(NUMBER_PATTERN, 'expected a number')
  .transform((cell) => Number(cell.replace(',', '.')));

const optionalNumberSchema = z.preprocess(
  (cell) => (UNKNOWN_PATTERN.test(String(cell ?? '')) ? null : cell),
  numberSchema.nullable(),
);

const rowSchema = z.object({
  timestamp_ms: numberSchema,
  latitude: numberSchema.refine((degrees) => Math.abs(degrees) <= 90, 'expected -90 to 90'),
  longitude: numberSchema.refine((degrees) => Math.abs(degrees) <= 180, 'expected -180 to 180'),
  accuracy_m: optionalNumberSchema,
  speed_mps: optionalNumberSchema,
});

/** Parses a GPS log. Throws an error that names the line, the column and the value. */
export function parseTrackCsv(text: string): LocationFix[] {
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => HEADER_PATTERN.test(line));
  const header = lines[headerIndex];
  if (header === undefined) {
    throw new Error(`no header line with the columns ${REQUIRED_COLUMNS.join(', ')}`);
  }
  // Blanking the lines above the header keeps the line numbers.
  const table = '\n'.repeat(headerIndex) + lines.slice(headerIndex).join('\n');
  const fixes = parse<LocationFix, Record<string, string>>(table, {
    comment: '#',
    comment_no_infix: true,
    delimiter: DELIMITERS.find((delimiter) => header.includes(delimiter)),
    relax_column_count_less: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    columns: (names: string[]) => parseHeader(names, headerIndex + 1),
    on_record: (row, { lines: lineNumber }) => parseRow(row, lineNumber),
  });
  assertMilliseconds(fixes);
  return fixes;
}

function assertMilliseconds(fixes: LocationFix[]): void {
  const timestamps = [...new Set(fixes.map((fix) => fix.timestampMs))];
  timestamps.sort((first, second) => first - second);
  const meanInterval = ((timestamps.at(-1) ?? 0) - (timestamps[0] ?? 0)) / (timestamps.length - 1);
  if (timestamps.length > 1 && meanInterval < MIN_MEAN_INTERVAL_MS) {
    throw new Error(
      `timestamp_ms rises by ${meanInterval.toFixed(1)} a row, expected milliseconds`,
    );
  }
}

function parseHeader(names: string[], lineNumber: number): string[] {
  const columns = names.map((name) => name.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length === 0) return columns;
  throw new Error(`line ${lineNumber}: the header lacks ${missingColumns.join(', ')}`);
}

function parseRow(row: Record<string, string>, lineNumber: number): LocationFix {
  const result = rowSchema.safeParse(row);
  if (!result.success) {
    const [issue] = result.error.issues;
    const column = String(issue?.path[0]);
    throw new Error(`line ${lineNumber}: ${column} is "${row[column] ?? ''}", ${issue?.message}`);
  }
  const { timestamp_ms, latitude, longitude, accuracy_m, speed_mps } = result.data;
  return {
    timestampMs: timestamp_ms,
    latitude,
    longitude,
    accuracyM: accuracy_m,
    speedMps: speed_mps,
  };
}

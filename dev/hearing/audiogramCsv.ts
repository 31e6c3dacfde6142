import { parseThreshold } from '@/lib/hearing/parseThreshold';
import {
  EARS,
  TEST_FREQUENCIES_HZ,
  THRESHOLD_RANGE,
  type Ear,
  type Threshold,
} from '@/lib/hearing/schema';

export interface Listener {
  id: string;
  thresholds: Threshold[];
}

class CsvError extends Error {
  constructor(lineNumber: number, problem: string) {
    super(`line ${lineNumber}: ${problem}`);
  }
}

interface CsvLine {
  lineNumber: number;
  fields: string[];
}

const REQUIRED_COLUMNS = ['id', 'ear', ...TEST_FREQUENCIES_HZ.map((hz) => `hz${hz}`)];
/** A comma that is followed by an even number of quotes is outside a quoted field. */
const SEPARATOR_PATTERN = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;

function unquoteField(field: string): string {
  const quotedText = /^"(.*)"$/.exec(field)?.[1];
  return quotedText === undefined ? field : quotedText.replaceAll('""', '"').trim();
}

function splitLines(csv: string): CsvLine[] {
  return csv
    .replace(/^\uFEFF/, '')
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({
      lineNumber: index + 1,
      fields: line.split(SEPARATOR_PATTERN).map((field) => unquoteField(field.trim())),
    }))
    .filter(({ fields }) => fields.some((field) => field !== ''));
}

function parseHeader({ lineNumber, fields }: CsvLine): string[] {
  const columns = fields.map((field) => field.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new CsvError(lineNumber, `the header lacks ${missingColumns.join(', ')}`);
  }
  return columns;
}

function parseRow({ lineNumber, fields }: CsvLine, columns: string[]): Listener & { ear: Ear } {
  if (fields.length !== columns.length) {
    throw new CsvError(lineNumber, `expected ${columns.length} fields, found ${fields.length}`);
  }
  const getField = (column: string): string => fields[columns.indexOf(column)] ?? '';

  const id = getField('id');
  if (id === '') throw new CsvError(lineNumber, 'id is empty');
  const ear = EARS.find((candidate) => candidate === getField('ear').toLowerCase());
  if (!ear) throw new CsvError(lineNumber, `ear is "${getField('ear')}", expected left or right`);

  const thresholds = TEST_FREQUENCIES_HZ.flatMap((hz) => {
    const text = getField(`hz${hz}`);
    const parsed = parseThreshold(text);
    if ('problem' in parsed) {
      const expected = `${THRESHOLD_RANGE.min} to ${THRESHOLD_RANGE.max}, NR or an empty field`;
      throw new CsvError(lineNumber, `hz${hz} is "${text}", expected ${expected}`);
    }
    return parsed.dbHL === null ? [] : [{ ear, hz, dbHL: parsed.dbHL }];
  });
  return { id, ear, thresholds };
}

/** Returns the listeners in the order of their first rows. Throws `CsvError` for invalid content. */
export function parseAudiogramCsv(csv: string): Listener[] {
  const [header, ...rows] = splitLines(csv);
  if (!header) throw new CsvError(1, `expected the header ${REQUIRED_COLUMNS.join(',')}`);
  const columns = parseHeader(header);
  if (rows.length === 0) throw new CsvError(header.lineNumber, 'no rows follow the header');

  const thresholdsById = new Map<string, Threshold[]>();
  const seenRowKeys = new Set<string>();
  for (const row of rows) {
    const { id, ear, thresholds } = parseRow(row, columns);
    const rowKey = `${ear}:${id}`;
    if (seenRowKeys.has(rowKey)) {
      throw new CsvError(row.lineNumber, `id "${id}" has a second row for the ${ear} ear`);
    }
    seenRowKeys.add(rowKey);
    thresholdsById.set(id, [...(thresholdsById.get(id) ?? []), ...thresholds]);
  }
  return [...thresholdsById].map(([id, thresholds]) => ({ id, thresholds }));
}

import { z } from 'zod';
import { settingsSchema, type Settings } from '@/lib/settings/schema';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './backupFile';
import { findInconsistency } from './findInconsistency';
import { convertIssue, getValueAt, refuseValue } from './invalidValue';
import type { Refusal } from './refusal';

export interface ParsedBackup {
  settings: Settings;
  /** Epoch milliseconds, or null when the file gives no readable time. */
  exportedAt: number | null;
}

export type ParseResult = { backup: ParsedBackup } | { refusal: Refusal };

const markerSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ formatVersion: z.number().gt(BACKUP_FORMAT_VERSION) });
const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  // The time is only shown, so no file is refused for it.
  exportedAt: z.string().transform(Date.parse).pipe(z.int()).nullable().catch(null),
  settings: settingsSchema,
});

/** Parsing the whole file collects every issue, which takes gigabytes for 5 MB of invalid records. */
function findFirstRecordIssue(file: unknown): z.core.$ZodIssue | undefined {
  for (const [field, schema] of Object.entries(settingsSchema.shape)) {
    const records = getValueAt(file, ['settings', field]);
    if (!(schema instanceof z.ZodArray) || !Array.isArray(records)) continue;
    for (const [index, record] of records.entries()) {
      const issue = schema.element.safeParse(record).error?.issues[0];
      if (issue) return { ...issue, path: ['settings', field, index, ...issue.path] };
    }
  }
  return undefined;
}

function validateBackup(file: unknown): ParseResult {
  if (!markerSchema.safeParse(file).success) return { refusal: { cause: 'foreign' } };
  if (newerVersionSchema.safeParse(file).success) return { refusal: { cause: 'newerFormat' } };

  const recordIssue = findFirstRecordIssue(file);
  if (recordIssue) return { refusal: refuseValue(file, convertIssue(file, recordIssue)) };

  const result = backupSchema.safeParse(file);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { refusal: issue ? refuseValue(file, convertIssue(file, issue)) : { cause: 'foreign' } };
  }
  const { settings, exportedAt } = result.data;
  const inconsistency = findInconsistency(settings);
  if (inconsistency) return { refusal: refuseValue(file, inconsistency) };

  settings.quietHours.sort((left, right) => left.weekday - right.weekday);
  return { backup: { settings, exportedAt } };
}

export function parseBackup(fileText: string): ParseResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { refusal: { cause: 'empty' } };
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    const resemblesBackup = text.startsWith('{') || text.includes(BACKUP_FORMAT);
    return { refusal: { cause: resemblesBackup ? 'malformed' : 'foreign' } };
  }
  return validateBackup(file);
}

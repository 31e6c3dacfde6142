import type { z } from 'zod';
import {
  VALUE_TYPES,
  type InvalidValue,
  type InvalidValueRefusal,
  type RecordName,
  type ValuePath,
  type ValueProblem,
} from './refusal';

const MAX_QUOTED_LENGTH = 48;

const SIZED_TYPES = ['string', 'array'] as const;
const LIMIT_PROBLEMS = {
  too_small: { string: 'tooShort', array: 'tooFew', number: 'belowMinimum' },
  too_big: { string: 'tooLong', array: 'tooMany', number: 'aboveMaximum' },
} as const;

/** What a failed pattern or refinement of the settings schema means, by field. */
const FIELD_PROBLEMS: Record<PropertyKey, ValueProblem | undefined> = {
  start: { type: 'invalidTime' },
  end: { type: 'invalidTime' },
  frequencyHz: { type: 'wrongFrequency' },
  keywords: { type: 'tooManyKeywords' },
};

export function getValueAt(root: unknown, path: ValuePath): unknown {
  return path.reduce<unknown>(
    (value, key) =>
      typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined,
    root,
  );
}

function classifyIssue(issue: z.core.$ZodIssue): ValueProblem {
  switch (issue.code) {
    case 'invalid_type': {
      const expected = VALUE_TYPES.find((type) => type === issue.expected);
      return expected ? { type: 'wrongType', expected } : { type: 'invalid' };
    }
    case 'invalid_value':
      return { type: 'notAllowed', options: issue.values.map(String).join(', ') };
    case 'too_small':
    case 'too_big': {
      const origin = SIZED_TYPES.find((type) => type === issue.origin) ?? 'number';
      const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
      return { type: LIMIT_PROBLEMS[issue.code][origin], limit };
    }
    default:
      return FIELD_PROBLEMS[issue.path.at(-1) ?? ''] ?? { type: 'invalid' };
  }
}

export function convertIssue(file: unknown, issue: z.core.$ZodIssue): InvalidValue {
  const isMissing = getValueAt(file, issue.path) === undefined;
  return { path: issue.path, problem: isMissing ? { type: 'missing' } : classifyIssue(issue) };
}

function findAppLabel(file: unknown, appRuleId: unknown): unknown {
  const appRules = getValueAt(file, ['settings', 'appRules']);
  if (!Array.isArray(appRules)) return undefined;
  const appRule: unknown = appRules.find((rule) => getValueAt(rule, ['id']) === appRuleId);
  return getValueAt(appRule, ['label']);
}

function findRecordName(file: unknown, path: ValuePath): RecordName | null {
  const getField = (field: string): unknown => getValueAt(file, [...path.slice(0, 3), field]);
  const createName = (kind: RecordName['kind'], name: unknown): RecordName | null =>
    typeof name === 'string' && name.trim() !== '' ? { kind, name: shortenText(name) } : null;

  switch (path[1]) {
    case 'appRules':
      return createName('app', getField('label'));
    case 'routingRules':
      return createName('app', findAppLabel(file, getField('appRuleId')));
    case 'blinkPatterns':
      return createName('blinkPattern', getField('name'));
    case 'vibrationPatterns':
      return createName('vibrationPattern', getField('name'));
    case 'contexts':
      return createName('context', getField('name'));
    default:
      return null;
  }
}

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function formatValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return shortenText(JSON.stringify(value) ?? '');
  return Array.isArray(value) ? '[…]' : '{…}';
}

function formatPath(path: ValuePath): string {
  const steps = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return steps.join('').slice(1);
}

/** `file` is the parsed JSON, which need not have the expected shape. */
export function refuseValue(file: unknown, { path, problem }: InvalidValue): InvalidValueRefusal {
  return {
    cause: 'invalidValue',
    problem,
    location: formatPath(path),
    value: formatValue(getValueAt(file, path)),
    record: findRecordName(file, path),
  };
}

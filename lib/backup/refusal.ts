/** Property names and array indexes, from the root of the file. */
export type ValuePath = readonly PropertyKey[];

export const VALUE_TYPES = ['boolean', 'int', 'number', 'string', 'array', 'object'] as const;

export type ValueProblem =
  | { type: 'missing' }
  | { type: 'wrongType'; expected: (typeof VALUE_TYPES)[number] }
  | { type: 'notAllowed'; options: string }
  | { type: 'belowMinimum' | 'aboveMaximum'; limit: number }
  | { type: 'tooShort' | 'tooLong' | 'tooFew' | 'tooMany'; limit: number }
  | { type: 'invalid' | 'invalidTime' | 'wrongFrequency' | 'tooManyKeywords' }
  | { type: 'duplicate' | 'danglingReference' }
  | { type: 'noDefaultContext' | 'wrongDefaultFlag' | 'noDefaultRoutingRule' };

export interface InvalidValue {
  path: ValuePath;
  problem: ValueProblem;
}

/** The record that holds an invalid value, by the name that the user knows it by. */
export interface RecordName {
  kind: 'app' | 'blinkPattern' | 'vibrationPattern' | 'context';
  name: string;
}

export interface InvalidValueRefusal {
  cause: 'invalidValue';
  problem: ValueProblem;
  /** Such as `settings.appRules[2].cooldownMs`. */
  location: string;
  /** The value as JSON, shortened. */
  value: string;
  record: RecordName | null;
}

/** Why a file cannot be imported. */
export type Refusal =
  | { cause: 'unreadable' | 'tooLarge' | 'empty' | 'malformed' | 'foreign' | 'newerFormat' }
  | InvalidValueRefusal;

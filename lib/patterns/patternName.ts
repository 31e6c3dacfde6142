import { MAX_NAME_LENGTH } from '@/lib/settings/fieldSchemas';

type NameProblem = 'blank' | 'tooLong' | 'duplicate';

export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

export function findNameProblem(input: string, otherNames: string[]): NameProblem | null {
  const name = normalizeName(input);
  if (name === '') return 'blank';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  const isDuplicate = otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'duplicate' : null;
}

/** `baseName` if it is free. Otherwise it gets the first free number: "Heartbeat 2". */
export function createUniqueName(baseName: string, otherNames: string[]): string {
  const stem = baseName.replace(/ \d+$/, '');
  let name = baseName;
  for (let number = 2; findNameProblem(name, otherNames) !== null; number++) {
    const suffix = ` ${number}`;
    name = stem.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return name;
}

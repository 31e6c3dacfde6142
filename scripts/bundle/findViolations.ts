const BYTECODE_LIMIT_BYTES = 6_500_000;
const FORBIDDEN_DIRECTORIES = ['/dev/', '/tests/'];

export interface BundleSummary {
  bytecodeBytes: number;
  /** The source map's paths. Each starts with a slash, which stands for the project root. */
  sourcePaths: string[];
}

export function findViolations({ bytecodeBytes, sourcePaths }: BundleSummary): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_DIRECTORIES.some((prefix) => sourcePath.startsWith(prefix)))
    .map((sourcePath) => `The bundle contains the development file ${sourcePath}.`);
  // Without this, a change of the source map's path format would pass every bundle.
  if (!sourcePaths.includes('/index.ts')) {
    violations.push('The source map does not list /index.ts, so its paths cannot be checked.');
  }
  if (bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    violations.push(
      `The bytecode has ${bytecodeBytes} bytes and must stay under ${BYTECODE_LIMIT_BYTES}.`,
    );
  }
  return violations;
}

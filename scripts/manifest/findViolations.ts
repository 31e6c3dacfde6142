import { ALLOWED_EXPORTED_COMPONENTS, ALLOWED_PERMISSIONS } from './allowlist';
import type { Declaration } from './readManifest';

const TELEMETRY_COMPONENT_PATTERN = /firebase|datatransport/i;

function describeViolation({ kind, name, isExported }: Declaration): string | null {
  if (kind === 'permission') {
    return name in ALLOWED_PERMISSIONS ? null : `Permission ${name} is not on the allowlist.`;
  }
  if (TELEMETRY_COMPONENT_PATTERN.test(name)) {
    return `Component ${name} belongs to a push or telemetry library.`;
  }
  if (isExported && !(name in ALLOWED_EXPORTED_COMPONENTS)) {
    return `Component ${name} is exported and is not on the allowlist.`;
  }
  return null;
}

/** `declarations` are those of a merged release manifest. */
export function findViolations(declarations: Declaration[]): string[] {
  return declarations.map(describeViolation).filter((violation) => violation !== null);
}

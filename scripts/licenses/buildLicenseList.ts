import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listShippedPackages, type InstalledPackage } from './listShippedPackages';

/** Each license's terms appear once, and not once per package, to keep the bundle small. */
interface LicenseGroup {
  license: string;
  terms: string;
  packages: { name: string; copyright: string }[];
}

const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d|[A-Z][a-z]+ [A-Z]).*|Copyright © .*)$/gm;

function readLicenseText({ directory }: InstalledPackage, isFontLicense: boolean): string {
  const pattern = isFontLicense ? /^LICENSE_FONT/ : /^licen[cs]e(\.|$)/i;
  const fileName = readdirSync(directory).find((name) => pattern.test(name));
  return fileName ? readFileSync(join(directory, fileName), 'utf8').replaceAll('\r', '') : '';
}

function extractCopyright(text: string): string {
  return (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
}

/** Joins the lines of each paragraph, so that the text wraps to the screen's width. */
function extractTerms(text: string): string {
  return text
    .replace(COPYRIGHT_LINE, '')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

/** The license with the most packages comes first. */
export function buildLicenseList(projectDirectory: string): LicenseGroup[] {
  const groups = new Map<string, LicenseGroup>();
  for (const installedPackage of listShippedPackages(projectDirectory)) {
    // A font package declares the license of its code, and then that of its font.
    for (const [index, license] of installedPackage.license.split(' AND ').entries()) {
      const text = readLicenseText(installedPackage, index > 0);
      const group = groups.get(license) ?? { license, terms: '', packages: [] };
      group.terms ||= extractTerms(text);
      group.packages.push({ name: installedPackage.name, copyright: extractCopyright(text) });
      groups.set(license, group);
    }
  }
  return [...groups.values()].sort((left, right) => right.packages.length - left.packages.length);
}

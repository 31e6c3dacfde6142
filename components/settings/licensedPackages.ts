import licenseGroups from './licenses.json';

export interface LicensedPackage {
  name: string;
  copyright: string;
  license: string;
  /** Undefined for the Android SDK License, whose terms Google hosts. */
  terms?: string;
}

const ANDROID_PROJECT = 'Copyright The Android Open Source Project';
const GOOGLE = 'Copyright Google LLC';
const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Gradle resolves these, so `npm run licenses` cannot list them. */
const ANDROID_LIBRARIES: LicensedPackage[] = [
  { name: 'AndroidX', copyright: ANDROID_PROJECT, license: 'Apache-2.0' },
  { name: 'Firebase Cloud Messaging', copyright: GOOGLE, license: 'Apache-2.0' },
  { name: 'Fresco', copyright: META, license: 'MIT' },
  { name: 'Google Play Billing Library', copyright: GOOGLE, license: 'Android SDK License' },
  { name: 'Hermes', copyright: META, license: 'MIT' },
  {
    name: 'Kotlin and kotlinx.coroutines',
    copyright: 'Copyright JetBrains s.r.o.',
    license: 'Apache-2.0',
  },
  { name: 'Material Components for Android', copyright: ANDROID_PROJECT, license: 'Apache-2.0' },
  { name: 'OkHttp and Okio', copyright: 'Copyright Square, Inc.', license: 'Apache-2.0' },
  { name: 'ShortcutBadger', copyright: 'Copyright Leo Lin', license: 'Apache-2.0' },
  { name: 'SoLoader and fbjni', copyright: META, license: 'Apache-2.0' },
];

/** The Android libraries, then the npm packages, each in alphabetical order. */
export function listLicensedPackages(): LicensedPackage[] {
  const androidLibraries = ANDROID_LIBRARIES.map((library) => ({
    ...library,
    terms: licenseGroups.find(({ license }) => license === library.license)?.terms,
  }));
  const npmPackages = licenseGroups
    .flatMap(({ packages, ...license }) => packages.map((entry) => ({ ...entry, ...license })))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
  return [...androidLibraries, ...npmPackages];
}

/** The package name of the one rule that covers every package that shows phone calls. */
export const PHONE_CALLS_PACKAGE = 'phone-calls';

/** Several makers show incoming and missed calls from packages that have no launcher entry. */
const CALL_PACKAGES = [
  'com.google.android.dialer',
  'com.android.dialer',
  'com.samsung.android.dialer',
  'com.samsung.android.incallui',
  'com.android.incallui',
  'com.android.contacts',
  'com.android.server.telecom',
  'com.android.phone',
];

export function listCallPackages(defaultDialerPackage: string | null): string[] {
  return defaultDialerPackage === null || CALL_PACKAGES.includes(defaultDialerPackage)
    ? CALL_PACKAGES
    : [defaultDialerPackage, ...CALL_PACKAGES];
}

/** The package name under which an installed app's rule is stored. */
export function getRulePackage(packageName: string, defaultDialerPackage: string | null): string {
  return listCallPackages(defaultDialerPackage).includes(packageName)
    ? PHONE_CALLS_PACKAGE
    : packageName;
}

/** The installed package that stands for a rule when Beckon opens the app or its settings. */
export function getInstalledPackage(
  rulePackage: string,
  defaultDialerPackage: string | null,
): string | null {
  return rulePackage === PHONE_CALLS_PACKAGE ? defaultDialerPackage : rulePackage;
}

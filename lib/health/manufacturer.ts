/** The makers that limit background apps beyond what Android does. */
export type RestrictiveManufacturer = 'samsung' | 'xiaomi' | 'huawei' | 'oppo' | 'vivo';

const MANUFACTURERS_BY_BRAND = new Map<string, RestrictiveManufacturer>([
  ['samsung', 'samsung'],
  ['xiaomi', 'xiaomi'],
  ['redmi', 'xiaomi'],
  ['poco', 'xiaomi'],
  ['huawei', 'huawei'],
  ['honor', 'huawei'],
  ['oneplus', 'oppo'],
  ['oppo', 'oppo'],
  ['realme', 'oppo'],
  ['vivo', 'vivo'],
  ['iqoo', 'vivo'],
]);

/** `buildManufacturer` is `Build.MANUFACTURER`, whose letter case differs between makers. */
export function findRestrictiveManufacturer(
  buildManufacturer: string,
): RestrictiveManufacturer | null {
  return MANUFACTURERS_BY_BRAND.get(buildManufacturer.trim().toLowerCase()) ?? null;
}

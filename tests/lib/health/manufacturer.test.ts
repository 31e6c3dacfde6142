import { findRestrictiveManufacturer } from '@/lib/health/manufacturer';

test.each([
  ['samsung', 'samsung'],
  ['Xiaomi', 'xiaomi'],
  ['HUAWEI', 'huawei'],
  ['OnePlus', 'oppo'],
  ['OPPO', 'oppo'],
  ['vivo', 'vivo'],
  ['Google', null],
])('maps the manufacturer %s to %s', (buildManufacturer, expected) => {
  expect(findRestrictiveManufacturer(buildManufacturer)).toBe(expected);
});

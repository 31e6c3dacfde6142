import { sortByLabel } from '@/lib/format/sortByLabel';
import { formatList, formatQuantity } from '@/lib/format/text';
import { createI18n } from '@/locales/createI18n';

const { t } = createI18n();

test.each([
  [[], ''],
  [['Mail'], 'Mail'],
  [['Mail', 'Chat'], 'Mail and Chat'],
  [['Mail', 'Chat', 'Bank'], 'Mail, Chat and Bank'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(t, items)).toBe(expected);
});

test.each([
  ['ms', '80 ms'],
  ['%', '80%'],
  ['', '80'],
])('formats a quantity in unit "%s" as "%s"', (unit, expected) => {
  expect(formatQuantity(80, unit)).toBe(expected);
});

test('sorts labels without regard to case or accents', () => {
  const items = [{ label: 'Zoo' }, { label: 'École' }, { label: 'bank' }];

  expect(sortByLabel(items).map(({ label }) => label)).toEqual(['bank', 'École', 'Zoo']);
});

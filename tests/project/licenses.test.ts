import committedList from '@/components/settings/licenses.json';
import { buildLicenseList } from '@/scripts/licenses/buildLicenseList';

test('the committed license list matches the installed packages (run `npm run licenses`)', () => {
  expect(committedList).toEqual(buildLicenseList(process.cwd()));
});

test('every license in the list has its terms', () => {
  expect(committedList.filter(({ terms }) => terms === '')).toEqual([]);
});

import { writeFileSync } from 'node:fs';
import { buildLicenseList } from './buildLicenseList';

const LICENSE_LIST_PATH = 'components/settings/licenses.json';

writeFileSync(LICENSE_LIST_PATH, JSON.stringify(buildLicenseList(process.cwd()), null, 2));

/** Writes the open-source notices for the packages that the release bundles contain. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportBundles, PROJECT_ROOT } from './bundles/exportBundles';
import { createNotices, NOTICES_PATH } from './bundles/notices';

const sourcePaths = exportBundles().flatMap((bundle) => bundle.sourcePaths);
const notices = createNotices(PROJECT_ROOT, sourcePaths);
writeFileSync(path.join(PROJECT_ROOT, NOTICES_PATH), `${JSON.stringify(notices, null, 2)}\n`);
console.log(`${NOTICES_PATH}: ${notices.packages.length} packages`);

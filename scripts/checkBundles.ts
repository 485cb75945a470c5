/** Fails unless the Android and iOS release bundles export and contain no development code. */
import { findDevelopmentSources } from './bundles/bundleContents';
import { exportBundles } from './bundles/exportBundles';

for (const { platform, sizeBytes, sourcePaths } of exportBundles()) {
  console.log(`${platform}: ${sourcePaths.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB`);
  for (const sourcePath of findDevelopmentSources(sourcePaths)) {
    console.error(`The ${platform} release bundle contains ${sourcePath}.`);
    process.exitCode = 1;
  }
}

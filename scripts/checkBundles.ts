/** Builds the phone bundles, and fails if one holds development code or an unused font. */
import { findBundleProblems } from './bundleCheck/findBundleProblems';
import { exportPhoneBundles } from './support/phoneBundles';

async function main(): Promise<void> {
  for (const bundle of await exportPhoneBundles()) {
    const { platform, modulePaths, assets } = bundle;
    console.log(
      `The ${platform} bundle has ${modulePaths.length} modules and ${assets.length} assets.`,
    );
    for (const problem of findBundleProblems(bundle)) {
      console.error(`The ${platform} bundle ${problem}.`);
      process.exitCode = 1;
    }
  }
}

void main();

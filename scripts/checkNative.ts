// Checks as much of the phone builds as can be checked without Xcode or the Android SDK.
import { checkBundles } from './native/bundles';
import { checkProjects } from './native/projects';

const CHECKS = { projects: checkProjects, bundles: checkBundles };

const run = async (only?: string): Promise<void> => {
  const chosen = Object.entries(CHECKS).filter(([name]) => !only || name === only);
  if (chosen.length === 0) throw new Error(`Name one of: ${Object.keys(CHECKS).join(', ')}`);
  for (const [name, check] of chosen) {
    await check();
    console.log(`The ${name} are in order.`);
  }
};

void run(process.argv[2]);

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo } from './expo';

const OUTPUT = 'build/bundles';

/** The folders of which a platform's bundle may hold nothing. */
const FOREIGN = {
  ios: /^\/?(dev|test|bench|platform\/browser)\//,
  android: /^\/?(dev|test|bench|platform\/browser)\//,
  web: /^\/?(dev|test|bench|platform\/phone)\//,
};

const sourcesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);

export const checkBundles = (): void => {
  for (const [platform, foreign] of Object.entries(FOREIGN)) {
    const folder = join(OUTPUT, platform);
    const flags = ['--platform', platform, '--output-dir', folder, '--source-maps'];
    // Hermes' compiler is not built for every processor, and minifying would prove nothing more.
    expo(
      ['export', ...flags, ...(platform === 'web' ? [] : ['--no-bytecode', '--no-minify'])],
      '.',
    );

    const sources = sourcesIn(folder);
    assert.ok(
      sources.some((source) => /^\/?App\.tsx$/.test(source)),
      `The ${platform} bundle's source map does not list the app`,
    );
    const strays = sources.filter((source) => foreign.test(source));
    assert.equal(strays.length, 0, `The ${platform} bundle holds ${strays.join(', ')}`);
  }
};

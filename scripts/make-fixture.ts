// Keeps what this release stores, so that later releases can prove that they open it. Run it once, at a release.
import { readFileSync } from 'node:fs';

import { makeFixture } from '../apps/server/test/support/stored-data';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = `apps/server/test/fixtures/${version}`;
await makeFixture(folder);
console.log(`Wrote ${folder}`);

import { test } from 'vitest';

import { makeFixture, openFixture } from '../support/stored-data';
import { DRILL_TIMEOUT, newFolder } from './support/processes';

test('a fixture made from today’s code opens again', { timeout: DRILL_TIMEOUT }, async () => {
  const folder = newFolder();
  await makeFixture(folder);
  await openFixture(folder, 'data folder');
});

import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const FOLDERS = ['test/functions', 'test/rules'];

const isBatch = name => name.endsWith('.batch.ts');

/**
 * Runs a share of the emulator's test files as one. Jest loads the Firestore
 * SDKs anew for each file, and they take longer than a file lasts to warm up.
 */
export function describeBatch(ownPath) {
  const batches = readdirSync(__dirname)
    .filter(isBatch)
    .map(name => join(__dirname, name));
  const files = FOLDERS.flatMap(folder =>
    readdirSync(folder, {recursive: true})
      .filter(name => /\.test\.tsx?$/.test(name))
      .sort()
      .map(name => join(folder, name)),
  ).filter((_, at) => batches[at % batches.length] === ownPath);

  describe.each(files)('%s', file => {
    require(join('../..', file));
  });
}

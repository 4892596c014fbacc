import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, rmSync} from 'node:fs';
import {startStack} from '../../dev/stack';
import {onExit, runCommand} from '../../dev/stack/lifetime';
import {findChromium} from '../../dev/stack/prerequisites';
import {ports} from '../support/environment';
import {ALBUM, uncapturedRoutes, writeContactSheet} from './album';

/** Playwright's own arguments: `npm run screens -- therapist`. */
const filter = process.argv.slice(2);

runCommand(async () => {
  findChromium();
  rmSync(ALBUM, {recursive: true, force: true});
  mkdirSync(ALBUM, {recursive: true});
  await startStack(ports, {preview: 'built'});

  const tours = spawn(
    'node_modules/.bin/playwright',
    ['test', '--config=test/screens', ...filter],
    {stdio: 'inherit'},
  );
  onExit(() => tours.kill('SIGINT'));
  const [code] = await once(tours, 'exit');

  console.log(`${writeContactSheet()} states: open ${ALBUM}/index.html`);
  const missed = filter.length === 0 ? uncapturedRoutes() : [];
  if (missed.length > 0) {
    console.error(`No tour captures ${missed.join(', ')}.`);
  }
  return code === 0 && missed.length === 0 ? 0 : 1;
});

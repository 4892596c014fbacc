import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';
import {startStack} from '../dev/stack';
import {onExit, runCommand} from '../dev/stack/lifetime';
import {findChromium} from '../dev/stack/prerequisites';
import {ports} from './support/environment';

const {values, positionals: paths} = parseArgs({
  allowPositionals: true,
  options: {serve: {type: 'boolean'}},
});
const browserPaths = paths.filter(path => path.includes('e2e'));
const nodePaths = paths.filter(path => !path.includes('e2e'));
const inBrowser = paths.length === 0 || browserPaths.length > 0;
const inNode = paths.length === 0 || nodePaths.length > 0;

// Taken before the preview's build sets NODE_ENV to production.
const env = {...process.env};

async function passes(tool, args) {
  const child = spawn(`node_modules/.bin/${tool}`, args, {
    env,
    stdio: 'inherit',
  });
  onExit(() => child.kill('SIGINT'));
  const [code] = await once(child, 'exit');
  return code === 0;
}

runCommand(async () => {
  if (inBrowser) {
    findChromium();
  }
  if (values.serve) {
    await startStack(ports, {preview: 'live'});
    console.log(
      `Serving on port ${ports.preview}: run npx jest or npx playwright test beside this.`,
    );
    return;
  }
  await startStack(ports, {preview: inBrowser ? 'built' : 'none'});

  const results = [];
  if (inNode) {
    results.push(await passes('jest', ['--maxWorkers=3', ...nodePaths]));
  }
  for (const project of inBrowser ? ['together', 'alone'] : []) {
    const filter =
      paths.length > 0 ? ['--pass-with-no-tests', ...browserPaths] : [];
    results.push(
      await passes('playwright', ['test', `--project=${project}`, ...filter]),
    );
  }
  return results.every(Boolean) ? 0 : 1;
});

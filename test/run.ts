import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {text} from 'node:stream/consumers';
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
const hasSpareCores = availableParallelism() > 2;

// Taken before the preview's build sets NODE_ENV to production.
const env = {...process.env};

// The Firestore emulator lives for minutes, and would spend half of its time on Java's optimising compiler.
process.env.JAVA_TOOL_OPTIONS ??=
  '-XX:TieredStopAtLevel=1 -XX:ReservedCodeCacheSize=240m -XX:+UseParallelGC';

/** With `after`, its output waits for that other run to end, so that the two do not mix. */
async function passes(tool, args, after?) {
  const child = spawn(
    process.execPath,
    // Workers inherit it, and collect their garbage less often.
    [
      '--min-semi-space-size=32',
      '--max-semi-space-size=64',
      `node_modules/.bin/${tool}`,
      ...args,
    ],
    {env, stdio: ['inherit', after ? 'pipe' : 'inherit', 'inherit']},
  );
  onExit(() => child.kill('SIGINT'));
  const [[code], output] = await Promise.all([
    once(child, 'exit'),
    after ? text(child.stdout) : '',
    after,
  ]);
  process.stdout.write(output);
  return code === 0;
}

const runJest = (workers, args) =>
  passes('jest', [`--maxWorkers=${workers}`, ...args]);

const runPlaywright = (project, args = [], after?) =>
  passes('playwright', ['test', `--project=${project}`, ...args], after);

async function runSome() {
  await startStack(ports, {preview: inBrowser ? 'built' : 'none'});
  const results = [nodePaths.length === 0 || (await runJest(3, nodePaths))];
  for (const project of inBrowser ? ['alone', 'together'] : []) {
    results.push(
      await runPlaywright(project, ['--pass-with-no-tests', ...browserPaths]),
    );
  }
  return results;
}

async function runAll() {
  const [withoutEmulator] = await Promise.all([
    runJest(hasSpareCores ? 2 : 1, [
      '--selectProjects',
      'unit',
      'contract',
      'phone',
    ]),
    startStack(ports, {preview: 'built'}),
  ]);
  // These have emulator projects of their own, so a browser test beside them is still alone in its project.
  // A worker waits for the emulator half of the time, so there are more of them than cores.
  const withEmulator = runJest(hasSpareCores ? 6 : 3, [
    '--selectProjects',
    'rules',
    'functions',
  ]);
  if (!hasSpareCores) {
    await withEmulator;
  }
  return [
    withoutEmulator,
    await runPlaywright('alone', [], withEmulator),
    await withEmulator,
    await runPlaywright('together'),
  ];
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
  const results = await (paths.length > 0 ? runSome() : runAll());
  return results.every(Boolean) ? 0 : 1;
});

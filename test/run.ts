import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {PassThrough} from 'node:stream';
import {parseArgs} from 'node:util';
import {PROJECT_ID} from '../dev/addresses';
import {startStack} from '../dev/stack';
import {onExit, runCommand} from '../dev/stack/lifetime';
import {findChromium} from '../dev/stack/prerequisites';
import {DEFAULT_RULES, loadAppRules} from './support/appRules';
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
  const held = child.stdout?.pipe(new PassThrough({highWaterMark: 2 ** 26}));
  after?.then(() => held.pipe(process.stdout));
  const [code] = await once(child, 'close');
  return code === 0;
}

const runJest = (workers, args) =>
  passes('jest', [`--maxWorkers=${workers}`, ...args]);

async function runPlaywright(args, after?) {
  const run = project =>
    passes('playwright', ['test', `--project=${project}`, ...args], after);
  return [await run('alone'), await run('together')];
}

async function startTestStack() {
  await startStack(ports, {
    preview: inBrowser ? 'built' : 'none',
    rules: DEFAULT_RULES,
  });
  await loadAppRules(PROJECT_ID);
}

async function runSome() {
  await startTestStack();
  return [
    nodePaths.length === 0 || (await runJest(3, nodePaths)),
    inBrowser
      ? await runPlaywright(['--pass-with-no-tests', ...browserPaths])
      : [],
  ];
}

/** The tests that need no emulator run while the `stack` starts. */
async function runAllOfJest(stack) {
  const [withoutEmulator] = await Promise.all([
    runJest(hasSpareCores ? 2 : 1, [
      '--selectProjects',
      'unit',
      'contract',
      'phone',
    ]),
    stack,
  ]);
  return [
    withoutEmulator,
    await runJest(3, ['--selectProjects', 'rules', 'functions']),
  ];
}

async function runAll() {
  const stack = startTestStack();
  const jest = runAllOfJest(stack);
  // Jest has emulator projects of its own, so a browser test beside it is still alone in its project.
  await (hasSpareCores ? stack : jest);
  return Promise.all([jest, runPlaywright([], jest)]);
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
  return results.flat().every(Boolean) ? 0 : 1;
});

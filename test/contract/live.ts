import {spawnSync} from 'node:child_process';
import {planLiveRun} from './services';

try {
  const {suites, skipped} = planLiveRun(process.env);
  if (suites.length > 0) {
    const {status} = spawnSync(
      'node_modules/.bin/jest',
      ['--runInBand', '--globals={"LIVE":true}', '--runTestsByPath', ...suites],
      {stdio: 'inherit'},
    );
    process.exitCode = status ?? 1;
  }
  skipped.forEach(line => console.log(line));
} catch ({message}) {
  console.error(message);
  process.exitCode = 1;
}

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {chromium} from '@playwright/test';
import {build} from 'esbuild';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {parseArgs} from 'node:util';
import {HOST} from '../../dev/addresses';
import {startStack} from '../../dev/stack';
import {onExit, runCommand} from '../../dev/stack/lifetime';
import {SetupProblem} from '../../dev/stack/prerequisites';
import {launchOptions} from '../support/chromium';
import {ports} from '../support/environment';
import {trackChannel} from '../support/listenChannels';
import {EMULATOR_FAULTS} from '../support/workarounds';
import {reproductions} from './reproductions';

const OPEN_RULES = `service cloud.firestore {
  match /databases/{database}/documents/items/{id} { allow read; }
}`;

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {seconds: {type: 'string', default: '60'}},
});
const seconds = Number(values.seconds);
const known = Object.keys(EMULATOR_FAULTS);
const names = positionals.length > 0 ? positionals : known;

async function openPage(browser, projectId) {
  const {outputFiles} = await build({
    entryPoints: ['test/emulator/client.ts'],
    bundle: true,
    write: false,
  });
  const page = await browser.newPage();
  const channel = trackChannel(page);
  // Any page on loopback will do.
  await page.goto(`http://${HOST}:${ports.standIns}/panel/faults`);
  await page.addScriptTag({content: outputFiles[0].text});
  const ask = (...asked) =>
    page.evaluate(([name, input]) => globalThis.client[name](input), asked);
  await ask('connect', {projectId, host: HOST, port: ports.firestore});
  return {ask, close: () => page.close(), removeListeners: channel.clear};
}

runCommand(async () => {
  if (!(seconds > 0) || names.some(name => !known.includes(name))) {
    throw new SetupProblem(
      `Usage: npm run test:emulator -- [--seconds N] [${known.join(' ')}]`,
    );
  }
  await startStack(ports, {preview: 'none'});
  const browser = await chromium.launch(launchOptions);
  onExit(() => browser.close());

  for (const name of names) {
    const projectId = `demo-${name.toLowerCase()}`;
    await initializeTestEnvironment({
      projectId,
      firestore: {rules: OPEN_RULES},
    });
    const {seen, detail} = await reproductions[name]({
      db: getFirestore(initializeApp({projectId}, projectId)),
      openPage: () => openPage(browser, projectId),
      seconds,
    });
    console.log(`${name}: ${EMULATOR_FAULTS[name]}.`);
    console.log(`  ${seen ? 'Seen' : 'Not seen'}: ${detail}.`);
  }
  return 0;
});

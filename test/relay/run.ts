import {chromium, expect} from '@playwright/test';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import which from 'which';
import {HOST} from '../../dev/addresses';
import {devSettings} from '../../dev/settings';
import {startStack} from '../../dev/stack';
import {devContext} from '../../dev/stack/devContext';
import {fail, onExit, runCommand} from '../../dev/stack/lifetime';
import {SetupProblem} from '../../dev/stack/prerequisites';
import {relay} from '../../scripts/doctor/relay';
import {expectSound, expectVideo, joinCall, statistics} from '../support/call';
import {launchOptions} from '../support/chromium';
import {ports} from '../support/environment';
import {peopleIn} from '../support/people';
import {steadyPhones} from '../support/steadyPhones';

const RELAY_PORT = Math.max(...Object.values(ports)) + 1;

function startCoturn() {
  const program = which.sync('turnserver', {nothrow: true});
  if (!program) {
    throw new SetupProblem('coturn is missing: put turnserver on PATH.');
  }
  const home = mkdtempSync(join(tmpdir(), 'amaina-relay-'));
  onExit(() => rmSync(home, {recursive: true, force: true}));

  const coturn = spawn(
    program,
    [
      // Without these, coturn reads the system's settings and listens on every interface.
      '-n',
      `--listening-ip=${HOST}`,
      `--relay-ip=${HOST}`,
      `--listening-port=${RELAY_PORT}`,
      '--allow-loopback-peers',
      '--no-cli',
      '--no-tcp',
      '--no-tls',
      '--no-dtls',
      '--realm=amaina.example',
      '--use-auth-secret',
      `--static-auth-secret=${devSettings(ports).TURN_SECRET}`,
      `--userdb=${join(home, 'turndb')}`,
      `--pidfile=${join(home, 'pid')}`,
      '--log-file=stdout',
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const ended = once(coturn, 'exit');
  ended.then(() => fail(new SetupProblem('coturn stopped.')));
  onExit(() => {
    coturn.kill('SIGKILL');
    return ended;
  });
}

/** The kinds of address at the two ends of the path that the call took. */
async function pathOf(phone) {
  const entries = await statistics(phone);
  const byId = id => entries.find(entry => entry.id === id);
  const transport = entries.find(({type}) => type === 'transport');
  const pair = byId(transport.selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId].map(
    id => byId(id).candidateType,
  );
}

/** The kind of each address that the other sent, with the address that it says it stands for. */
async function addressesLearntBy({page}) {
  const sdp = await page.evaluate(
    () => window.callConnection().remoteDescription.sdp,
  );
  return [...new Set(sdp.match(/(?<= typ )\w+( raddr \S+)?/g))];
}

runCommand(async () => {
  process.env.AMAINA_RELAY = `turn:${HOST}:${RELAY_PORT}?transport=udp`;
  startCoturn();
  await startStack(ports, {preview: 'built'});
  const browser = await chromium.launch(launchOptions);
  onExit(() => browser.close());
  const phones = steadyPhones(browser);
  onExit(phones.close);

  const people = peopleIn(devContext(ports));
  const pair = [await people.patient(), await people.therapist()];
  await people.session(...pair, Date.now());

  await Promise.all(
    pair.map(async (person, index) => {
      const phone = await phones.open(person);
      await joinCall(phone);
      await expectVideo(phone, pair[1 - index].displayName);
      await expectSound(phone);
      await expect.poll(() => pathOf(phone)).toEqual(['relay', 'relay']);
      expect(await addressesLearntBy(phone)).toEqual(['relay raddr 0.0.0.0']);
    }),
  );
  console.log(
    '✓ by default a call goes through coturn, and shows no phone’s address',
  );

  const context = devContext(ports);
  expect(await relay.run(context)).toContain('our credentials work');
  context.settings.TURN_SECRET = 'another secret';
  await expect(relay.run(context)).rejects.toThrow('refused a call with 401');
  console.log('✓ doctor tells coturn’s secret from a wrong one');
  return 0;
});

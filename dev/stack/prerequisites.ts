import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {devDependencies} from '../../package.json';
import {HOST, type Ports} from '../addresses';

/** Something that the person can put right. It is printed as one line, with no stack. */
export class SetupProblem extends Error {}

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'Java is missing: the Firestore emulator needs Java 17 or later on PATH.',
    );
  }
}

export function findChromium(): string {
  const {CHROMIUM} = process.env;
  const found = (
    CHROMIUM ? [CHROMIUM] : ['chromium', 'chromium-browser', 'google-chrome']
  )
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!found) {
    throw new SetupProblem(
      'Chromium is missing: put it on PATH, or set CHROMIUM to its full path.',
    );
  }
  return found;
}

/** A `firebase` that is already installed knows where its Firestore emulator is, so it needs no download. */
export function findFirebase(env: NodeJS.ProcessEnv): string {
  const [major] = devDependencies['firebase-tools'].split('.');
  const installed = (which.sync('firebase', {all: true, nothrow: true}) ?? [])
    .filter(path => !path.includes('node_modules'))
    .find(path =>
      spawnSync(path, ['--version'], {env, encoding: 'utf8'}).stdout.startsWith(
        `${major}.`,
      ),
    );
  return installed ?? require.resolve('firebase-tools/lib/bin/firebase.js');
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
      throw new SetupProblem(
        `Port ${port} is busy: stop what uses it, or set AMAINA_PORT to move every port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
